import { extendPrefixes, type MessageIndex } from './message-index';

/** A vowel pair, a single vowel, or a consonant that may be doubled or followed by `h`. */
const ROMAN_UNIT = /aa+|ee+|oo+|ai|ei|au|ou|ia|ua|[aeiou]|([^aeiou])\1*h?/g;

/** In the form of search words. A short vowel is usually not written. */
const SPELLINGS_BY_VOWEL: Partial<Record<string, string[]>> = {
  a: ['', 'ا', 'ع', 'عا'],
  e: ['', 'ی', 'ع'],
  i: ['', 'ی'],
  o: ['', 'و'],
  u: ['', 'و'],
  aa: ['ا', 'ع'],
  ee: ['ی', 'عی'],
  oo: ['و'],
  ai: ['ی', 'ای', 'یی', 'ایی'],
  ei: ['ی'],
  au: ['و', 'او'],
  ou: ['و'],
  ia: ['یا'],
  ua: ['وا', 'عا'],
};
/** A word that starts with a vowel starts with one of these letters. */
const INITIAL_VOWEL_LETTERS = ['ا', 'ع'];

const LETTERS_BY_CONSONANT: Partial<Record<string, string>> = {
  b: 'ب',
  c: 'کس',
  ch: 'چ',
  d: 'دڈ',
  f: 'ف',
  g: 'گغ',
  gh: 'غ',
  h: 'ہح',
  j: 'ج',
  k: 'کق',
  kh: 'خ',
  l: 'ل',
  m: 'م',
  n: 'ن',
  p: 'پ',
  ph: 'ف',
  q: 'قک',
  r: 'رڑ',
  s: 'سصث',
  sh: 'ش',
  t: 'تٹط',
  v: 'و',
  w: 'و',
  y: 'ی',
  z: 'زذضظ',
};

function getLetters(consonant: string): string[] {
  return [...(LETTERS_BY_CONSONANT[consonant] ?? '')];
}

function combineSpellings(prefixes: readonly string[], suffixes: readonly string[]): string[] {
  return prefixes.flatMap((prefix) => suffixes.map((suffix) => prefix + suffix));
}

function getConsonantSpellings(unit: string, isLast: boolean): string[] {
  const letters = getLetters(unit[0]);
  const digraphLetters = getLetters(`${unit[0]}h`);
  if (unit[0] !== 'h' && unit.endsWith('h')) {
    return [...digraphLetters, ...combineSpellings(letters, getLetters('h'))];
  }
  const doubledLetters = unit.length > 1 ? letters.map((letter) => letter + letter) : [];
  // The next key may be an `h`.
  return [...letters, ...doubledLetters, ...(isLast ? digraphLetters : [])];
}

function getUnitSpellings(unit: string, unitIndex: number, units: readonly string[]): string[] {
  const vowelSpellings = SPELLINGS_BY_VOWEL[unit.slice(0, 2)];
  if (!vowelSpellings) return getConsonantSpellings(unit, unitIndex === units.length - 1);
  if (unitIndex > 0) return vowelSpellings;
  return [
    ...combineSpellings(INITIAL_VOWEL_LETTERS, vowelSpellings),
    ...vowelSpellings.filter((spelling) => INITIAL_VOWEL_LETTERS.includes(spelling[0])),
  ];
}

/**
 * Returns the prefixes of indexed words that `romanPrefix` can spell: `nam` gives نام and the نم of نماز.
 * The engine cannot, because it reads a half-typed word as a whole one.
 */
export function findUrduPrefixes(romanPrefix: string, index: MessageIndex): string[] {
  const units = romanPrefix.match(ROMAN_UNIT) ?? [];
  let prefixes = [''];
  for (const spellings of units.map(getUnitSpellings)) prefixes = extendPrefixes(index, prefixes, spellings);
  return prefixes;
}
