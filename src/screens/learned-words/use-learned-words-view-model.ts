import { router } from 'expo-router';
import { useMemo, useState, useSyncExternalStore } from 'react';
import { useToast } from '@/contexts/toast-context';
import { useStore } from '@/hooks/use-store';
import { USER_WORD_STORE, type UserWord } from '@/persistence/user-word-store';
import { normalizeSearchText } from '@/utils/normalize-search-text';

type LearnedWordsViewModel = {
  query: string;
  matchingWords: UserWord[];
  hasWords: boolean;
  handleQueryChange: (query: string) => void;
  handleAdd: () => void;
  handleDelete: (word: UserWord) => void;
};

export function useLearnedWordsViewModel(): LearnedWordsViewModel {
  const userWordStore = useStore(USER_WORD_STORE);
  const showToast = useToast();
  const words = useSyncExternalStore(userWordStore.subscribe, userWordStore.getWords);
  const [query, setQuery] = useState('');
  const searchTexts = useMemo(
    () => words.map((word) => normalizeSearchText(`${word.roman} ${word.urdu}`)),
    [words],
  );
  const normalizedQuery = normalizeSearchText(query);

  function handleDelete(word: UserWord): void {
    userWordStore.deleteWord(word.id);
    showToast({
      message: 'Word deleted',
      action: { title: 'Undo', onPress: () => userWordStore.restoreWord(word) },
    });
  }

  return {
    query,
    matchingWords: words.filter((_, index) => searchTexts[index].includes(normalizedQuery)),
    hasWords: words.length > 0,
    handleQueryChange: setQuery,
    handleAdd: () => router.navigate('/learned-words/add'),
    handleDelete,
  };
}
