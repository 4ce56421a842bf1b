import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { Icon } from '@/components/Icon';
import { SettingRow } from '@/components/SettingRow';
import { SettingSection } from '@/components/SettingSection';
import type { MessageCategory } from '@/persistence/quick-message-store';
import type { CategoryMatches } from '../../use-quick-messages-view-model';

type EmptyMessagesProps = {
  isSearching: boolean;
  categoriesWithMatches: readonly CategoryMatches[];
  onSelectCategory: (category: MessageCategory) => void;
  onAdd: () => void;
};

export function EmptyMessages({
  isSearching,
  categoriesWithMatches,
  onSelectCategory,
  onAdd,
}: EmptyMessagesProps): ReactElement {
  const addAction = { title: 'Write a message', onPress: onAdd };

  if (!isSearching) {
    return (
      <EmptyState
        icon="chatbubbles-outline"
        title="No messages yet"
        description="Save what you send often, then insert it from the keyboard in any chat."
        action={addAction}
      />
    );
  }
  if (categoriesWithMatches.length === 0) {
    return (
      <EmptyState
        icon="search-outline"
        title="No matching messages"
        description="Try another word, like “eid” or “shukriya”, or write your own."
        action={addAction}
      />
    );
  }
  // Rows at the top stay visible above the keyboard, which is open during a search.
  return (
    <View className="pt-2">
      <SettingSection title="No matches in this tab">
        {categoriesWithMatches.map(({ value, title, messages }) => (
          <SettingRow
            key={value}
            icon="search-outline"
            title={`${messages.length} ${messages.length === 1 ? 'match' : 'matches'} in ${title}`}
            onPress={() => onSelectCategory(value)}
          >
            <Icon name="chevron-forward" size={18} color="muted" />
          </SettingRow>
        ))}
      </SettingSection>
    </View>
  );
}
