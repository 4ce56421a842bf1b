import type { Alphabet } from '../alphabet';
import type { LanguageModel } from '../language-model';
import { memoizeRecent } from '../memoize';
import { readInteger, type PackedIntegers } from '../packed-integers';
import { findLikeliestIndexes, readLogProbability, type PackedProbabilities } from '../packed-probabilities';
import { SortedStringTable } from '../sorted-string-table';

/** Consecutive keys of a word share most of their completions, corrections and split heads. */
const READING_CACHE_SIZE = 256;

/** The Roman tokens whose readings are known from labels or counts. */
export type LexiconData = {
  /** A sorted string table. A token's id is its row index. */
  tokens: string;
  tokenProbabilities: PackedProbabilities;
  /** The most frequent tokens, joined with spaces. */
  commonTokens: string;
  /** For each token, the index of its first reading, and then the reading count. */
  offsets: PackedIntegers;
  /** For each reading, a word id, or the word count plus a row index of `unlistedTexts`. */
  textIds: PackedIntegers;
  /** P(urdu | roman), highest first. */
  probabilities: PackedProbabilities;
  /** A sorted string table of the readings that the word list lacks: several words, or a rare loanword. */
  unlistedTexts: string;
  /** The encoding of `unlistedTexts`. */
  alphabet: Alphabet;
};

/** Urdu text that a Roman token can stand for, with its words' ids. `probability` is P(roman, urdu). */
export type Reading = { text: string; wordIds: readonly number[]; probability: number };

export class Lexicon {
  /** A Set, because each key looks up dozens of typos, and nearly all miss. */
  readonly commonTokens: ReadonlySet<string>;
  private readonly tokens: SortedStringTable;
  private readonly data: LexiconData;
  private readonly unlistedTexts: SortedStringTable;
  private readonly languageModel: LanguageModel;

  constructor(data: LexiconData, languageModel: LanguageModel) {
    this.tokens = new SortedStringTable(data.tokens);
    this.data = data;
    this.unlistedTexts = new SortedStringTable(data.unlistedTexts, data.alphabet);
    this.languageModel = languageModel;
    this.commonTokens = new Set(data.commonTokens.split(' '));
  }

  /** Returns the readings of `token`, likeliest first; none if it is unknown. */
  readonly findReadings = memoizeRecent(READING_CACHE_SIZE, (token): readonly Reading[] => {
    const tokenId = this.tokens.findRow(token);
    if (tokenId < 0) return [];
    const readings: Reading[] = [];
    const endIndex = readInteger(this.data.offsets, tokenId + 1);
    for (let index = readInteger(this.data.offsets, tokenId); index < endIndex; index++) {
      readings.push(this.getReading(tokenId, index));
    }
    return readings;
  });

  /** Returns the most frequent tokens that are longer than `prefix` and start with it. */
  findLongerTokens(prefix: string, limit: number): string[] {
    const { start, end } = this.tokens.findPrefixRange(prefix);
    const longerStart = start < end && this.tokens.getRow(start) === prefix ? start + 1 : start;
    const tokenIds = findLikeliestIndexes(this.data.tokenProbabilities, longerStart, end, limit);
    return tokenIds.map((tokenId) => this.tokens.getRow(tokenId));
  }

  private getReading(tokenId: number, index: number): Reading {
    const { languageModel } = this;
    const textId = readInteger(this.data.textIds, index);
    const probability = Math.exp(
      readLogProbability(this.data.tokenProbabilities, tokenId) +
        readLogProbability(this.data.probabilities, index),
    );
    const wordCount = languageModel.words.rowCount;
    if (textId < wordCount) return { text: languageModel.getWord(textId), wordIds: [textId], probability };
    const text = this.unlistedTexts.getRow(textId - wordCount);
    return { text, wordIds: text.split(' ').map((word) => languageModel.findWordId(word)), probability };
  }
}
