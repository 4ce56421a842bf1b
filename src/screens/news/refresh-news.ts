import type { AxiosInstance } from 'axios';
import { differenceInMinutes } from 'date-fns';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { checkServerHealth } from '@/api/health';
import { fetchHeadlines, type NewsCategory } from '@/api/news';
import type { NewsFeed, NewsStore } from '@/persistence/news-store';

const MIN_REFRESH_INTERVAL_MINUTES = 5;

export type RefreshResult = 'refreshed' | 'throttled' | 'failed';

type RefreshRequest = {
  apiClient: AxiosInstance;
  newsStore: NewsStore;
  category: NewsCategory;
  isRetry: boolean;
};

function isRecentlyFetched(feed: NewsFeed | undefined): boolean {
  // The absolute value keeps a clock that was set back from blocking every refresh.
  return (
    feed !== undefined &&
    Math.abs(differenceInMinutes(new Date(), feed.fetchedAt)) < MIN_REFRESH_INTERVAL_MINUTES
  );
}

async function fetchFeed(apiClient: AxiosInstance, category: NewsCategory): Promise<NewsFeed> {
  const headlines = await fetchHeadlines(apiClient, category);
  const fetchedAt = new Date().toISOString();
  const items = await Promise.all(
    headlines.map(async (headline) => {
      const id = await digestStringAsync(CryptoDigestAlgorithm.SHA256, headline.link);
      return { ...headline, id, category, fetchedAt };
    }),
  );
  return { fetchedAt, items };
}

export async function refreshNews({
  apiClient,
  newsStore,
  category,
  isRetry,
}: RefreshRequest): Promise<RefreshResult> {
  try {
    if (!isRetry && isRecentlyFetched(newsStore.getFeed(category))) {
      // Without this request, a reader who went offline within the interval would get no "Saved at" banner.
      await checkServerHealth(apiClient);
      return 'throttled';
    }
    newsStore.saveFeed(category, await fetchFeed(apiClient, category));
    return 'refreshed';
  } catch {
    return 'failed';
  }
}
