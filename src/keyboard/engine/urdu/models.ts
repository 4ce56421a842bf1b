import { LanguageModel } from '../language-model';
import type { PackedIntegers } from '../packed-integers';
import { SortedStringTable } from '../sorted-string-table';
import type { UrduData } from './data';
import { Decoder } from './decoder';
import { Lexicon } from './lexicon';
import { PairModel } from './pair-model';

/** The loaded form of `UrduData`, which every stage of the engine reads. */
export type UrduModels = {
  languageModel: LanguageModel;
  letterCosts: PackedIntegers;
  decoder: Decoder;
  lexicon: Lexicon;
  phrases: ReadonlyMap<string, string>;
  izafatWords: SortedStringTable;
};

export function loadModels(data: UrduData): UrduModels {
  const languageModel = new LanguageModel(data.languageModel);
  return {
    languageModel,
    letterCosts: data.letterCosts,
    decoder: new Decoder(new PairModel(data.pairModel), languageModel.words),
    lexicon: new Lexicon(data.lexicon, languageModel),
    phrases: new Map(Object.entries(data.phrases)),
    izafatWords: new SortedStringTable(data.izafatWords),
  };
}
