import { readInteger, type PackedIntegers } from '../packed-integers';
import { readLogProbability, type PackedProbabilities } from '../packed-probabilities';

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
  /** For each state, the index of its first arc, and then the arc count. */
  offsets: PackedIntegers;
  /** A state's arcs are ordered by Roman letter, then likeliest first. */
  romanLetters: string;
  pairIds: PackedIntegers;
  probabilities: PackedProbabilities;
  nextStates: PackedIntegers;
};

export type Transition = { urduLetters: string; logProbability: number; nextState: number };

export class PairModel {
  readonly startState: number;
  private readonly data: PairModelData;
  private readonly urduLettersByPairId: string[];

  constructor(data: PairModelData) {
    this.data = data;
    this.startState = data.startState;
    this.urduLettersByPairId = data.pairs.map((pair) => pair.slice(1));
  }

  /** Returns what `letter` can stand for in `state`, down to `minLogProbability`. */
  findTransitions(state: number, letter: string, minLogProbability: number): Transition[] {
    const { offsets, romanLetters, pairIds, probabilities, nextStates, backoffStates, backoffWeights } =
      this.data;
    const transitions: Transition[] = [];
    const foundPairIds: number[] = [];
    let backoffLogWeight = 0;
    while (backoffLogWeight >= minLogProbability) {
      const endArc = readInteger(offsets, state + 1);
      const startArc = romanLetters.indexOf(letter, readInteger(offsets, state));
      for (let arc = startArc; arc < endArc && romanLetters[arc] === letter; arc++) {
        const logProbability = backoffLogWeight + readLogProbability(probabilities, arc);
        if (logProbability < minLogProbability) break;
        const pairId = readInteger(pairIds, arc);
        if (foundPairIds.includes(pairId)) continue;
        foundPairIds.push(pairId);
        const urduLetters = this.urduLettersByPairId[pairId];
        transitions.push({ urduLetters, logProbability, nextState: readInteger(nextStates, arc) });
      }
      if (state === EMPTY_CONTEXT_STATE) break;
      backoffLogWeight += readLogProbability(backoffWeights, state);
      state = readInteger(backoffStates, state);
    }
    return transitions;
  }

  getEndLogProbability(state: number): number {
    return this.findTransitions(state, WORD_END, -Infinity)[0].logProbability;
  }
}
