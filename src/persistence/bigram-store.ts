import * as z from 'zod';
import type { Subscribe } from '@/utils/change-emitter';
import { LruCollection } from './lru-collection';
import type { KeyValueStorage } from './storage/key-value-storage';
import type { StoreDefinition } from './store-registry';

export const MAX_BIGRAM_COUNT = 3000;

/** A learned word pair. The bundled pairs are part of the language data. */
const bigramSchema = z.object({
  /** In lower case, so that "Good" and "good" predict the same words. */
  prevWord: z.string(),
  nextWord: z.string(),
  count: z.number(),
  /** Milliseconds since the Unix epoch. */
  lastUsed: z.number(),
});

export type Bigram = z.infer<typeof bigramSchema>;

/** `previousWord` arguments may be in any letter case. */
export type BigramStore = {
  /** Returns the same array until the store changes, most recently used first. */
  getBigrams: () => readonly Bigram[];
  /** Returns the highest `count` first, and the most recently used among equal counts. */
  findBigrams: (previousWord: string) => readonly Bigram[];
  /** Adds the pair or increments its `count`. */
  learnBigram: (previousWord: string, nextWord: string) => void;
  /** Undoes one `learnBigram`. */
  unlearnBigram: (previousWord: string, nextWord: string) => void;
  /** Ignores letter case. */
  deleteBigramsByNextWord: (nextWord: string) => void;
  deleteAllBigrams: () => void;
  subscribe: Subscribe;
};

function createBigramId({ prevWord, nextWord }: Pick<Bigram, 'prevWord' | 'nextWord'>): string {
  return `${prevWord}:${nextWord}`;
}

function createBigramStore(storage: KeyValueStorage): BigramStore {
  const bigrams = new LruCollection<Bigram>(storage, {
    schema: bigramSchema,
    capacity: MAX_BIGRAM_COUNT,
    getId: createBigramId,
    getGroupKeys: (bigram) => [bigram.prevWord],
  });

  return {
    getBigrams: () => bigrams.getRecords(),
    findBigrams: (previousWord) =>
      [...bigrams.getGroup(previousWord.toLowerCase())].sort((a, b) => b.count - a.count),
    learnBigram(previousWord, nextWord) {
      const pair = { prevWord: previousWord.toLowerCase(), nextWord };
      const count = (bigrams.getRecord(createBigramId(pair))?.count ?? 0) + 1;
      bigrams.saveRecord({ ...pair, count, lastUsed: bigrams.getNextTimestamp() });
    },
    unlearnBigram(previousWord, nextWord) {
      const bigram = bigrams.getRecord(createBigramId({ prevWord: previousWord.toLowerCase(), nextWord }));
      if (!bigram) return;
      if (bigram.count > 1) bigrams.saveRecord({ ...bigram, count: bigram.count - 1 });
      else bigrams.deleteRecords([bigram]);
    },
    deleteBigramsByNextWord(word) {
      const lowerCaseWord = word.toLowerCase();
      bigrams.deleteRecords(
        bigrams.getRecords().filter(({ nextWord }) => nextWord.toLowerCase() === lowerCaseWord),
      );
    },
    deleteAllBigrams: () => bigrams.deleteAllRecords(),
    subscribe: bigrams.subscribe,
  };
}

export const BIGRAM_STORE: StoreDefinition<BigramStore> = {
  storageId: 'bigrams',
  createStore: createBigramStore,
};
