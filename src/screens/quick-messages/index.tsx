import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AdBanner } from '@/components/AdBanner';
import { ChipTabs } from '@/components/ChipTabs';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { ScreenTitle } from '@/components/ScreenTitle';
import { SearchField } from '@/components/SearchField';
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

  return (
    <Screen isTab>
      <ScreenTitle title="Quick Messages">
        <IconButton icon="add" label="New message" isFilled onPress={handleAdd} />
      </ScreenTitle>
      <View className="px-5 pb-2">
        <SearchField
          placeholder="Search in Urdu or Roman"
          value={filter.query}
          onChangeText={handleQueryChange}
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
