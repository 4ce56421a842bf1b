import * as z from 'zod';
import { LruCollection } from './lru-collection';
import type { KeyValueStorage } from './storage/key-value-storage';
import type { StoreDefinition } from './store-registry';

const MAX_RECENT_EMOJI_COUNT = 30;

const emojiRecentSchema = z.object({ emoji: z.string().min(1), lastUsed: z.number() });

export type RecentEmojiStore = {
  /** Most recently used first. */
  getRecentEmoji: () => string[];
  recordEmojiUse: (emoji: string) => void;
};

function createRecentEmojiStore(storage: KeyValueStorage): RecentEmojiStore {
  const records = new LruCollection(storage, {
    schema: emojiRecentSchema,
    capacity: MAX_RECENT_EMOJI_COUNT,
    getId: ({ emoji }) => emoji,
    getGroupKeys: () => [],
  });
  return {
    getRecentEmoji: () => records.getRecords().map(({ emoji }) => emoji),
    recordEmojiUse: (emoji) => records.saveRecord({ emoji, lastUsed: records.getNextTimestamp() }),
  };
}

export const RECENT_EMOJI_STORE: StoreDefinition<RecentEmojiStore> = {
  storageId: 'recent-emoji',
  createStore: createRecentEmojiStore,
};
