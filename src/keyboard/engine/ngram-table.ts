import {
  countIntegers,
  findInteger,
  findLowerBound,
  readInteger,
  scanForInteger,
  type PackedIntegers,
} from './packed-integers';
import { findLikeliestIndexes, readLogProbability, type PackedProbabilities } from './packed-probabilities';
import type { RowRange } from './sorted-string-table';

/** The n-grams of one order, grouped by context. */
export type NgramTable = {
  /** Ascending; see `getContextKey`. */
  contextKeys: PackedIntegers;
  /** For each context, the probability mass that is left to the next lower order. */
  backoffWeights: PackedProbabilities;
  /** For each context, the index of its first n-gram, and then the n-gram count. */
  offsets: PackedIntegers;
  /** Ascending within a context. */
  wordIds: PackedIntegers;
  probabilities: PackedProbabilities;
};

/** The n-grams of `table` that share one context. */
export type NgramGroup = { table: NgramTable; start: number; end: number; backoffWeight: number };

/** Combines word ids, none above `maxWordId`, into one integer. */
export function getContextKey(wordIds: readonly number[], maxWordId: number): number {
  return wordIds.reduce((key, wordId) => key * (maxWordId + 1) + wordId, 0);
}

export function findNgramGroup(table: NgramTable, contextKey: number): NgramGroup | null {
  const contextIndex = findInteger(table.contextKeys, contextKey, 0, countIntegers(table.contextKeys));
  if (contextIndex < 0) return null;
  return {
    table,
    start: readInteger(table.offsets, contextIndex),
    end: readInteger(table.offsets, contextIndex + 1),
    backoffWeight: Math.exp(readLogProbability(table.backoffWeights, contextIndex)),
  };
}

/** Returns the n-gram's own share of the probability, without the lower orders; 0 if it is not stored. */
export function getNgramProbability({ table, start, end }: NgramGroup, wordId: number): number {
  const index = scanForInteger(table.wordIds, wordId, start, end);
  return index < 0 ? 0 : Math.exp(readLogProbability(table.probabilities, index));
}

/** Returns the group's `limit` likeliest words among the ids in `range`. */
export function findLikeliestWordIds(group: NgramGroup, range: RowRange, limit: number): number[] {
  const { wordIds, probabilities } = group.table;
  const start = findLowerBound(wordIds, range.start, group.start, group.end);
  const end = findLowerBound(wordIds, range.end, start, group.end);
  return findLikeliestIndexes(probabilities, start, end, limit).map((index) => readInteger(wordIds, index));
}
