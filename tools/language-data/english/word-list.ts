import path from 'node:path';
import { getWordKey } from '@/keyboard/engine/english/word-forms';
import { addCount, type Counts } from '../counts';
import { readRows } from '../source-files';
import { readEnglishTable } from './read-english-table';

/** The frequency of a word that the corpora lack, by SCOWL size level; a higher level holds rarer words. */
const MIN_FREQUENCY_BY_LEVEL: Record<string, number> = {
  10: 1e-6,
  20: 3e-7,
  35: 5e-8,
  40: 4e-8,
  50: 1e-8,
  55: 5e-9,
  60: 5e-9,
};
/** The additional words are common in chat, but newer than the corpora or local to Pakistan. */
const ADDITIONAL_WORD_MIN_FREQUENCY = 3e-6;
/** A word listed both with and without a capital (China, may) takes it if it has it this many times as often. */
const MIN_CAPITALIZED_RATIO = 4;

export type WordListEntry = { spelling: string; minFrequency: number };

/** Returns the dictionary by key. `sentences` show how a word is usually capitalized. */
export function readWordList(
  englishDirectory: string,
  sentences: readonly string[][],
): Map<string, WordListEntry> {
  const entries = [
    ...readScowlEntries(englishDirectory),
    ...readEnglishTable('additional-words.txt').map((spelling) => ({
      spelling,
      minFrequency: ADDITIONAL_WORD_MIN_FREQUENCY,
    })),
  ];
  const midSentenceCounts: Counts = new Map();
  for (const word of sentences.flatMap((words) => words.slice(1))) addCount(midSentenceCounts, word);
  const getSpellingScore = (spelling: string): number =>
    ((midSentenceCounts.get(spelling) ?? 0) + 1) *
    (spelling === getWordKey(spelling) ? MIN_CAPITALIZED_RATIO : 1);

  const entryByKey = new Map<string, WordListEntry>();
  for (const entry of entries) {
    const key = getWordKey(entry.spelling);
    const other = entryByKey.get(key) ?? entry;
    entryByKey.set(key, {
      spelling:
        getSpellingScore(entry.spelling) > getSpellingScore(other.spelling) ? entry.spelling : other.spelling,
      minFrequency: Math.max(entry.minFrequency, other.minFrequency),
    });
  }
  return entryByKey;
}

/** Omits the possessive of each listed word, which the engine recognizes by its ending. */
function readScowlEntries(englishDirectory: string): WordListEntry[] {
  const rows = readRows(path.join(englishDirectory, 'scowl-words.tsv'));
  const possessives = new Set(rows.map(([spelling]) => `${spelling}'s`));
  return rows
    .filter(([spelling]) => !possessives.has(spelling))
    .map(([spelling, , level]) => ({ spelling, minFrequency: MIN_FREQUENCY_BY_LEVEL[level] }));
}
