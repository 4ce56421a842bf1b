import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { Touchable } from '../Touchable';

/** With an `icon`, only screen readers get the `title`. */
export type Segment<Value> = { value: Value; title: string; icon?: ReactElement };

type SegmentedControlProps<Value> = {
  label: string;
  segments: readonly Segment<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
};

/** Fills its parent's width with equal segments, of which one is selected. */
export function SegmentedControl<Value extends string>({
  label,
  segments,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row rounded-control bg-card">
      {segments.map(({ value, title, icon }) => (
        <Touchable
          key={value}
          role="radio"
          aria-label={title}
          aria-checked={value === selectedValue}
          className="min-h-11 flex-1 p-1"
          onPress={() => onSelect(value)}
        >
          <View
            className={`grow items-center justify-center rounded-lg ${value === selectedValue ? 'bg-accentFill' : 'bg-card'}`}
          >
            {icon ?? <Text className="text-center text-sm font-bold text-white">{title}</Text>}
          </View>
        </Touchable>
      ))}
    </View>
  );
}
