import type { EngineProvider } from '@/keyboard/controller/typing';
import type { QuickMessage } from '@/persistence/quick-message-store';
import { buildMessageIndex, type MessageIndex } from './message-index';
import { createQueryTerms, type QueryTerm } from './query-terms';
import { rankMessages, scoreTerm, type Scores } from './ranking';
import { extractSearchWords } from './search-words';

/** Bounds the work for a pasted message, which its first words identify. */
const MAX_QUERY_WORD_COUNT = 10;

export type MessageSearch = {
  /**
   * Loads the engine, then builds the index for about `budgetMs`. Returns true once the index is complete.
   * The first query does whatever is left.
   */
  preload: (budgetMs: number) => boolean;
  /** Returns the matches, best first, or every message if `query` has no word. */
  searchMessages: (query: string) => readonly QuickMessage[];
};

export function createMessageSearch(
  messages: readonly QuickMessage[],
  engines: EngineProvider,
): MessageSearch {
  const indexSteps = buildMessageIndex(messages);
  let index: MessageIndex | null = null;
  let previousScoresByTerm = new Map<string, Scores>();

  function runIndexStep(): void {
    const step = indexSteps.next();
    if (step.done) index = step.value;
  }

  function getIndex(): MessageIndex {
    while (index === null) runIndexStep();
    return index;
  }

  /** A keystroke changes one term, so the others reuse their scores from the previous query. */
  function scoreTerms(terms: readonly QueryTerm[]): Scores[] {
    const scoresByTerm = new Map<string, Scores>();
    for (const term of terms) {
      const key = term.join();
      scoresByTerm.set(key, previousScoresByTerm.get(key) ?? scoreTerm(getIndex(), term));
    }
    previousScoresByTerm = scoresByTerm;
    return [...scoresByTerm.values()];
  }

  return {
    preload(budgetMs) {
      engines.loadLanguage('urdu');
      const deadlineMs = Date.now() + budgetMs;
      while (index === null && Date.now() < deadlineMs) runIndexStep();
      return index !== null;
    },
    searchMessages(query) {
      const words = extractSearchWords(query).slice(0, MAX_QUERY_WORD_COUNT);
      if (words.length === 0) return messages;
      const terms = createQueryTerms(words, engines.loadLanguage('urdu'), getIndex());
      return rankMessages(messages, scoreTerms(terms));
    },
  };
}
