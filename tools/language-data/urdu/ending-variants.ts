import { UNKNOWN_WORD_ID, type LanguageModel } from '@/keyboard/engine/language-model';
import type { Spelling } from './spellings';

/** `rate` estimates how often chat writes the `variant` ending in the way that it usually writes `ending`. */
const ENDING_RULES = [
  { romanEnding: /[^n]$/, ending: /ے$/, variant: 'یں', rate: 0.05 }, // `hai` for ہیں
  { romanEnding: /[^n]$/, ending: /[وؤ]$/, variant: '$&ں', rate: 0.05 }, // `karo` for کروں
  { romanEnding: /[^aeiou]e$/, ending: /ے$/, variant: 'ی', rate: 0.02 }, // `the` for تھی
  { romanEnding: /[^aeiou]a$/, ending: /ا$/, variant: 'ے', rate: 0.02 }, // `ka` for کے
];
/** The most that a variant gets of its reading's count, however frequent the variant's word is. */
const MAX_SHARE = 0.15;
/** The guesses for a rarer spelling already offer its other endings. */
const MIN_SPELLING_COUNT = 10;

/** Returns readings with another grammatical ending, at counts so low that only the context selects them. */
export function findEndingVariants(spellings: readonly Spelling[], languageModel: LanguageModel): Spelling[] {
  const getFrequency = (word: string): number => {
    const wordId = languageModel.findWordId(word);
    return wordId === UNKNOWN_WORD_ID ? 0 : Math.exp(languageModel.getLogProbability(wordId));
  };
  return spellings
    .filter(({ urdu, count }) => count >= MIN_SPELLING_COUNT && !urdu.includes(' '))
    .flatMap(({ roman, urdu, count }) =>
      ENDING_RULES.filter(({ romanEnding, ending }) => romanEnding.test(roman) && ending.test(urdu)).map(
        ({ ending, variant, rate }) => {
          const word = urdu.replace(ending, variant);
          const share = Math.min(MAX_SHARE, (rate * getFrequency(word)) / getFrequency(urdu));
          return { roman, urdu: word, count: share * count };
        },
      ),
    );
}
