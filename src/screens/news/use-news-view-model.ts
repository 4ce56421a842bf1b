import { useFocusEffect, useIsFocused } from 'expo-router';
import { useCallback, useState, useSyncExternalStore } from 'react';
import type { NewsCategory } from '@/api/news';
import { useServices } from '@/contexts/services-context';
import { useToast } from '@/contexts/toast-context';
import { useForegroundListener } from '@/hooks/use-foreground-listener';
import { useStore } from '@/hooks/use-store';
import { useWebBrowser } from '@/hooks/use-web-browser';
import { isExpired, NEWS_STORE, type NewsItem } from '@/persistence/news-store';
import { formatClockTime, formatTimeAgo } from '@/utils/format-time';
import { refreshNews, type RefreshResult } from './refresh-news';

export type Story = NewsItem & { timeAgo: string };

type NewsViewModel = {
  category: NewsCategory;
  stories: Story[];
  /** Why `stories` is empty, if it is. */
  emptyReason: 'loading' | 'failed' | 'noStories';
  /** The time for the "Saved at" banner. Null unless a refresh failed and a cache is shown. */
  savedAt: string | null;
  isRefreshing: boolean;
  handleCategoryChange: (category: NewsCategory) => void;
  handleRefresh: () => void;
  handleOpenStory: (link: string) => void;
};

export function useNewsViewModel(): NewsViewModel {
  const { apiClient } = useServices();
  const newsStore = useStore(NEWS_STORE);
  const showToast = useToast();
  const openUrl = useWebBrowser();
  const isFocused = useIsFocused();
  const [category, setCategory] = useState<NewsCategory>('national');
  const [resultsByCategory, setResultsByCategory] = useState<Partial<Record<NewsCategory, RefreshResult>>>(
    {},
  );
  const [refreshingCategory, setRefreshingCategory] = useState<NewsCategory | null>(null);
  const feed = useSyncExternalStore(newsStore.subscribe, () => newsStore.getFeed(category));
  // An item that an earlier refresh fetched expires before its feed does.
  const items = feed?.items.filter((item) => !isExpired(item)) ?? [];
  const hasFailed = resultsByCategory[category] === 'failed';
  const isRefreshing = refreshingCategory === category;

  const refreshCategory = useCallback(
    async ({ isRetry }: { isRetry: boolean }): Promise<RefreshResult> => {
      const result = await refreshNews({ apiClient, newsStore, category, isRetry });
      setResultsByCategory((results) => ({ ...results, [category]: result }));
      return result;
    },
    [apiClient, newsStore, category],
  );

  useFocusEffect(useCallback(() => void refreshCategory({ isRetry: false }), [refreshCategory]));
  useForegroundListener(() => {
    if (isFocused) void refreshCategory({ isRetry: false });
  });

  async function handleRefresh(): Promise<void> {
    setRefreshingCategory(category);
    const result = await refreshCategory({ isRetry: hasFailed });
    setRefreshingCategory(null);
    if (result === 'throttled' && feed)
      showToast({ message: `Updated at ${formatClockTime(feed.fetchedAt)}`, tone: 'info' });
  }

  function getEmptyReason(): NewsViewModel['emptyReason'] {
    if (isRefreshing) return 'loading';
    if (hasFailed) return 'failed';
    return feed ? 'noStories' : 'loading';
  }

  return {
    category,
    stories: items.map((item) => ({ ...item, timeAgo: formatTimeAgo(item.publishedAt) })),
    emptyReason: getEmptyReason(),
    savedAt: hasFailed && feed && items.length > 0 ? formatClockTime(feed.fetchedAt) : null,
    isRefreshing,
    handleCategoryChange: setCategory,
    handleRefresh,
    handleOpenStory: openUrl,
  };
}
