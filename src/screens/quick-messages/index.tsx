import { use, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AdBanner } from '@/components/AdBanner';
import { ChipTabs } from '@/components/ChipTabs';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { ScreenTitle } from '@/components/ScreenTitle';
import { SearchField } from '@/components/SearchField';
import { KeyboardVisibilityContext } from '@/contexts/keyboard-visibility-context';
import { EmptyMessages } from './components/EmptyMessages';
import { MessageList } from './components/MessageList';
import { TopicFilter } from './components/TopicFilter';
import { useQuickMessagesViewModel } from './use-quick-messages-view-model';

export function QuickMessagesScreen(): ReactElement {
  const {
    filter,
    tabs,
    topics,
    messages,
    appliedQuery,
    categoriesWithMatches,
    messageActions,
    handleQueryChange,
    handleCategoryChange,
    handleTopicChange,
    handleAdd,
  } = useQuickMessagesViewModel();
  const [isSearchFocused, setIsSearchFocused] = useState(false);
  // Above the keyboard, a small phone has room for the title or for a second result.
  const isTitleHidden = use(KeyboardVisibilityContext) && isSearchFocused;

  return (
    <Screen isTab>
      {!isTitleHidden && (
        <ScreenTitle title="Quick Messages">
          <IconButton icon="add" label="New message" isFilled onPress={handleAdd} />
        </ScreenTitle>
      )}
      <View className={`px-5 pb-2 ${isTitleHidden ? 'pt-3' : 'pt-0'}`}>
        <SearchField
          placeholder="Search in Urdu or Roman"
          value={filter.query}
          onChangeText={handleQueryChange}
          onFocus={() => setIsSearchFocused(true)}
          onBlur={() => setIsSearchFocused(false)}
        />
      </View>
      <ChipTabs tabs={tabs} selectedValue={filter.category} onSelect={handleCategoryChange} />
      {messages.length > 0 ? (
        <MessageList key={filter.category} messages={messages} query={appliedQuery} actions={messageActions}>
          {topics.length > 0 && (
            <TopicFilter topics={topics} selectedTopic={filter.topic} onSelect={handleTopicChange} />
          )}
        </MessageList>
      ) : (
        <ScreenScrollView>
          <EmptyMessages
            isSearching={appliedQuery !== ''}
            categoriesWithMatches={categoriesWithMatches}
            onSelectCategory={handleCategoryChange}
            onAdd={handleAdd}
          />
        </ScreenScrollView>
      )}
      <AdBanner />
    </Screen>
  );
}
