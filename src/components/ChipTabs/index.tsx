import { useEffect, useRef, type ComponentRef, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Chip } from '../Chip';

type ChipTabsProps<Value> = {
  tabs: readonly { value: Value; title: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
};

/** Leaves part of the previous tab visible when the row scrolls to the selected one. */
const SELECTED_TAB_INSET = 100;

/** Spans the screen's width and includes the screen padding, so that it scrolls to the edges. */
export function ChipTabs<Value extends string>({
  tabs,
  selectedValue,
  onSelect,
}: ChipTabsProps<Value>): ReactElement {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const offsetsByValue = useRef(new Map<Value, number>());

  useEffect(() => {
    const offset = offsetsByValue.current.get(selectedValue) ?? 0;
    scrollViewRef.current?.scrollTo({ x: Math.max(0, offset - SELECTED_TAB_INSET) });
  }, [selectedValue]);

  return (
    <View role="tablist">
      <ScrollView
        ref={scrollViewRef}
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
            onLayout={({ nativeEvent }) => offsetsByValue.current.set(value, nativeEvent.layout.x)}
            onPress={() => onSelect(value)}
          />
        ))}
      </ScrollView>
    </View>
  );
}
