import { memoizeByIdentity } from '@/keyboard/controller/memoize';
import { containsUrduLetter } from '@/keyboard/engine/orthography';
import { extractSearchWords } from '@/message-search/search-words';
import { getSimilarPrefixPattern } from '@/message-search/similar-prefixes';
import type { UserWord } from '@/persistence/user-word-store';

const getSearchText = memoizeByIdentity(({ roman, urdu }: UserWord) =>
  extractSearchWords(`${roman} ${urdu}`).join(' '),
);

/** Returns the words that contain `query`, then those that match if its last word is half-typed. */
export function searchUserWords(words: readonly UserWord[], query: string): readonly UserWord[] {
  const queryWords = extractSearchWords(query);
  const lastWord = queryWords.at(-1);
  if (!lastWord) return words;

  const queryText = queryWords.join(' ');
  const exactMatches = words.filter((word) => getSearchText(word).includes(queryText));
  if (!containsUrduLetter(lastWord)) return exactMatches;

  // Search words hold no character that is special in a pattern.
  const wordPatterns = [...queryWords.slice(0, -1), getSimilarPrefixPattern(lastWord)];
  const pattern = new RegExp(` ${wordPatterns.join(' ')}`);
  const similarMatches = words.filter((word) => pattern.test(getSearchText(word)));
  return [...new Set([...exactMatches, ...similarMatches])];
}
