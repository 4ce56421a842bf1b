import { addCount, sumValues, type Counts } from '../counts';
import type { SpellingSources } from './spellings';

/** Added to both counts, so that a rare word's factor stays near 1. */
const SMOOTHING_COUNT = 5;
/** At 1 the model would take the comments' word frequencies outright. */
const ADAPTATION_EXPONENT = 0.5;

/** Returns a function that tells how much more a word is used in Roman Urdu comments than in the corpora. */
export function createChatAdaptation(
  { labelled, tokenCounts }: SpellingSources,
  wordFrequencies: Counts,
): (word: string) => number {
  const commentCounts: Counts = new Map();
  for (const { roman, urdu, count } of labelled) {
    for (const word of urdu.split(' ')) addCount(commentCounts, word, count * (tokenCounts.get(roman) ?? 0));
  }
  const scale = sumValues(commentCounts.values()) / sumValues(wordFrequencies.values());
  return (word) => {
    const observedCount = commentCounts.get(word) ?? 0;
    const expectedCount = scale * wordFrequencies.get(word)!;
    return ((observedCount + SMOOTHING_COUNT) / (expectedCount + SMOOTHING_COUNT)) ** ADAPTATION_EXPONENT;
  };
}
