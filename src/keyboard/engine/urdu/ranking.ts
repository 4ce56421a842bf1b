import { UNKNOWN_WORD_ID, type LanguageModel } from '../language-model';
import type { Candidate, LearnedWord } from '../types';
import { scoreMatches } from './context-scoring';
import { coversWholeToken, type Match } from './token-reader';
import { BASE_SCORE_SCALES, LEARNING } from './weights';

export type RankingInput = {
  matches: readonly Match[];
  previousWords: readonly string[];
  /** The user's picks for this token, most recently used first. */
  learnedWords: readonly LearnedWord[];
  /** The user's picks for longer tokens that start with this one. */
  learnedCompletions: readonly LearnedWord[];
  limit: number;
};

type BaseScoreScale = { pointsPerLogUnit: number; minBaseScore: number };
type Entry = { text: string; kind: Match['kind']; baseScore: number; useCount: number; isLearned: boolean };

/** Returns a token's best `limit` matches, ordered by context and by the user's picks. */
export function rankCandidates(languageModel: LanguageModel, input: RankingInput): Candidate[] {
  const bundledEntries = createBundledEntries(languageModel, input);
  const learnedEntries = createLearnedEntries(bundledEntries, input);
  const learnedTexts = learnedEntries.map(({ text }) => text);
  const otherEntries = bundledEntries.filter(({ text }) => !learnedTexts.includes(text));
  const entries = [...learnedEntries, ...otherEntries].sort(
    (first, second) => getScore(second) - getScore(first),
  );
  return deferCompletions(entries)
    .slice(0, input.limit)
    .map(({ text, isLearned }) => ({ text, isLearned }));
}

function getScore({ baseScore, useCount }: Entry): number {
  return baseScore + LEARNING.pointsPerUse * useCount;
}

/** The best match for the whole token counts as known, even if it is a guess. */
function createBundledEntries(
  languageModel: LanguageModel,
  { matches, previousWords }: RankingInput,
): Entry[] {
  const scoredMatches = scoreMatches(languageModel, matches, previousWords);
  const best = scoredMatches.find(({ match }) => coversWholeToken(match));
  if (!best) return [];

  const { pointsPerLogUnit, minBaseScore } = selectScale(languageModel, best.match.wordIds[0], previousWords);
  return scoredMatches.map(({ match, logScore }) => ({
    text: match.text,
    kind: match === best.match ? 'known' : match.kind,
    baseScore: Math.max(minBaseScore, pointsPerLogUnit * (logScore - best.logScore)),
    useCount: 0,
    isLearned: false,
  }));
}

/** The better the sentence supports the best word, the more picks it takes to displace it. */
function selectScale(
  languageModel: LanguageModel,
  bestWordId: number,
  previousWords: readonly string[],
): BaseScoreScale {
  if (previousWords.length === 0 || bestWordId === UNKNOWN_WORD_ID) return BASE_SCORE_SCALES.unsupported;
  if (languageModel.getLogProbability(bestWordId) >= LEARNING.minCommonWordLogProbability)
    return BASE_SCORE_SCALES.commonWord;
  const hasBigram = languageModel.hasBigram(bestWordId, languageModel.findContext(previousWords));
  return hasBigram ? BASE_SCORE_SCALES.bigram : BASE_SCORE_SCALES.unsupported;
}

function createLearnedEntries(
  bundledEntries: readonly Entry[],
  { learnedWords, learnedCompletions }: RankingInput,
): Entry[] {
  const findBundledEntry = (urdu: string): Entry | undefined =>
    bundledEntries.find(({ text }) => text === urdu);
  const createEntry = ({ urdu, useCount }: LearnedWord, kind: Entry['kind']): Entry => {
    const baseScore = findBundledEntry(urdu)?.baseScore ?? BASE_SCORE_SCALES.unsupported.minBaseScore;
    return { text: urdu, kind, baseScore, useCount, isLearned: true };
  };
  // A pick for a longer token says nothing about the known readings of this one.
  const completions = learnedCompletions.filter(
    ({ urdu }) =>
      findBundledEntry(urdu)?.kind !== 'known' && !learnedWords.some((word) => word.urdu === urdu),
  );
  return [
    ...learnedWords.map((word) => createEntry(word, 'known')),
    ...completions.map((word) => createEntry(word, 'completion')),
  ];
}

/** Moves completions behind the known readings of the whole token. They still compete with mere guesses. */
function deferCompletions(entries: readonly Entry[]): Entry[] {
  const headLength = entries.map(({ kind }) => kind).lastIndexOf('known') + 1;
  const head = entries.slice(0, headLength);
  return [
    ...head.filter(coversWholeToken),
    ...head.filter((entry) => !coversWholeToken(entry)),
    ...entries.slice(headLength),
  ];
}
