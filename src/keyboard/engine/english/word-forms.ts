const ACCENTS = /[\u0300-\u036F]/g;
const WORD_KEY = /^[a-z]+(?:'[a-z]+)*$/;
const AFFIXED_WORD = /^(['’]*)(.*?)(['’](?:s|d|ll|re|ve)?)?$/is;

/** `prefix` is an opening quote; `suffix` is a closing quote, or a possessive or contracted ending. */
export type AffixedWord = { prefix: string; stem: string; suffix: string };

/** Returns the form in which `word` is looked up: lower case, no accents, ASCII apostrophes. */
export function getWordKey(word: string): string {
  if (isWordKey(word)) return word;
  return word.toLowerCase().normalize('NFD').replace(ACCENTS, '').replace(/’/g, "'");
}

/** Returns true if `key` is Latin letters, with apostrophes only between them. */
export function isWordKey(key: string): boolean {
  return WORD_KEY.test(key);
}

export function splitAffixes(word: string): AffixedWord {
  const [, prefix, stem, suffix = ''] = AFFIXED_WORD.exec(word)!;
  return { prefix, stem, suffix };
}

export function hasUpperCase(text: string): boolean {
  return text !== text.toLowerCase();
}

/** Applies the capitals of `typedWord` to `spelling`, which keeps any of its own. */
export function matchLetterCase(spelling: string, typedWord: string): string {
  if (!hasUpperCase(typedWord.charAt(0))) return spelling;
  if (hasUpperCase(typedWord.slice(1)) && typedWord === typedWord.toUpperCase())
    return spelling.toUpperCase();
  const [firstWord] = spelling.split(' ');
  return hasUpperCase(firstWord) ? spelling : spelling.charAt(0).toUpperCase() + spelling.slice(1);
}
