import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { BUILT_IN_MESSAGES } from '@/constants/built-in-messages';
import { useServices } from '@/contexts/services-context';
import { useStore } from '@/hooks/use-store';
import { createMessageSearch } from '@/message-search';
import { QUICK_MESSAGE_STORE, type QuickMessage } from '@/persistence/quick-message-store';

/** Lets the list draw before the engine and the index load. */
const PRELOAD_DELAY_MS = 500;
/** Half a frame, so that touches and scrolling continue while the index builds. */
const PRELOAD_BUDGET_MS = 8;

/** Returns the messages of every category that match `query`. */
export function useMessageSearch(query: string): readonly QuickMessage[] {
  const { engines } = useServices().keyboard;
  const store = useStore(QUICK_MESSAGE_STORE);
  const userMessages = useSyncExternalStore(store.subscribe, store.getUserMessages);
  const search = useMemo(
    () => createMessageSearch([...BUILT_IN_MESSAGES, ...userMessages], engines),
    [userMessages, engines],
  );

  useEffect(() => {
    let timeoutId = setTimeout(continuePreload, PRELOAD_DELAY_MS);
    function continuePreload(): void {
      const isComplete = search.preload(PRELOAD_BUDGET_MS);
      if (!isComplete) timeoutId = setTimeout(continuePreload, 0);
    }
    return () => clearTimeout(timeoutId);
  }, [search]);

  return useMemo(() => search.searchMessages(query), [search, query]);
}
