import type { LanguageModel, WordContext } from '../language-model';
import type { Candidate, LearnedWord } from '../types';
import type { Match } from './token-reader';
import { RANKING } from './weights';

export type RankingInput = {
  matches: readonly Match[];
  previousWords: readonly string[];
  /** The user's picks for this token, most recently used first. */
  learnedWords: readonly LearnedWord[];
  /** The user's picks for longer tokens that start with this one. */
  learnedCompletions: readonly LearnedWord[];
};

type ScoredMatch = { match: Match; logScore: number };
type RankedText = { text: string; kind: Match['kind']; isLearned: boolean; score: number };

/** Orders a token's matches by context and by the user's picks. */
export function rankCandidates(languageModel: LanguageModel, input: RankingInput): Candidate[] {
  const context = languageModel.findContext(input.previousWords);
  const scoredMatches = scoreMatches(languageModel, input.matches, context);
  const best = scoredMatches.find(({ match }) => match.kind !== 'completion') ?? scoredMatches[0];
  const hasBigram = input.previousWords.length > 0 && languageModel.hasBigram(best.match.wordIds[0], context);
  const minBaseScore = hasBigram ? -Infinity : RANKING.minBaseScore;

  const bundledTexts = scoredMatches.map(({ match: { text, kind }, logScore }) => {
    const baseScore = Math.max(minBaseScore, RANKING.pointsPerLogUnit * (logScore - best.logScore));
    return { text, kind, isLearned: false, score: baseScore };
  });
  const rankedTexts = addLearnedWords(bundledTexts, input).sort(
    (first, second) => second.score - first.score,
  );
  return deferCompletions(rankedTexts).map(({ text, isLearned }) => ({ text, isLearned }));
}

/** Returns `matches` with their scores in `context`, best first. */
export function scoreMatches(
  languageModel: LanguageModel,
  matches: readonly Match[],
  context: WordContext,
): ScoredMatch[] {
  return matches
    .map((match) => {
      const contextGain = languageModel.getContextGain(match.wordIds[0], context);
      return { match, logScore: Math.log(match.probability) + RANKING.contextWeight * contextGain };
    })
    .sort((first, second) => second.logScore - first.logScore);
}

function addLearnedWords(
  bundledTexts: RankedText[],
  { learnedWords, learnedCompletions }: RankingInput,
): RankedText[] {
  const learnedTexts: RankedText[] = [];
  for (const word of [...learnedWords, ...learnedCompletions]) {
    if (learnedTexts.some(({ text }) => text === word.urdu)) continue;
    const bundled = bundledTexts.find(({ text }) => text === word.urdu);
    const kind = learnedWords.includes(word) ? 'known' : 'completion';
    // A pick for a longer token says nothing about the readings of this one.
    if (
      kind === 'completion' &&
      bundled &&
      bundled.kind !== 'completion' &&
      (bundled.kind === 'known' || bundled.score >= 0)
    )
      continue;
    const baseScore = bundled?.score ?? -RANKING.pointsPerLogUnit * RANKING.unrelatedLearnedWordGap;
    learnedTexts.push({
      text: word.urdu,
      kind,
      isLearned: true,
      score: baseScore + RANKING.pointsPerUse * word.useCount,
    });
  }
  const otherTexts = bundledTexts.filter(
    (bundled) => !learnedTexts.some(({ text }) => text === bundled.text),
  );
  return [...learnedTexts, ...otherTexts];
}

/** Moves completions behind the best match for the whole token and behind its known readings. */
function deferCompletions(rankedTexts: RankedText[]): RankedText[] {
  const kinds = rankedTexts.map(({ kind }) => kind);
  const headLength =
    1 +
    Math.max(
      kinds.findIndex((kind) => kind !== 'completion'),
      kinds.lastIndexOf('known'),
    );
  const head = rankedTexts.slice(0, headLength);
  return [
    ...head.filter(({ kind }) => kind !== 'completion'),
    ...head.filter(({ kind }) => kind === 'completion'),
    ...rankedTexts.slice(headLength),
  ];
}
