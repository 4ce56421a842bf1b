import type { LanguageModelData } from '../language-model';
import type { PackedIntegers } from '../packed-integers';
import type { LexiconData } from './lexicon';
import type { PairModelData } from './pair-model';

/** Nats per unit of `letterCosts`. */
export const LETTER_COST_STEP = 0.05;

/** The content of `assets/language/urdu.json`. */
export type UrduData = {
  languageModel: LanguageModelData;
  /** For each word id, −log P(urdu) under the pair model: how unusual the word's letters are. */
  letterCosts: PackedIntegers;
  pairModel: PairModelData;
  lexicon: LexiconData;
  /** Urdu text by Roman tokens joined with spaces. */
  phrases: Record<string, string>;
  /** A sorted string table of the frequent words that often start an izafat. */
  izafatWords: string;
};
