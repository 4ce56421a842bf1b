import { mixWordFrequencies, type Corpus } from '../build-language-model';
import { addCount, selectTopKeys, type Counts } from '../counts';
import { FOREIGN_WORD } from './tokenize';
import { estimateVerbFormFrequencies } from './verb-forms';

const VOCABULARY_OPTIONS = {
  wordCount: 115_000,
  /** Taken from every count: a single occurrence overstates a word's frequency, most of all in a small corpus. */
  discount: 0.8,
  /** Scales a word that only one corpus and no list has, since many of those are typos. */
  unconfirmedFactor: 0.5,
  /** The frequency added for being in a word list, and for being a reading in the lexicon. */
  listedFrequency: 4e-9,
  requiredFrequency: 1e-7,
};

export type VocabularySource = {
  corpora: readonly Corpus[];
  listedWords: ReadonlySet<string>;
  /** The lexicon refers to these by id. */
  requiredWords: ReadonlySet<string>;
  offensiveWords: ReadonlySet<string>;
};

/** Returns the words to ship, with their frequencies. */
export function selectVocabulary(source: VocabularySource): Counts {
  const { corpora, listedWords, requiredWords, offensiveWords } = source;
  const { wordCount, discount, unconfirmedFactor, listedFrequency, requiredFrequency } = VOCABULARY_OPTIONS;
  const frequencies = mixWordFrequencies(corpora, discount);
  frequencies.delete(FOREIGN_WORD);
  for (const [word, frequency] of frequencies) {
    const corpusCount = corpora.filter(({ countsByOrder }) => countsByOrder[0].has(word)).length;
    const isConfirmed = corpusCount > 1 || listedWords.has(word) || requiredWords.has(word);
    if (!isConfirmed) frequencies.set(word, frequency * unconfirmedFactor);
  }
  // This precedes the word lists, which hold many obsolete verbs.
  const verbFormFrequencies = estimateVerbFormFrequencies(frequencies, offensiveWords);
  for (const [word, frequency] of verbFormFrequencies) addCount(frequencies, word, frequency);
  for (const word of listedWords) addCount(frequencies, word, listedFrequency);
  for (const word of requiredWords) addCount(frequencies, word, requiredFrequency);

  const words = [...selectTopKeys(frequencies, wordCount), ...requiredWords, ...verbFormFrequencies.keys()];
  return new Map(words.map((word) => [word, frequencies.get(word)!]));
}
