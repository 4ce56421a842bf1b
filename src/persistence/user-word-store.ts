import * as z from 'zod';
import type { Subscribe } from '@/utils/change-emitter';
import { LruCollection } from './lru-collection';
import type { KeyValueStorage } from './storage/key-value-storage';
import type { StoreDefinition } from './store-registry';

export const MAX_USER_WORD_COUNT = 5000;
/** Applies to both `roman` and `urdu`. */
export const MAX_USER_WORD_LENGTH = 64;

const userWordSchema = z.object({
  id: z.string(),
  /** The typed token in lower case. */
  roman: z.string().min(1).max(MAX_USER_WORD_LENGTH),
  /** The chosen text. It is in Latin letters for a word that the user kept as typed. */
  urdu: z.string().min(1).max(MAX_USER_WORD_LENGTH),
  useCount: z.number(),
  /** Milliseconds since the Unix epoch. */
  lastUsed: z.number(),
});

export type UserWord = z.infer<typeof userWordSchema>;

/** Every list is ordered most recently used first. `roman` arguments may be in any letter case. */
export type UserWordStore = {
  /** Returns the same array until the store changes. */
  getWords: () => readonly UserWord[];
  findWords: (roman: string) => readonly UserWord[];
  /** Returns the words whose token is longer than `romanPrefix` and starts with it. */
  findCompletions: (romanPrefix: string, limit: number) => readonly UserWord[];
  /** Adds the word or increments its `useCount`. Throws a `ZodError` for an empty or over-long text. */
  learnWord: (roman: string, urdu: string) => void;
  /** Does nothing unless the word is stored. */
  updateLastUsed: (roman: string, urdu: string) => void;
  deleteWord: (id: string) => void;
  /** Undoes `deleteWord`, keeping the word's `useCount` and `lastUsed`. */
  restoreWord: (word: UserWord) => void;
  deleteAllWords: () => void;
  subscribe: Subscribe;
};

function createWordId(roman: string, urdu: string): string {
  return `${roman.toLowerCase()}:${urdu}`;
}

/** Words are grouped by their first letter and by this key, which pads a one-letter `roman`. */
function getTwoLetterKey(roman: string): string {
  return roman.slice(0, 2).padEnd(2);
}

function createUserWordStore(storage: KeyValueStorage): UserWordStore {
  const words = new LruCollection(storage, {
    schema: userWordSchema,
    capacity: MAX_USER_WORD_COUNT,
    getId: (word) => word.id,
    getGroupKeys: ({ roman }) => [roman[0], getTwoLetterKey(roman)],
  });

  return {
    getWords: () => words.getRecords(),
    findWords(roman) {
      const token = roman.toLowerCase();
      return words.getGroup(getTwoLetterKey(token)).filter((word) => word.roman === token);
    },
    findCompletions(romanPrefix, limit) {
      const prefix = romanPrefix.toLowerCase();
      const completions: UserWord[] = [];
      for (const word of words.getGroup(prefix.slice(0, 2))) {
        if (completions.length === limit) break;
        if (word.roman.length > prefix.length && word.roman.startsWith(prefix)) completions.push(word);
      }
      return completions;
    },
    learnWord(roman, urdu) {
      const id = createWordId(roman, urdu);
      const useCount = (words.getRecord(id)?.useCount ?? 0) + 1;
      words.saveRecord({
        id,
        roman: roman.toLowerCase(),
        urdu,
        useCount,
        lastUsed: words.getNextTimestamp(),
      });
    },
    updateLastUsed(roman, urdu) {
      const word = words.getRecord(createWordId(roman, urdu));
      if (word) words.saveRecord({ ...word, lastUsed: words.getNextTimestamp() });
    },
    deleteWord(id) {
      const word = words.getRecord(id);
      if (word) words.deleteRecords([word]);
    },
    restoreWord: (word) => words.saveRecord(word),
    deleteAllWords: () => words.deleteAllRecords(),
    subscribe: words.subscribe,
  };
}

export const USER_WORD_STORE: StoreDefinition<UserWordStore> = {
  storageId: 'user-words',
  createStore: createUserWordStore,
};
