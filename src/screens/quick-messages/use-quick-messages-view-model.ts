import { router, useLocalSearchParams } from 'expo-router';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTextSharing } from '@/hooks/use-text-sharing';
import {
  MESSAGE_CATEGORIES,
  type MessageCategory,
  type QuickMessage,
} from '@/persistence/quick-message-store';
import { useMessageSearch } from './use-message-search';

type MessageFilter = { category: MessageCategory; topic: string | null; query: string };

export type CategoryMatches = { value: MessageCategory; title: string; messages: readonly QuickMessage[] };

export type MessageActions = {
  onOpen: (id: string) => void;
  onCopy: (text: string) => void;
  onShare: (text: string) => void;
};

type QuickMessagesViewModel = {
  filter: MessageFilter;
  tabs: { value: MessageCategory; title: string }[];
  /** Empty during a search and in My messages. */
  topics: string[];
  messages: readonly QuickMessage[];
  /** The query that `messages` match. It lags behind `filter.query` while the user types. */
  appliedQuery: string;
  categoriesWithMatches: CategoryMatches[];
  messageActions: MessageActions;
  handleQueryChange: (query: string) => void;
  handleCategoryChange: (category: MessageCategory) => void;
  handleTopicChange: (topic: string | null) => void;
  handleAdd: () => void;
};

function createFilter(category: MessageCategory): MessageFilter {
  return { category, topic: null, query: '' };
}

function getTopics(messages: readonly QuickMessage[]): string[] {
  return [...new Set(messages.flatMap((message) => message.topic ?? []))];
}

function openMessage(id: string): void {
  router.navigate(`/message/${id}`);
}

export function useQuickMessagesViewModel(): QuickMessagesViewModel {
  const { copyText, shareText } = useTextSharing();
  const [filter, setFilter] = useState(createFilter('greeting'));

  // The editor returns here with the id of the message that it created, which no filter may hide.
  const { createdId } = useLocalSearchParams<{ createdId?: string }>();
  const [revealedId, setRevealedId] = useState<string>();
  if (createdId !== undefined && createdId !== revealedId) {
    setRevealedId(createdId);
    setFilter(createFilter('mine'));
  }

  const appliedQuery = useDeferredValue(filter.query.trim());
  const isSearching = appliedQuery !== '';
  const matches = useMessageSearch(appliedQuery);
  const categories = useMemo(
    () =>
      MESSAGE_CATEGORIES.map((category) => ({
        ...category,
        messages: matches.filter((message) => message.category === category.value),
      })),
    [matches],
  );
  const categoryMessages = categories.find(({ value }) => value === filter.category)?.messages ?? [];

  return {
    filter,
    tabs: categories.map(({ value, title, messages }) => ({
      value,
      title: isSearching && messages.length > 0 ? `${title} · ${messages.length}` : title,
    })),
    topics: isSearching ? [] : getTopics(categoryMessages),
    messages: filter.topic
      ? categoryMessages.filter(({ topic }) => topic === filter.topic)
      : categoryMessages,
    appliedQuery,
    categoriesWithMatches: categories.filter(({ messages }) => messages.length > 0),
    messageActions: { onOpen: openMessage, onCopy: copyText, onShare: shareText },
    handleQueryChange: (query) => setFilter({ ...filter, query, topic: null }),
    handleCategoryChange: (category) => setFilter({ ...filter, category, topic: null }),
    handleTopicChange: (topic) => setFilter({ ...filter, topic }),
    handleAdd: () => router.navigate('/message/edit'),
  };
}
