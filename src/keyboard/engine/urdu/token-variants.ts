import { getAdjacentKeys } from '../key-adjacency';
import { EDIT_PENALTIES } from './weights';

const MIN_TYPO_TOKEN_LENGTH = 3;
/** In a shorter token, another vowel or letter order is another word. */
const MIN_RESPELLED_TOKEN_LENGTH = 4;
const MAX_TYPO_TOKEN_LENGTH = 14;
const VOWELS = 'aeiou';

export type TokenVariant = { token: string; penalty: number };

/** Returns the members of `commonTokens` that are one edit from `token`, once for each such edit. */
export function findTokenVariants(token: string, commonTokens: ReadonlySet<string>): TokenVariant[] {
  const variants: TokenVariant[] = [];
  if (token.length < MIN_TYPO_TOKEN_LENGTH || token.length > MAX_TYPO_TOKEN_LENGTH) return variants;
  const addVariant = (variant: string, penalty: number): void => {
    if (commonTokens.has(variant) && variant !== token) variants.push({ token: variant, penalty });
  };
  // The lexicon already lists what a common spelling can mean, so only a typo can make it another token.
  const canBeRespelled = token.length >= MIN_RESPELLED_TOKEN_LENGTH && !commonTokens.has(token);

  for (let index = 0; index < token.length; index++) {
    const prefix = token.slice(0, index);
    const letter = token[index];
    const suffix = token.slice(index + 1);
    for (const key of getAdjacentKeys(letter)) addVariant(prefix + key + suffix, EDIT_PENALTIES.adjacentKey);
    if (!canBeRespelled || index === 0) continue;

    const previousLetter = token[index - 1];
    if (letter === previousLetter) addVariant(prefix + suffix, EDIT_PENALTIES.doubledLetter);
    addVariant(prefix + (letter === 'h' ? '' : `h${letter}`) + suffix, EDIT_PENALTIES.omittedOrExtraH);
    if (!VOWELS.includes(letter) && !VOWELS.includes(previousLetter)) {
      for (const vowel of VOWELS) addVariant(prefix + vowel + letter + suffix, EDIT_PENALTIES.omittedVowel);
    }
    // The last letter marks gender and number, so another vowel there is another word.
    if (suffix === '') continue;
    if (VOWELS.includes(letter) || letter === 'y') {
      for (const vowel of VOWELS) addVariant(prefix + vowel + suffix, EDIT_PENALTIES.otherVowel);
    }
    addVariant(prefix + suffix[0] + letter + suffix.slice(1), EDIT_PENALTIES.transposition);
  }
  return variants;
}
