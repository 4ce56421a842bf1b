import type { LearnedVocabulary } from '@/keyboard/engine/types';
import type { Unsubscribe } from '@/utils/event-emitter';
import { BIGRAM_STORE } from './bigram-store';
import type { StoreRegistry } from './store-registry';
import { USER_WORD_STORE } from './user-word-store';

/** Returns a live view of the learned words and bigrams. Each store opens on its first lookup. */
export function createLearnedVocabulary(stores: StoreRegistry): LearnedVocabulary {
  return {
    findWords: (roman) => stores.getStore(USER_WORD_STORE).findWords(roman),
    findCompletions: (romanPrefix, limit) =>
      stores.getStore(USER_WORD_STORE).findCompletions(romanPrefix, limit),
    findNextWords: (previousWord) => stores.getStore(BIGRAM_STORE).findBigrams(previousWord),
  };
}

export function subscribeToLearnedVocabulary(stores: StoreRegistry, listener: () => void): Unsubscribe {
  const unsubscribeFromWords = stores.getStore(USER_WORD_STORE).subscribe(listener);
  const unsubscribeFromBigrams = stores.getStore(BIGRAM_STORE).subscribe(listener);
  return () => {
    unsubscribeFromWords();
    unsubscribeFromBigrams();
  };
}

export function clearLearnedVocabulary(stores: StoreRegistry): void {
  stores.getStore(USER_WORD_STORE).deleteAllWords();
  stores.getStore(BIGRAM_STORE).deleteAllBigrams();
}
