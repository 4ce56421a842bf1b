import { compareDesc, differenceInHours } from 'date-fns';
import * as z from 'zod';
import type { Subscribe } from '@/utils/change-emitter';
import { createRecordCollection } from './record-collection';
import type { KeyValueStorage } from './storage/key-value-storage';
import type { StoreDefinition } from './store-registry';

const CACHE_LIFETIME_HOURS = 48;
const MAX_ITEMS_PER_CATEGORY = 100;

const newsItemSchema = z.object({
  /** The SHA-256 digest of `link`. */
  id: z.string(),
  category: z.enum(['national', 'international', 'sports']),
  title: z.string(),
  link: z.string(),
  source: z.string(),
  publishedAt: z.iso.datetime({ offset: true }),
  fetchedAt: z.iso.datetime(),
});
const newsFeedSchema = z.object({ fetchedAt: z.iso.datetime(), items: z.array(newsItemSchema) });

export type NewsItem = z.infer<typeof newsItemSchema>;
export type NewsFeed = z.infer<typeof newsFeedSchema>;

export type NewsStore = {
  /** Returns undefined if the category was never fetched or its cache has expired. */
  getFeed: (category: NewsItem['category']) => NewsFeed | undefined;
  /** Merges `feed` into the category's unexpired items, newest first. */
  saveFeed: (category: NewsItem['category'], feed: NewsFeed) => void;
  subscribe: Subscribe;
};

export function isExpired({ fetchedAt }: { fetchedAt: string }): boolean {
  return differenceInHours(new Date(), fetchedAt) >= CACHE_LIFETIME_HOURS;
}

function mergeItems(cachedItems: NewsItem[], fetchedItems: NewsItem[]): NewsItem[] {
  const itemsById = new Map([...cachedItems, ...fetchedItems].map((item) => [item.id, item]));
  return [...itemsById.values()]
    .filter((item) => !isExpired(item))
    .sort((first, second) => compareDesc(first.publishedAt, second.publishedAt))
    .slice(0, MAX_ITEMS_PER_CATEGORY);
}

function createNewsStore(storage: KeyValueStorage): NewsStore {
  const feeds = createRecordCollection(storage, newsFeedSchema);

  return {
    getFeed(category) {
      const feed = feeds.getRecord(category);
      return feed && !isExpired(feed) ? feed : undefined;
    },
    saveFeed(category, { fetchedAt, items }) {
      const cachedItems = feeds.getRecord(category)?.items ?? [];
      feeds.saveRecord(category, { fetchedAt, items: mergeItems(cachedItems, items) });
    },
    subscribe: feeds.subscribe,
  };
}

export const NEWS_STORE: StoreDefinition<NewsStore> = { storageId: 'news', createStore: createNewsStore };
