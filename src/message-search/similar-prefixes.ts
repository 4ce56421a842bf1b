import { containsWord, extendPrefixes, type MessageIndex } from './message-index';

/** In the form of search words, where ہ also stands for ھ, and ن for ں. */
const VOWEL_LETTERS = [...'اعویہء'];
const OPTIONAL_VOWEL = ['', ...VOWEL_LETTERS];
const FINAL_NASAL_VOWEL = /(.[اوی])ن$/;
/** Takhti converts one or two keys to a particle: `s` gives سے. */
const MAX_PARTICLE_LENGTH = 2;

/** Each group has the letters whose Roman spellings start with the same key. */
const LETTER_GROUPS = ['اع', 'ہح', 'تٹط', 'دڈ', 'رڑ', 'سصثش', 'زذضظژ', 'کقخ', 'گغ'];

function getSimilarLetters(letter: string): string[] {
  return [...(LETTER_GROUPS.find((group) => group.includes(letter)) ?? letter)];
}

/**
 * Returns the alternatives for each position of a prefix that has the consonant sounds of `urduWord`.
 * Takhti converts a half-typed word as if it were whole: `nama` arrives as نامہ and means the نم of نماز.
 */
function getLettersByPosition(urduWord: string): string[][] {
  const [firstLetter, ...otherLetters] = urduWord.replace(FINAL_NASAL_VOWEL, '$1');
  const consonants = otherLetters.filter((letter) => !VOWEL_LETTERS.includes(letter));
  return [
    getSimilarLetters(firstLetter),
    ...consonants.flatMap((consonant) => [OPTIONAL_VOWEL, OPTIONAL_VOWEL, getSimilarLetters(consonant)]),
  ];
}

/** Returns the prefixes of indexed words that have the consonant sounds of `urduWord`. */
export function findSimilarPrefixes(urduWord: string, index: MessageIndex): string[] {
  const [firstLetters, ...otherPositions] = getLettersByPosition(urduWord);
  // A first letter alone would add unrelated messages to a word that has its own matches, such as دعا.
  const isCompleteWord = urduWord.length > MAX_PARTICLE_LENGTH && containsWord(index, urduWord);
  if (isCompleteWord && otherPositions.length === 0) return [];

  let prefixes = firstLetters;
  for (const letters of otherPositions) prefixes = extendPrefixes(index, prefixes, letters);
  return prefixes;
}

/** Returns the source of a regular expression for the prefixes that have the consonant sounds of `urduWord`. */
export function getSimilarPrefixPattern(urduWord: string): string {
  return getLettersByPosition(urduWord)
    .map((letters) => `(?:${letters.join('|')})`)
    .join('');
}
