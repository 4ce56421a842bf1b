import { MAX_TOKEN_LENGTH } from '@/keyboard/engine/limits';
import { containsUrduLetter } from '@/keyboard/engine/orthography';
import type { UrduEngine } from '@/keyboard/engine/types';
import { containsWord, findPostings, type MessageIndex } from './message-index';
import { findUrduPrefixes } from './roman-prefixes';
import { extractSearchWords } from './search-words';
import { findSimilarPrefixes } from './similar-prefixes';

const CANDIDATE_COUNT = 10;
const COMPLETE_WORD_CANDIDATE_COUNT = 2;
const MIN_COMPLETE_WORD_LENGTH = 3;
const MIN_COMPOUND_PART_LENGTH = 3;
const ROMAN_TOKEN = new RegExp(`^[a-z]{1,${MAX_TOKEN_LENGTH}}$`);
/** A doubled consonant, or one with an `h`, can be a single Urdu letter. */
const ROMAN_CONSONANT = /([^aeiou])\1*h?/g;
const FINAL_URDU_VOWEL = /[اوہی]$/;

/**
 * The spellings of one query word, likeliest first, of which a message must contain one.
 * A spelling is one or more search words with a space between them: `inshallah` has three.
 */
export type QueryTerm = readonly string[];

/** Returns one term for each of `words`: the word as typed, its Urdu spellings, and phrases that include it. */
export function createQueryTerms(
  words: readonly string[],
  engine: UrduEngine,
  index: MessageIndex,
): QueryTerm[] {
  const terms = words.map((word) => [word, ...findSpellings(word, engine, index)]);

  for (let end = 2; end <= words.length; end++) {
    const tokens = words.slice(0, end);
    const phrase = tokens.every((token) => ROMAN_TOKEN.test(token)) ? engine.findPhrase(tokens) : null;
    if (!phrase) continue;
    for (const term of terms.slice(end - phrase.tokenCount, end)) term.push(normalizeSpelling(phrase.text));
  }
  // The last word may be half-typed even if it is also a whole word.
  const lastIndex = words.length - 1;
  terms[lastIndex].push(...findPrefixes(words[lastIndex], index));

  return terms.map((term) => [...new Set(term)].filter(Boolean));
}

function findPrefixes(typedWord: string, index: MessageIndex): string[] {
  if (ROMAN_TOKEN.test(typedWord)) return findUrduPrefixes(typedWord, index);
  return containsUrduLetter(typedWord) ? findSimilarPrefixes(typedWord, index) : [];
}

function findSpellings(typedWord: string, engine: UrduEngine, index: MessageIndex): string[] {
  if (ROMAN_TOKEN.test(typedWord)) return findRomanSpellings(typedWord, engine, index);
  if (!containsUrduLetter(typedWord)) return [];

  // Takhti converts a word while it is being typed, so a half-typed Roman word can arrive in Urdu.
  const stems = findPostings(index, typedWord).length === 0 ? [getStem(typedWord)] : [];
  return [...splitCompound(typedWord, index), ...stems];
}

function findRomanSpellings(typedWord: string, engine: UrduEngine, index: MessageIndex): string[] {
  const candidates = engine
    .transliterateWord({ typedWord, previousWords: [], limit: CANDIDATE_COUNT })
    .map(({ text }) => normalizeSpelling(text));
  const [bestCandidate] = candidates;
  const isCompleteWord =
    typedWord.length >= MIN_COMPLETE_WORD_LENGTH &&
    (containsWord(index, typedWord) || containsWord(index, bestCandidate));

  // Short candidates come from the engine's typo correction, and as prefixes they match unrelated words.
  if (isCompleteWord) {
    return candidates
      .slice(0, COMPLETE_WORD_CANDIDATE_COUNT)
      .filter(({ length }) => length >= bestCandidate.length);
  }
  const consonantCount = typedWord.match(ROMAN_CONSONANT)?.length ?? 0;
  const alternatives = [...candidates, ...candidates.map(getStem)].filter(
    ({ length }) => length >= consonantCount,
  );
  return [bestCandidate, ...splitCompound(bestCandidate, index), ...alternatives];
}

/** A short vowel is written only at the end of a word: `salgi` gives سالگی, but `salgirah` gives سالگرہ. */
function getStem(spelling: string): string {
  return spelling.replace(FINAL_URDU_VOWEL, '').trim();
}

/** Returns each way to write `word` as two indexed words: مبارکباد gives مبارک باد. */
function splitCompound(word: string, index: MessageIndex): string[] {
  const spellings: string[] = [];
  for (let offset = MIN_COMPOUND_PART_LENGTH; offset <= word.length - MIN_COMPOUND_PART_LENGTH; offset++) {
    const parts = [word.slice(0, offset), word.slice(offset)];
    if (parts.every((part) => containsWord(index, part))) spellings.push(parts.join(' '));
  }
  return spellings;
}

function normalizeSpelling(text: string): string {
  return extractSearchWords(text).join(' ');
}
