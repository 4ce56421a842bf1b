import path from 'node:path';
import type { EnglishData } from '@/keyboard/engine/english/dictionary';
import { getWordKey, isWordKey } from '@/keyboard/engine/english/word-forms';
import { packProbabilities } from '@/keyboard/engine/packed-probabilities';
import { joinRows } from '@/keyboard/engine/sorted-string-table';
import { buildLanguageModel, mixWordFrequencies, type Corpus } from '../build-language-model';
import { selectTopKeys, type Counts } from '../counts';
import { readLines, readRows, readTable } from '../source-files';
import { readCorpora, splitSentences } from './corpora';
import { readEnglishTable } from './read-english-table';
import { readWordList } from './word-list';

const BIGRAM_LIMIT = 150_000;
const PROTECTED_ROMAN_TOKEN_COUNT = 5000;
/** The assumed share of Roman Urdu in the words typed in English mode. The English corpora make up the rest. */
const ROMAN_URDU_WEIGHT = 0.1;
/** The frequency of an offensive word that is in no word list. The model holds it only to flag it. */
const UNLISTED_OFFENSIVE_FREQUENCY = 1e-9;

export function buildEnglishData(sourceDirectory: string): EnglishData {
  const englishDirectory = path.join(sourceDirectory, 'english');
  const sentences = splitSentences(readLines(path.join(englishDirectory, 'common-voice-sentences.txt')));
  const corpora = readCorpora(englishDirectory, sentences);
  const wordList = readWordList(englishDirectory, sentences);
  const offensiveWords = new Set(readEnglishTable('offensive-words.txt'));

  const corpusFrequencies = mixWordFrequencies(corpora);
  const wordFrequencies: Counts = new Map(
    [...offensiveWords].map((key) => [key, UNLISTED_OFFENSIVE_FREQUENCY]),
  );
  for (const [key, { minFrequency }] of wordList) {
    wordFrequencies.set(key, Math.max(minFrequency, corpusFrequencies.get(key) ?? 0));
  }
  const spellingRows = [...wordList]
    .filter(([key, { spelling }]) => spelling !== key)
    .map(([key, { spelling }]) => `${key} ${spelling}`);
  const replacementRows = readEnglishTable('replacements.tsv').map((line) =>
    getWordKey(line).replace('\t', ' '),
  );

  return {
    model: buildLanguageModel({ wordFrequencies, corpora, ngramLimits: [BIGRAM_LIMIT], offensiveWords }),
    spellings: joinRows(spellingRows.sort()),
    replacements: joinRows(replacementRows.sort()),
    ...buildTokenTables(readRomanTokenCounts(sourceDirectory), corpora, wordFrequencies),
  };
}

function readRomanTokenCounts(sourceDirectory: string): Counts {
  const rows = readRows(path.join(sourceDirectory, 'transliteration/roman-token-counts.tsv'));
  return new Map(rows.map(([token, count]) => [token, Number(count)]));
}

/** Builds the tables of tokens outside `wordFrequencies`, which only the autocorrect guards read. */
function buildTokenTables(
  romanTokenCounts: Counts,
  corpora: readonly Corpus[],
  wordFrequencies: Counts,
): Pick<EnglishData, 'romanUrduTokens' | 'unlistedTokens' | 'unlistedTokenProbabilities'> {
  const isUnlisted = (key: string): boolean => isWordKey(key) && !wordFrequencies.has(key);
  const names = readTable('names.tsv').map(([romanSpelling]) => romanSpelling);
  const romanUrduTokens = new Set(
    [...selectTopKeys(romanTokenCounts, PROTECTED_ROMAN_TOKEN_COUNT), ...names].filter(isUnlisted),
  );
  const frequencies = mixWordFrequencies([
    ...corpora,
    { weight: ROMAN_URDU_WEIGHT, countsByOrder: [romanTokenCounts] },
  ]);
  const unlistedTokens = [...frequencies.keys()]
    .filter((key) => isUnlisted(key) && !romanUrduTokens.has(key))
    .sort();
  return {
    romanUrduTokens: joinRows([...romanUrduTokens].sort()),
    unlistedTokens: joinRows(unlistedTokens),
    unlistedTokenProbabilities: packProbabilities(unlistedTokens.map((key) => frequencies.get(key)!)),
  };
}
