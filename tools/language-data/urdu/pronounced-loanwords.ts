import path from 'node:path';
import { dictionary } from 'cmu-pronouncing-dictionary';
import { UNKNOWN_WORD_ID } from '@/keyboard/engine/language-model';
import type { SortedStringTable } from '@/keyboard/engine/sorted-string-table';
import { Decoder, type DecodedWord } from '@/keyboard/engine/urdu/decoder';
import { PairModel } from '@/keyboard/engine/urdu/pair-model';
import { readLines, readTable } from '../source-files';
import { alignSpellings } from './align-spellings';
import { buildPairModel } from './build-pair-model';
import type { Spelling } from './spellings';

/** A shorter English word too often sounds like an unrelated Urdu one. */
const ENGLISH_WORD = /^[a-z]{5,}$/;
/** An Urdu word must be at least this likely, relative to the likeliest spelling of the pronunciation. */
const MIN_RELATIVE_PROBABILITY = 0.1;
/** A spelling outside the Urdu word list is kept only for this many of the most frequent English words. */
const MAX_UNLISTED_RANK = 20_000;

const INFLECTED_WORD = /(?:s|ed|ing)$/;
/** Urdu respells a final vowel before a suffix, which is left to the pair model. */
const FINAL_VOWEL = /[اویےہ]$/;
/** Urdu endings by the phonemes of an English inflection. */
const INFLECTIONS = [
  { phonemes: / (?:[AI]H0 )?Z$/, suffix: 'ز' },
  { phonemes: / S$/, suffix: 'س' },
  { phonemes: / (?:(?:[AI]H0 )?D|T)$/, suffix: 'ڈ' },
  { phonemes: / IH0 NG$/, suffix: 'نگ' },
];

type Reading = Pick<Spelling, 'urdu' | 'count'>;

/**
 * Finds the Urdu forms of English words that the tables lack. An inflection of a listed loanword extends
 * its spelling. For any other word, a pair model learns from that table how Urdu writes each phoneme.
 * Any of `knownTokens` gets only readings that are in `words`.
 */
export function findPronouncedLoanwords(
  sourceDirectory: string,
  words: SortedStringTable,
  knownTokens: ReadonlySet<string>,
): Spelling[] {
  const pronunciations = readPronunciations();
  const loanwords = readTable('loanwords.tsv').filter(([english]) => pronunciations.has(english));
  const examples = loanwords
    .filter(([, urdu]) => !urdu.includes(' '))
    .map(([english, urdu]) => ({ roman: pronunciations.get(english)!, urdu }));
  const decoder = new Decoder(new PairModel(buildPairModel(alignSpellings(examples))), words);
  const urduByPhonemes = new Map(loanwords.map(([english, urdu]) => [dictionary[english], urdu]));

  return readLines(path.join(sourceDirectory, 'english', 'subtitle-unigrams.txt')).flatMap((line, rank) => {
    const [english] = line.split(' ');
    if (!ENGLISH_WORD.test(english) || !pronunciations.has(english)) return [];
    const isKnown = knownTokens.has(english);
    const inflectedText = isKnown ? null : inflectLoanword(english, urduByPhonemes);
    if (inflectedText) return [{ roman: english, urdu: inflectedText, count: 1 }];
    const results = decoder.decodeToken(pronunciations.get(english)!);
    const readings = selectReadings(results, !isKnown && rank < MAX_UNLISTED_RANK);
    return readings.map((reading) => ({ roman: english, ...reading }));
  });
}

/** Returns null unless `english` is a listed loanword with an inflection: `seasons` → سیزنز. */
function inflectLoanword(english: string, urduByPhonemes: ReadonlyMap<string, string>): string | null {
  if (!INFLECTED_WORD.test(english)) return null;
  for (const { phonemes, suffix } of INFLECTIONS) {
    if (!phonemes.test(dictionary[english])) continue;
    const stem = urduByPhonemes.get(dictionary[english].replace(phonemes, ''));
    if (stem && !FINAL_VOWEL.test(stem)) return stem + suffix;
  }
  return null;
}

/** Returns the likely results that are Urdu words, or else the likeliest one if `canBeUnlisted`. */
function selectReadings(results: readonly DecodedWord[], canBeUnlisted: boolean): Reading[] {
  const bestLogProbability = Math.max(...results.map(({ logProbability }) => logProbability));
  const readings = results
    .map(({ text, wordId, logProbability }) => ({
      urdu: text,
      wordId,
      count: Math.exp(logProbability - bestLogProbability),
    }))
    .filter(({ count }) => count >= MIN_RELATIVE_PROBABILITY);
  const listedReadings = readings.filter(({ wordId }) => wordId !== UNKNOWN_WORD_ID);
  return listedReadings.length === 0 && canBeUnlisted
    ? readings.filter(({ count }) => count === 1)
    : listedReadings;
}

/** Returns each word's pronunciation with one character for each phoneme, as the decoder expects. */
function readPronunciations(): Map<string, string> {
  const symbolByPhoneme = new Map<string, string>();
  const getSymbol = (phoneme: string): string => {
    if (!symbolByPhoneme.has(phoneme))
      symbolByPhoneme.set(phoneme, String.fromCharCode(symbolByPhoneme.size + 1));
    return symbolByPhoneme.get(phoneme)!;
  };
  // Of the stress digits only 0 is kept: Urdu often leaves an unstressed vowel unwritten.
  return new Map(
    Object.entries(dictionary).map(([word, phonemes]) => [
      word,
      phonemes
        .match(/[A-Z]+0?/g)!
        .map(getSymbol)
        .join(''),
    ]),
  );
}
