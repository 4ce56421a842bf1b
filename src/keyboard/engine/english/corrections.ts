import { UNKNOWN_WORD_ID, type LanguageModel, type WordContext } from '../language-model';
import { getEditCost } from './edit-cost';
import { findSimilarRows, type EditLimits } from './edit-search';
import type { Suggestion } from './suggestion';

export type Correction = Suggestion & {
  /** The natural logarithm of the relative frequency, whatever the context. */
  logFrequency: number;
};

const ONE_EDIT: EditLimits = { maxEditCount: 1, fixedPrefixLength: 0 };
const TWO_EDITS: EditLimits = { maxEditCount: 2, fixedPrefixLength: 2 };
const RERANKED_WORD_COUNT = 8;
const MISSING_SPACE_COST = 1;

/** Returns `key` if it is a word, and the commonest inoffensive words within two edits of it. */
export function findCorrections(model: LanguageModel, key: string, context: WordContext): Correction[] {
  const nearestWordIds = findSimilarRows(model.words, key, ONE_EDIT);
  const wordIds = nearestWordIds.length > 0 ? nearestWordIds : findSimilarRows(model.words, key, TWO_EDITS);
  const typedWordId = model.findWordId(key);
  const createCorrection = (wordId: number): Correction => ({
    key: model.getWord(wordId),
    logProbability: model.getLogProbability(wordId, context),
    cost: getEditCost(key, model.getWord(wordId), TWO_EDITS.maxEditCount),
    logFrequency: model.getLogProbability(wordId),
  });

  const corrections = wordIds
    .filter((wordId) => wordId !== typedWordId && !model.isOffensive(wordId))
    .map((wordId) => ({ wordId, logFrequency: model.getLogProbability(wordId) }))
    .sort((first, second) => second.logFrequency - first.logFrequency)
    .slice(0, RERANKED_WORD_COUNT)
    .map(({ wordId }) => createCorrection(wordId));
  if (typedWordId !== UNKNOWN_WORD_ID) return [createCorrection(typedWordId), ...corrections];
  return [...corrections, ...findSplits(model, key, context)];
}

/** Returns the known bigrams that equal `key` with a space inserted. */
function findSplits(model: LanguageModel, key: string, context: WordContext): Correction[] {
  const splits: Correction[] = [];
  for (let index = 1; index < key.length; index++) {
    const firstWordId = model.findWordId(key.slice(0, index));
    if (firstWordId === UNKNOWN_WORD_ID || model.isOffensive(firstWordId)) continue;
    const secondWordId = model.findWordId(key.slice(index));
    if (secondWordId === UNKNOWN_WORD_ID || model.isOffensive(secondWordId)) continue;
    const secondContext = model.findContextByIds([firstWordId]);
    if (!model.hasBigram(secondWordId, secondContext)) continue;

    const secondLogProbability = model.getLogProbability(secondWordId, secondContext);
    splits.push({
      key: `${key.slice(0, index)} ${key.slice(index)}`,
      logProbability: model.getLogProbability(firstWordId, context) + secondLogProbability,
      cost: MISSING_SPACE_COST,
      logFrequency: model.getLogProbability(firstWordId) + secondLogProbability,
    });
  }
  return splits;
}
