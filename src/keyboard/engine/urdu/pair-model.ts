import { readDigit, readInteger, type PackedIntegers } from '../packed-integers';
import type { PackedProbabilities } from '../packed-probabilities';

/** Takes the place of a Roman letter in the pair that ends a word. */
export const WORD_END = '$';
const EMPTY_CONTEXT_STATE = 0;

/** An n-gram model over character pairs, as an automaton whose states are the n-grams' contexts. */
export type PairModelData = {
  /** Sorted. Each is a Roman letter followed by the 0–2 Urdu letters that it stands for, or `WORD_END`. */
  pairs: string[];
  startState: number;
  /** For each state, the state for its context without the oldest pair, and the weight of going there. */
  backoffStates: PackedIntegers;
  backoffWeights: PackedProbabilities;
  /** For each state, the probability of `WORD_END`, backoff included. */
  endProbabilities: PackedProbabilities;
  /** For each state, the index of its first arc, and then the arc count. */
  offsets: PackedIntegers;
  /** A state's arcs are ordered by Roman letter, then likeliest first. */
  romanLetters: string;
  pairIds: PackedIntegers;
  probabilities: PackedProbabilities;
  nextStates: PackedIntegers;
};

/** `cost` is an integer: −log P(pair | state) in units of `LOG_STEP`. */
export type Transition = { arc: number; pairId: number; cost: number };

export class PairModel {
  readonly startState: number;
  readonly urduLettersByPairId: readonly string[];
  private readonly data: PairModelData;

  constructor(data: PairModelData) {
    this.data = data;
    this.startState = data.startState;
    this.urduLettersByPairId = data.pairs.map((pair) => pair.slice(1));
  }

  /** Returns what `letter` can stand for in `state`, at a cost of up to `maxCost`. */
  findTransitions(state: number, letter: string, maxCost: number): Transition[] {
    const { offsets, romanLetters, pairIds, probabilities, backoffStates, backoffWeights } = this.data;
    const transitions: Transition[] = [];
    const foundPairIds: number[] = [];
    let backoffCost = 0;
    while (true) {
      const endArc = readInteger(offsets, state + 1);
      const startArc = romanLetters.indexOf(letter, readInteger(offsets, state));
      for (let arc = startArc; arc < endArc && romanLetters[arc] === letter; arc++) {
        const cost = backoffCost + readDigit(probabilities, arc);
        if (cost > maxCost) break;
        const pairId = readInteger(pairIds, arc);
        if (foundPairIds.includes(pairId)) continue;
        foundPairIds.push(pairId);
        transitions.push({ arc, pairId, cost });
      }
      backoffCost += readDigit(backoffWeights, state);
      if (state === EMPTY_CONTEXT_STATE || backoffCost > maxCost) return transitions;
      state = readInteger(backoffStates, state);
    }
  }

  getNextState({ arc }: Transition): number {
    return readInteger(this.data.nextStates, arc);
  }

  getEndCost(state: number): number {
    return readDigit(this.data.endProbabilities, state);
  }
}
