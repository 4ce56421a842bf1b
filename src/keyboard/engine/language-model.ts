import type { Alphabet } from './alphabet';
import { memoizeRecent } from './memoize';
import {
  findLikeliestWordIds,
  findNgramGroup,
  getContextKey,
  getNgramProbability,
  type NgramGroup,
  type NgramTable,
} from './ngram-table';
import { findLikeliestIndexes, readLogProbability, type PackedProbabilities } from './packed-probabilities';
import { SortedStringTable, type RowRange } from './sorted-string-table';

export const UNKNOWN_WORD_ID = -1;
/** Every key of a word asks for the same few contexts. */
const CONTEXT_CACHE_SIZE = 16;
/** Previous words, learned words and letter names recur from key to key. */
const WORD_ID_CACHE_SIZE = 256;

export type LanguageModelData = {
  /** A sorted string table. A word's id is its row index; the id after the last is the sentence start. */
  words: string;
  /** The encoding of `words`, for a language that is not written in ASCII. */
  alphabet?: Alphabet;
  wordProbabilities: PackedProbabilities;
  /** Bigrams, then trigrams if the language has them. */
  ngramTables: NgramTable[];
  offensiveWordIds: number[];
};

/** The n-grams that can follow some previous words: bigrams first. Empty if nothing is known of them. */
export type WordContext = readonly NgramGroup[];

/** A word list with interpolated n-gram probabilities. */
export class LanguageModel {
  readonly words: SortedStringTable;
  private readonly data: LanguageModelData;
  private readonly offensiveWordIds: ReadonlySet<number>;
  private readonly findTextContext = memoizeRecent(CONTEXT_CACHE_SIZE, (text) =>
    this.findContextByIds(text === '' ? [] : text.split(' ').map((word) => this.findWordId(word))),
  );

  constructor(data: LanguageModelData) {
    this.words = new SortedStringTable(data.words, data.alphabet);
    this.data = data;
    this.offensiveWordIds = new Set(data.offensiveWordIds);
  }

  /** Returns `UNKNOWN_WORD_ID` if `word` is not in the word list. */
  readonly findWordId = memoizeRecent(WORD_ID_CACHE_SIZE, (word) => this.words.findRow(word));

  getWord(wordId: number): string {
    return this.words.getRow(wordId);
  }

  isOffensive(wordId: number): boolean {
    return this.offensiveWordIds.has(wordId);
  }

  /** `previousWords` is nearest last; a sentence starts before the first of them. */
  findContext(previousWords: readonly string[]): WordContext {
    return this.findTextContext(previousWords.join(' '));
  }

  /** Returns the context after `wordIds` at an unknown position in a sentence. */
  findPhraseContext(wordIds: readonly number[]): WordContext {
    return this.findContextByIds([UNKNOWN_WORD_ID, ...wordIds]);
  }

  findContextByIds(previousWordIds: readonly number[]): WordContext {
    const sentenceStartId = this.words.rowCount;
    const wordIds = [sentenceStartId, ...previousWordIds];
    const maxLength = Math.min(wordIds.length, this.data.ngramTables.length);
    const groups: NgramGroup[] = [];
    for (let length = 1; length <= maxLength; length++) {
      const contextIds = wordIds.slice(-length);
      if (contextIds[0] === UNKNOWN_WORD_ID) break;
      const table = this.data.ngramTables[length - 1];
      const group = findNgramGroup(table, getContextKey(contextIds, sentenceStartId));
      if (!group) break;
      groups.push(group);
    }
    return groups;
  }

  /** Returns the natural logarithm of P(word | context), or of P(word) for an empty context. */
  getLogProbability(wordId: number, context: WordContext = []): number {
    const unigramLogProbability = readLogProbability(this.data.wordProbabilities, wordId);
    if (context.length === 0) return unigramLogProbability;
    let probability = Math.exp(unigramLogProbability);
    for (const group of context) {
      probability = getNgramProbability(group, wordId) + group.backoffWeight * probability;
    }
    return Math.log(probability);
  }

  /** Returns log P(word | context) − log P(word). `wordId` can be `UNKNOWN_WORD_ID`. */
  getContextGain(wordId: number, context: WordContext): number {
    let ratio = 1;
    for (let index = 0; index < context.length; index++) {
      const group = context[index];
      const ngramProbability = wordId === UNKNOWN_WORD_ID ? 0 : getNgramProbability(group, wordId);
      ratio *= group.backoffWeight;
      if (ngramProbability > 0) ratio += ngramProbability / Math.exp(this.getLogProbability(wordId));
    }
    return Math.log(ratio);
  }

  hasBigram(wordId: number, context: WordContext): boolean {
    return context.length > 0 && getNgramProbability(context[0], wordId) > 0;
  }

  /** Returns the most frequent words in `range`, most frequent first, offensive ones included. */
  findFrequentWordIds({ start, end }: RowRange, limit: number): number[] {
    return findLikeliestIndexes(this.data.wordProbabilities, start, end, limit);
  }

  /** Returns up to `limit` words of `range` that may be suggested, likeliest in `context` first. */
  suggestWordIds(range: RowRange, context: WordContext, limit: number): number[] {
    const searchLimit = 2 * limit;
    const wordIds = context.flatMap((group) => findLikeliestWordIds(group, range, searchLimit));
    // Among next words, frequent ones only fill gaps: by backoff they follow any word, even themselves.
    const isCompletion = range.end - range.start < this.words.rowCount;
    if (isCompletion || new Set(wordIds).size < searchLimit) {
      wordIds.push(...this.findFrequentWordIds(range, searchLimit));
    }
    return [...new Set(wordIds)]
      .filter((wordId) => !this.isOffensive(wordId))
      .map((wordId) => ({ wordId, logProbability: this.getLogProbability(wordId, context) }))
      .sort((first, second) => second.logProbability - first.logProbability)
      .slice(0, limit)
      .map(({ wordId }) => wordId);
  }
}
