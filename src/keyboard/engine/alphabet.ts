import { encodeDigit, RADIX, readDigit } from './packed-integers';

/**
 * The letters of a word list, in code unit order. The list stores each letter as the ASCII digit of its
 * index, which keeps the sort order and loads about twice as fast as multibyte UTF-8.
 */
export type Alphabet = string;

export function createAlphabet(words: readonly string[]): Alphabet {
  const alphabet = [...new Set(words.join(''))].sort().join('');
  if (alphabet.length > RADIX) {
    throw new RangeError(`words contain ${alphabet.length} distinct letters; the maximum is ${RADIX}.`);
  }
  return alphabet;
}

/** A letter outside `alphabet` becomes the digit -1, which matches no stored word. */
export function encodeLetters(text: string, alphabet: Alphabet): string {
  let digits = '';
  for (let index = 0; index < text.length; index++) digits += encodeDigit(alphabet.indexOf(text[index]));
  return digits;
}

export function decodeLetters(digits: string, alphabet: Alphabet): string {
  let text = '';
  for (let index = 0; index < digits.length; index++) text += alphabet[readDigit(digits, index)];
  return text;
}
