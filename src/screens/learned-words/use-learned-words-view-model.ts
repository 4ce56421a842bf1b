import { router } from 'expo-router';
import { useState, useSyncExternalStore } from 'react';
import { useStore } from '@/hooks/use-store';
import { useUndoToast } from '@/hooks/use-undo-toast';
import { USER_WORD_STORE, type UserWord } from '@/persistence/user-word-store';
import { searchUserWords } from './search-user-words';

type LearnedWordsViewModel = {
  query: string;
  matchingWords: readonly UserWord[];
  hasWords: boolean;
  handleQueryChange: (query: string) => void;
  handleAdd: () => void;
  handleDelete: (word: UserWord) => void;
};

export function useLearnedWordsViewModel(): LearnedWordsViewModel {
  const userWordStore = useStore(USER_WORD_STORE);
  const showUndoToast = useUndoToast();
  const words = useSyncExternalStore(userWordStore.subscribe, userWordStore.getWords);
  const [query, setQuery] = useState('');

  function handleDelete(word: UserWord): void {
    userWordStore.deleteWord(word.id);
    showUndoToast('Word deleted', () => userWordStore.restoreWord(word));
  }

  return {
    query,
    matchingWords: searchUserWords(words, query),
    hasWords: words.length > 0,
    handleQueryChange: setQuery,
    handleAdd: () => router.navigate('/learned-words/add'),
    handleDelete,
  };
}
