import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Chip } from '../Chip';

type ChipTabsProps<Value> = {
  tabs: readonly { value: Value; title: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
};

/** Spans the screen's width and includes the screen padding, so that it scrolls to the edges. */
export function ChipTabs<Value extends string>({
  tabs,
  selectedValue,
  onSelect,
}: ChipTabsProps<Value>): ReactElement {
  return (
    <View role="tablist">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-5"
      >
        {tabs.map(({ value, title }) => (
          <Chip
            key={value}
            role="tab"
            title={title}
            isFilled={value === selectedValue}
            aria-selected={value === selectedValue}
            onPress={() => onSelect(value)}
          />
        ))}
      </ScrollView>
    </View>
  );
}
