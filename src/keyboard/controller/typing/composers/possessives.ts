import { containsUrduLetter } from '../../../engine/orthography';

const POSSESSIVE_SUFFIX = "'s";

const POSSESSIVE_ENDING = /\w's$/i;
const TRAILING_VOICELESS_LETTER = /[پتٹفقک]ھ?$/;

/** True for an English possessive or contraction, such as `ali's` or `it's`. */
export function hasPossessiveSuffix(typedKeys: string): boolean {
  return POSSESSIVE_ENDING.test(typedKeys);
}

export function removePossessiveSuffix(typedKeys: string): string {
  return typedKeys.slice(0, -POSSESSIVE_SUFFIX.length);
}

/** Spells the suffix as Urdu does in English loanwords: فادرز, but اٹس. */
export function appendPossessiveSuffix(stemText: string, typedStem: string): string {
  if (!containsUrduLetter(stemText)) return stemText + POSSESSIVE_SUFFIX;
  if (TRAILING_VOICELESS_LETTER.test(stemText)) return `${stemText}س`;
  // ے and ں occur only at the end of a word, and so does a ہ that stands for the vowel `a`.
  const joiningText = stemText.replace(/ے$/, 'ی').replace(/ں$/, 'ن');
  return `${/a$/i.test(typedStem) ? joiningText.replace(/ہ$/, 'ا') : joiningText}ز`;
}
