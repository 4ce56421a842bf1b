import type { ReactElement } from 'react';
import { ScrollView, Text, View } from 'react-native';
import { Touchable } from '@/components/Touchable';

type TopicFilterProps = {
  topics: readonly string[];
  /** Null selects every topic. */
  selectedTopic: string | null;
  onSelect: (topic: string | null) => void;
};

export function TopicFilter({ topics, selectedTopic, onSelect }: TopicFilterProps): ReactElement {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Topic"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="px-5 pb-1"
    >
      {[null, ...topics].map((topic) => {
        const title = topic ?? 'All';
        const isSelected = topic === selectedTopic;
        return (
          <Touchable
            key={title}
            role="radio"
            aria-label={title}
            aria-checked={isSelected}
            className="min-h-11 min-w-11 items-center justify-center gap-1 px-2.5 pt-1"
            onPress={() => onSelect(topic)}
          >
            <Text className={`text-sm font-medium ${isSelected ? 'text-accentText' : 'text-muted'}`}>
              {title}
            </Text>
            <View className={`h-0.5 w-4 rounded-full ${isSelected ? 'bg-accent' : 'bg-transparent'}`} />
          </Touchable>
        );
      })}
    </ScrollView>
  );
}
