import path from 'node:path';
import { dictionary } from 'cmu-pronouncing-dictionary';
import { UNKNOWN_WORD_ID } from '@/keyboard/engine/language-model';
import type { SortedStringTable } from '@/keyboard/engine/sorted-string-table';
import { Decoder } from '@/keyboard/engine/urdu/decoder';
import { PairModel } from '@/keyboard/engine/urdu/pair-model';
import { readLines, readTable } from '../source-files';
import { alignSpellings } from './align-spellings';
import { buildPairModel } from './build-pair-model';
import type { Spelling } from './spellings';

/** A shorter English word too often sounds like an unrelated Urdu one. */
const ENGLISH_WORD = /^[a-z]{5,}$/;
/** An Urdu word must be at least this likely, relative to the likeliest spelling of the pronunciation. */
const MIN_RELATIVE_PROBABILITY = 0.1;

/**
 * Finds the Urdu forms of English words that the tables lack. A pair model learns from the loanword table
 * how Urdu writes each phoneme, and a result counts only if it is in the Urdu word list.
 */
export function findPronouncedLoanwords(sourceDirectory: string, words: SortedStringTable): Spelling[] {
  const pronunciations = readPronunciations();
  const examples = readTable('loanwords.tsv')
    .filter(([english, urdu]) => pronunciations.has(english) && !urdu.includes(' '))
    .map(([english, urdu]) => ({ roman: pronunciations.get(english)!, urdu }));
  const decoder = new Decoder(new PairModel(buildPairModel(alignSpellings(examples))), words);

  return readLines(path.join(sourceDirectory, 'english', 'subtitle-unigrams.txt'))
    .map((line) => line.split(' ')[0])
    .filter((english) => ENGLISH_WORD.test(english) && pronunciations.has(english))
    .flatMap((english) => {
      const results = decoder.decodeToken(pronunciations.get(english)!);
      const bestLogProbability = Math.max(...results.map(({ logProbability }) => logProbability));
      return results
        .filter(({ wordId }) => wordId !== UNKNOWN_WORD_ID)
        .map(({ text, logProbability }) => ({
          roman: english,
          urdu: text,
          count: Math.exp(logProbability - bestLogProbability),
        }))
        .filter(({ count }) => count >= MIN_RELATIVE_PROBABILITY);
    });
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
