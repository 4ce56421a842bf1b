import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { Touchable } from '@/components/Touchable';
import type { TextLayer } from '@/photo-text/project';

type Alignment = TextLayer['alignment'];
type AlignmentPickerProps = { value: Alignment; onChange: (alignment: Alignment) => void };

const ALIGNMENT_OPTIONS = [
  { alignment: 'left', label: 'Align left', iconClass: 'items-start' },
  { alignment: 'center', label: 'Align centre', iconClass: 'items-center' },
  { alignment: 'right', label: 'Align right', iconClass: 'items-end' },
] as const;

export function AlignmentPicker({ value, onChange }: AlignmentPickerProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Alignment" className="flex-row items-center gap-1.5">
      <Text className="flex-1 text-body text-white">Alignment</Text>
      {ALIGNMENT_OPTIONS.map(({ alignment, label, iconClass }) => (
        <Touchable
          key={alignment}
          role="radio"
          aria-label={label}
          aria-checked={alignment === value}
          className="h-11 justify-center"
          onPress={() => onChange(alignment)}
        >
          {/* Ionicons has no alignment icons. */}
          <View
            className={`h-9 justify-center gap-1 rounded-control px-4 ${iconClass} ${alignment === value ? 'bg-accentFill' : 'bg-card'}`}
          >
            <View className="h-0.5 w-5 rounded-full bg-white" />
            <View className="h-0.5 w-2.5 rounded-full bg-white" />
            <View className="h-0.5 w-4 rounded-full bg-white" />
          </View>
        </Touchable>
      ))}
    </View>
  );
}
