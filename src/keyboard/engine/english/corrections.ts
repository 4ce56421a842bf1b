import { UNKNOWN_WORD_ID, type LanguageModel, type WordContext } from '../language-model';
import { getEditCost } from './edit-cost';
import { findSimilarRows } from './edit-search';
import type { Suggestion } from './suggestion';

export type Correction = Suggestion & {
  /** The natural logarithm of the relative frequency, whatever the context. */
  logFrequency: number;
};

const MAX_EDIT_COUNT = 2;
/** From this length, a two-edit search is fast enough with only the first letter fixed. */
const LONG_WORD_LENGTH = 8;
const RERANKED_WORD_COUNT = 8;
const MISSING_SPACE_COST = 1;

/** Returns `key` if it is a word, and the commonest inoffensive words among `nearestWordIds`. */
export function findCorrections(
  model: LanguageModel,
  key: string,
  context: WordContext,
  nearestWordIds: readonly number[],
): Correction[] {
  const typedWordId = model.findWordId(key);
  const createCorrection = (wordId: number): Correction => ({
    key: model.getWord(wordId),
    logProbability: model.getLogProbability(wordId, context),
    cost: getEditCost(key, model.getWord(wordId), MAX_EDIT_COUNT),
    logFrequency: model.getLogProbability(wordId),
  });

  const corrections = nearestWordIds
    .filter((wordId) => wordId !== typedWordId && !model.isOffensive(wordId))
    .map((wordId) => ({ wordId, logFrequency: model.getLogProbability(wordId) }))
    .sort((first, second) => second.logFrequency - first.logFrequency)
    .slice(0, RERANKED_WORD_COUNT)
    .map(({ wordId }) => createCorrection(wordId));
  if (typedWordId !== UNKNOWN_WORD_ID) return [createCorrection(typedWordId), ...corrections];
  return [...corrections, ...findSplits(model, key, context)];
}

/** Returns the words within one edit of `key`, or within two if there are none. */
export function findNearestWordIds({ words }: LanguageModel, key: string): number[] {
  const wordIds = findSimilarRows(words, key, { maxEditCount: 1, fixedPrefixLength: 0 });
  if (wordIds.length > 0) return wordIds;
  const fixedPrefixLength = key.length >= LONG_WORD_LENGTH ? 1 : 2;
  return findSimilarRows(words, key, { maxEditCount: MAX_EDIT_COUNT, fixedPrefixLength });
}

/** Returns the known bigrams that equal `key` with a space inserted. */
function findSplits(model: LanguageModel, key: string, context: WordContext): Correction[] {
  const splits: Correction[] = [];
  for (let index = 1; index < key.length; index++) {
    const firstWord = key.slice(0, index);
    const { start: firstWordId, end } = model.words.findPrefixRange(firstWord);
    if (firstWordId === end) break;
    if (model.getWord(firstWordId) !== firstWord || model.isOffensive(firstWordId)) continue;
    const secondWordId = model.findWordId(key.slice(index));
    if (secondWordId === UNKNOWN_WORD_ID || model.isOffensive(secondWordId)) continue;
    const secondContext = model.findContextByIds([firstWordId]);
    if (!model.hasBigram(secondWordId, secondContext)) continue;

    const secondLogProbability = model.getLogProbability(secondWordId, secondContext);
    splits.push({
      key: `${firstWord} ${key.slice(index)}`,
      logProbability: model.getLogProbability(firstWordId, context) + secondLogProbability,
      cost: MISSING_SPACE_COST,
      logFrequency: model.getLogProbability(firstWordId) + secondLogProbability,
    });
  }
  return splits;
}
