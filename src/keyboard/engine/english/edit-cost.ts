import { areKeysAdjacent } from '../key-adjacency';

const APOSTROPHE_COST = 0.2;
const DOUBLED_LETTER_COST = 0.4;
const TRANSPOSITION_COST = 0.6;
const OMISSION_COST = 0.75;
const VOWEL_SUBSTITUTION_COST = 0.75;
const ADJACENT_KEY_SUBSTITUTION_COST = 0.75;
const ADJACENT_KEY_INSERTION_COST = 0.9;
const INSERTION_COST = 1;
const SUBSTITUTION_COST = 1.15;

const VOWELS = 'aeiouy';

/**
 * Returns how unlikely it is that someone who means `word` types `typed`: the lowest total cost of at
 * most `maxEditCount` typing errors, or Infinity if it takes more.
 */
export function getEditCost(typed: string, word: string, maxEditCount: number): number {
  function getSuffixCost(typedIndex: number, wordIndex: number, editCount: number): number {
    while (typedIndex < typed.length && typed[typedIndex] === word[wordIndex]) {
      typedIndex++;
      wordIndex++;
    }
    const hasTypedLetter = typedIndex < typed.length;
    const hasWordLetter = wordIndex < word.length;
    if (!hasTypedLetter && !hasWordLetter) return 0;
    if (editCount === 0) return Infinity;

    const getCostAfter = (typedLength: number, wordLength: number): number =>
      getSuffixCost(typedIndex + typedLength, wordIndex + wordLength, editCount - 1);
    const costs: number[] = [];
    if (hasTypedLetter) costs.push(getInsertionCost(typed, typedIndex) + getCostAfter(1, 0));
    if (hasWordLetter) costs.push(getOmissionCost(word, wordIndex) + getCostAfter(0, 1));
    if (hasTypedLetter && hasWordLetter) {
      costs.push(getSubstitutionCost(typed[typedIndex], word[wordIndex]) + getCostAfter(1, 1));
      if (typed[typedIndex] === word[wordIndex + 1] && typed[typedIndex + 1] === word[wordIndex]) {
        costs.push(TRANSPOSITION_COST + getCostAfter(2, 2));
      }
    }
    return Math.min(...costs);
  }

  return getSuffixCost(0, 0, maxEditCount);
}

function getInsertionCost(typed: string, index: number): number {
  const letter = typed[index];
  if (letter === "'") return APOSTROPHE_COST;
  if (letter === typed[index - 1]) return DOUBLED_LETTER_COST;
  const isBesideAdjacentKey =
    (index > 0 && areKeysAdjacent(letter, typed[index - 1])) ||
    (index + 1 < typed.length && areKeysAdjacent(letter, typed[index + 1]));
  return isBesideAdjacentKey ? ADJACENT_KEY_INSERTION_COST : INSERTION_COST;
}

function getOmissionCost(word: string, index: number): number {
  if (word[index] === "'") return APOSTROPHE_COST;
  return word[index] === word[index - 1] ? DOUBLED_LETTER_COST : OMISSION_COST;
}

function getSubstitutionCost(typedLetter: string, letter: string): number {
  if (areKeysAdjacent(typedLetter, letter)) return ADJACENT_KEY_SUBSTITUTION_COST;
  return VOWELS.includes(typedLetter) && VOWELS.includes(letter)
    ? VOWEL_SUBSTITUTION_COST
    : SUBSTITUTION_COST;
}
