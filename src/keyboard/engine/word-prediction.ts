import type { LanguageModel } from './language-model';
import type { Candidate, LearnedNextWord, PredictionQuery } from './types';

/** The bundled n-grams count as this many of the user's own uses of the previous word. */
const BUNDLED_MODEL_COUNT = 8;

export type PrefixQuery = PredictionQuery & {
  /** What every result starts with; empty to predict the next word. */
  prefix: string;
  /** What the user has typed after the previous word in this language, highest count first. */
  learnedNextWords: readonly LearnedNextWord[];
};

/** Completes a word or predicts the next one. The prefix itself can be a result; an offensive word cannot. */
export function predictWords(model: LanguageModel, query: PrefixQuery): Candidate[] {
  const { prefix, previousWords, learnedNextWords, limit } = query;
  const context = model.findContext(previousWords);
  const getExpectedCount = (wordId: number): number =>
    wordId < 0 ? 0 : BUNDLED_MODEL_COUNT * Math.exp(model.getLogProbability(wordId, context));

  const learnedWords = learnedNextWords
    .filter(({ nextWord }) => nextWord.startsWith(prefix))
    .slice(0, 2 * limit)
    .map(({ nextWord, count }) => ({ text: nextWord, wordId: model.findWordId(nextWord), count }))
    .filter(({ wordId }) => !model.isOffensive(wordId));
  const bundledWords = model
    .suggestWordIds(model.words.findPrefixRange(prefix), context, limit)
    .filter((wordId) => !learnedWords.some((word) => word.wordId === wordId))
    .map((wordId) => ({ text: model.getWord(wordId), wordId, count: 0 }));

  return [...learnedWords, ...bundledWords]
    .map(({ text, wordId, count }) => ({ text, count, score: count + getExpectedCount(wordId) }))
    .sort((first, second) => second.score - first.score)
    .slice(0, limit)
    .map(({ text, count }) => ({ text, isLearned: count > 0 }));
}
