import { encodeDigit, RADIX, readDigit } from './packed-integers';

/** Nats per digit. The smallest probability that one digit holds is about 1e-10. */
export const LOG_STEP = 0.25;

/** One digit per probability. The digit is its cost: the negative logarithm in units of `LOG_STEP`. */
export type PackedProbabilities = string;

export function packProbabilities(probabilities: readonly number[]): PackedProbabilities {
  return probabilities
    .map((probability) => Math.round(-Math.log(probability) / LOG_STEP))
    .map((digit) => encodeDigit(Math.max(0, Math.min(RADIX - 1, digit))))
    .join('');
}

export function readLogProbability(probabilities: PackedProbabilities, index: number): number {
  return -LOG_STEP * readDigit(probabilities, index);
}

/** Returns the indexes of the `limit` highest probabilities from `start` to `end` (exclusive), highest first. */
export function findLikeliestIndexes(
  probabilities: PackedProbabilities,
  start: number,
  end: number,
  limit: number,
): number[] {
  // Without a JIT, one native search per digit is far faster than a loop over thousands of entries.
  const range = probabilities.slice(start, end);
  const resultCount = Math.min(limit, range.length);
  const indexes: number[] = [];
  for (let digit = 0; indexes.length < resultCount; digit++) {
    const character = encodeDigit(digit);
    let index = range.indexOf(character);
    while (index >= 0 && indexes.length < resultCount) {
      indexes.push(start + index);
      index = range.indexOf(character, index + 1);
    }
  }
  return indexes;
}
