import type { LanguageModel } from '../language-model';
import type { Match } from './token-reader';
import { CONTEXT } from './weights';

/** How many readings of each of two neighbouring tokens are tried in combination. */
const REVISION_READING_COUNT = 3;

export type ScoredMatch = { match: Match; logScore: number };

/** Returns `matches` with their scores after `previousWords`, best first. */
export function scoreMatches(
  languageModel: LanguageModel,
  matches: readonly Match[],
  previousWords: readonly string[],
): ScoredMatch[] {
  const context = languageModel.findContext(previousWords);
  const weight = previousWords.length > 0 ? CONTEXT.previousWordWeight : CONTEXT.sentenceStartWeight;
  return matches
    .map((match) => {
      const contextGain = languageModel.getContextGain(match.wordIds[0], context);
      return { match, logScore: Math.log(match.probability) + weight * contextGain };
    })
    .sort((first, second) => second.logScore - first.logScore);
}

export type RevisionInput = {
  /** The words before the one that may be revised. */
  previousWords: readonly string[];
  /** The word as it stands, and what else its token can mean. */
  text: string;
  matches: readonly Match[];
  nextMatches: readonly Match[];
};

/** Returns another reading of a word if it fits the next token clearly better, or else null. */
export function findRevision(languageModel: LanguageModel, input: RevisionInput): string | null {
  const { previousWords, text, matches } = input;
  const nextMatches = input.nextMatches.slice(0, REVISION_READING_COUNT);
  const readings = scoreMatches(languageModel, matches.slice(0, REVISION_READING_COUNT), previousWords)
    .map(({ match, logScore }) => {
      const [next] = scoreMatches(languageModel, nextMatches, [...previousWords, ...match.text.split(' ')]);
      return { text: match.text, logScore: logScore + next.logScore };
    })
    .sort((first, second) => second.logScore - first.logScore);
  const current = readings.find((reading) => reading.text === text);
  return current && readings[0].logScore - current.logScore > CONTEXT.minRevisionGain
    ? readings[0].text
    : null;
}
