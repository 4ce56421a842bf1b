import type { Candidate } from '../../../engine/types';
import type { Suggestions } from './types';

export const VISIBLE_CANDIDATE_COUNT = 3;
export const EXPANDED_CANDIDATE_COUNT = 12;

export function createCandidate(text: string): Candidate {
  return { text, isLearned: false };
}

export function removeDuplicateCandidates(candidates: readonly Candidate[]): Candidate[] {
  return candidates.filter(
    ({ text }, index) => index === candidates.findIndex((other) => other.text === text),
  );
}

/** Returns `candidates` led by `texts`, adding those that are missing. */
export function promoteCandidates(texts: readonly string[], candidates: readonly Candidate[]): Candidate[] {
  const promoted = texts.map(
    (text) => candidates.find((other) => other.text === text) ?? createCandidate(text),
  );
  return removeDuplicateCandidates([...promoted, ...candidates]);
}

/** For letters typed onto the end of existing text, which a candidate may extend but not rewrite. */
export function restrictToPrefix(candidates: readonly Candidate[], existingPrefix: string): Suggestions {
  return {
    candidates: candidates.filter(
      ({ text }) => text.length > existingPrefix.length && text.startsWith(existingPrefix),
    ),
    existingPrefixLength: existingPrefix.length,
  };
}
