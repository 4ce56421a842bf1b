import { UNKNOWN_WORD_ID } from '../language-model';
import { memoizeRecent } from '../memoize';
import { LOG_STEP } from '../packed-probabilities';
import { ROW_END_CHAR_CODE, type SortedStringTable } from '../sorted-string-table';
import type { PairModel, Transition } from './pair-model';
import { SOUNDED_CONSONANTS } from './spelling-tables';
import { BEAM } from './weights';

const BEAM_CACHE_SIZE = 256;
const MAX_COST_GAP = Math.round(BEAM.maxGap / LOG_STEP);
const UNKNOWN_PREFIX_COST = Math.round(BEAM.unknownPrefixPenalty / LOG_STEP);

/** An Urdu spelling of a whole token. `logProbability` is log P(roman, urdu) under the pair model. */
export type DecodedWord = { text: string; wordId: number; logProbability: number };

type Hypothesis = {
  text: string;
  state: number;
  /** The sum of the transitions' costs. */
  cost: number;
  /** What the beam is ordered by: `cost`, plus a penalty if no word starts with `text`. */
  beamCost: number;
  /** The ids of the words that start with `text`. */
  startWordId: number;
  endWordId: number;
};

/** Beam search over the pair model, guided by the word list. */
export class Decoder {
  private readonly pairModel: PairModel;
  private readonly words: SortedStringTable;
  /** Each pair's Urdu letters, as `words` stores them. */
  private readonly encodedLettersByPairId: readonly string[];
  /** Returns the beam after a prefix. It is cached, so that a key costs one step. */
  private readonly getBeam = memoizeRecent(BEAM_CACHE_SIZE, (prefix): Hypothesis[] =>
    prefix === '' ? this.createStartBeam() : this.extendBeam(this.getBeam(prefix.slice(0, -1)), prefix),
  );

  constructor(pairModel: PairModel, words: SortedStringTable) {
    this.pairModel = pairModel;
    this.words = words;
    this.encodedLettersByPairId = pairModel.urduLettersByPairId.map((letters) => words.encodeText(letters));
  }

  /** `token` holds only the letters a–z. */
  decodeToken(token: string): DecodedWord[] {
    return this.finishBeam(this.getBeam(token));
  }

  private createStartBeam(): Hypothesis[] {
    const state = this.pairModel.startState;
    return [{ text: '', state, cost: 0, beamCost: 0, startWordId: 0, endWordId: this.words.rowCount }];
  }

  /** `beam` holds the hypotheses for `prefix` without its last letter. */
  private extendBeam(beam: readonly Hypothesis[], prefix: string): Hypothesis[] {
    const letter = prefix.slice(-1);
    // Backoff would let any letter be silent, and a long token would then match a shorter word.
    const isSounded = SOUNDED_CONSONANTS.has(letter) && letter !== prefix.at(-2);
    const width = getBeamWidth(beam);
    const extensions: Hypothesis[] = [];
    let maxBeamCost = Infinity;
    for (const hypothesis of beam) {
      const { state, beamCost } = hypothesis;
      if (beamCost > maxBeamCost) break;
      for (const transition of this.pairModel.findTransitions(state, letter, maxBeamCost - beamCost)) {
        if (beamCost + transition.cost > maxBeamCost) continue;
        if (isSounded && this.encodedLettersByPairId[transition.pairId] === '') continue;
        const extension = this.extendHypothesis(hypothesis, transition, maxBeamCost);
        if (!extension) continue;
        insertByBeamCost(extensions, extension, width);
        const maxEntryCost = extensions.length === width ? extensions[width - 1].beamCost - 1 : maxBeamCost;
        maxBeamCost = Math.min(maxEntryCost, extensions[0].beamCost + MAX_COST_GAP);
      }
    }
    const survivors = extensions.filter(({ beamCost }) => beamCost <= extensions[0].beamCost + MAX_COST_GAP);
    return survivors.slice(0, getBeamWidth(survivors));
  }

  /** Returns null if the result would exceed `maxBeamCost`. */
  private extendHypothesis(
    hypothesis: Hypothesis,
    transition: Transition,
    maxBeamCost: number,
  ): Hypothesis | null {
    const encodedLetters = this.encodedLettersByPairId[transition.pairId];
    let { startWordId, endWordId } = hypothesis;
    for (let index = 0; index < encodedLetters.length && startWordId < endWordId; index++) {
      const column = hypothesis.text.length + index;
      const charCode = encodedLetters.charCodeAt(index);
      startWordId = this.words.findLowerBound(startWordId, endWordId, column, charCode);
      endWordId = this.words.findLowerBound(startWordId, endWordId, column, charCode + 1);
    }
    const cost = hypothesis.cost + transition.cost;
    const beamCost = startWordId < endWordId ? cost : cost + UNKNOWN_PREFIX_COST;
    if (beamCost > maxBeamCost) return null;
    const text = hypothesis.text + this.pairModel.urduLettersByPairId[transition.pairId];
    return { text, state: this.pairModel.getNextState(transition), cost, beamCost, startWordId, endWordId };
  }

  /** Ends each hypothesis, and sums the alignments that spell the same text. */
  private finishBeam(beam: readonly Hypothesis[]): DecodedWord[] {
    const wordByText = new Map<string, DecodedWord>();
    for (const { text, state, cost, startWordId, endWordId } of beam) {
      if (text === '') continue;
      const logProbability = -LOG_STEP * (cost + this.pairModel.getEndCost(state));
      const word = wordByText.get(text);
      if (word) {
        word.logProbability += Math.log1p(Math.exp(logProbability - word.logProbability));
        continue;
      }
      const isWord =
        startWordId < endWordId && this.words.getCharCode(startWordId, text.length) === ROW_END_CHAR_CODE;
      wordByText.set(text, { text, wordId: isWord ? startWordId : UNKNOWN_WORD_ID, logProbability });
    }
    return [...wordByText.values()];
  }
}

function getBeamWidth(beam: readonly Hypothesis[]): number {
  const startsWord = beam.some(({ startWordId, endWordId }) => startWordId < endWordId);
  return startsWord ? BEAM.width : BEAM.unknownPrefixWidth;
}

/** Keeps `hypotheses` sorted, lowest `beamCost` first. At `maxLength`, the last one is dropped. */
function insertByBeamCost(hypotheses: Hypothesis[], hypothesis: Hypothesis, maxLength: number): void {
  let index = Math.min(hypotheses.length, maxLength - 1);
  for (; index > 0 && hypotheses[index - 1].beamCost > hypothesis.beamCost; index--) {
    hypotheses[index] = hypotheses[index - 1];
  }
  hypotheses[index] = hypothesis;
}
