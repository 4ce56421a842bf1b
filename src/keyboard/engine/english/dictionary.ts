import { LanguageModel, UNKNOWN_WORD_ID, type LanguageModelData } from '../language-model';
import { readLogProbability, type PackedProbabilities } from '../packed-probabilities';
import { SortedStringTable } from '../sorted-string-table';

/** The probability of a token that no corpus holds. */
const UNSEEN_LOG_PROBABILITY = Math.log(2e-9);

/** The content of `english.json`. Every table is indexed by key; see `getWordKey`. */
export type EnglishData = {
  model: LanguageModelData;
  /** A sorted string table of `key spelling`, for the words written with capitals or accents. */
  spellings: string;
  /** A sorted string table of `key replacement`: contractions and common typos. */
  replacements: string;
  /** A sorted string table of the commonest Roman Urdu tokens and names. */
  romanUrduTokens: string;
  /** A sorted string table of other tokens that the corpora hold and the dictionary does not. */
  unlistedTokens: string;
  unlistedTokenProbabilities: PackedProbabilities;
};

export class EnglishDictionary {
  readonly model: LanguageModel;
  private readonly spellings: SortedStringTable;
  private readonly replacements: SortedStringTable;
  private readonly romanUrduTokens: SortedStringTable;
  private readonly unlistedTokens: SortedStringTable;
  private readonly unlistedTokenProbabilities: PackedProbabilities;

  constructor(data: EnglishData) {
    this.model = new LanguageModel(data.model);
    this.spellings = new SortedStringTable(data.spellings);
    this.replacements = new SortedStringTable(data.replacements);
    this.romanUrduTokens = new SortedStringTable(data.romanUrduTokens);
    this.unlistedTokens = new SortedStringTable(data.unlistedTokens);
    this.unlistedTokenProbabilities = data.unlistedTokenProbabilities;
  }

  hasWord(key: string): boolean {
    return this.model.findWordId(key) !== UNKNOWN_WORD_ID;
  }

  isOffensive(key: string): boolean {
    return this.model.isOffensive(this.model.findWordId(key));
  }

  isCommonRomanUrdu(key: string): boolean {
    return this.romanUrduTokens.findRow(key) >= 0;
  }

  /** Returns the word as it is written in mid-sentence: `Lahore` for `lahore`. */
  getSpelling(key: string): string {
    return findValue(this.spellings, key) ?? key;
  }

  findReplacement(key: string): string | null {
    return findValue(this.replacements, key);
  }

  /** Returns the natural logarithm of the relative frequency of any token. */
  getLogFrequency(key: string): number {
    const wordId = this.model.findWordId(key);
    if (wordId !== UNKNOWN_WORD_ID) return this.model.getLogProbability(wordId);
    const rowIndex = this.unlistedTokens.findRow(key);
    return rowIndex < 0
      ? UNSEEN_LOG_PROBABILITY
      : readLogProbability(this.unlistedTokenProbabilities, rowIndex);
  }
}

function findValue(table: SortedStringTable, key: string): string | null {
  const { start, end } = table.findPrefixRange(`${key} `);
  return start < end ? table.getRow(start).slice(key.length + 1) : null;
}
