import type { Candidate } from '../../../engine/types';
import type { ActiveWord, Composition } from '../composition';
import type { TypingContext } from '../typing-context';

export type Suggestions = {
  candidates: readonly Candidate[];
  /** The candidate that space commits. */
  defaultText?: string;
  /** The candidate that declines a pending correction. */
  verbatimText?: string;
  /** How many leading code units of every candidate are already in the field before the active word. */
  existingPrefixLength?: number;
};

export type SuggestionRequest = {
  composition: Composition;
  activeWord: ActiveWord;
  context: TypingContext;
  limit: number;
};

/** Builds one kind of word from keys. */
export interface Composer {
  /** True if `keys` start a word, or continue one when `hasActiveWord` is true. */
  acceptsKeys(keys: string, hasActiveWord: boolean): boolean;
  /** Rebuilds the active word from `updateKeys(its keys)`. No keys means no active word. */
  editWord(
    composition: Composition,
    updateKeys: (keys: string) => string,
    context: TypingContext,
  ): Composition;
  suggestWords(request: SuggestionRequest): Suggestions;
}
