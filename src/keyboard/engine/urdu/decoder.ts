import { UNKNOWN_WORD_ID } from '../language-model';
import { memoizeRecent } from '../memoize';
import { ROW_END_CHAR_CODE, type SortedStringTable } from '../sorted-string-table';
import type { PairModel, Transition } from './pair-model';
import { BEAM } from './weights';

const BEAM_CACHE_SIZE = 384;

/** An Urdu spelling of a whole token. `logProbability` is log P(roman, urdu) under the pair model. */
export type DecodedWord = { text: string; wordId: number; logProbability: number };

type Hypothesis = {
  text: string;
  state: number;
  logProbability: number;
  /** What the beam is ordered by: `logProbability`, less a penalty if no word starts with `text`. */
  priority: number;
  /** The ids of the words that start with `text`. */
  startWordId: number;
  endWordId: number;
};

/** Beam search over the pair model, guided by the word list. */
export class Decoder {
  private readonly pairModel: PairModel;
  private readonly words: SortedStringTable;
  /** Returns the beam after a prefix. It is cached, so that a key costs one step. */
  private readonly getBeam = memoizeRecent(BEAM_CACHE_SIZE, (prefix): Hypothesis[] =>
    prefix === ''
      ? this.createStartBeam()
      : this.extendBeam(this.getBeam(prefix.slice(0, -1)), prefix.slice(-1)),
  );

  constructor(pairModel: PairModel, words: SortedStringTable) {
    this.pairModel = pairModel;
    this.words = words;
  }

  /** `token` holds only the letters a–z. */
  decodeToken(token: string): DecodedWord[] {
    return this.finishBeam(this.getBeam(token));
  }

  private createStartBeam(): Hypothesis[] {
    const state = this.pairModel.startState;
    return [
      { text: '', state, logProbability: 0, priority: 0, startWordId: 0, endWordId: this.words.rowCount },
    ];
  }

  private extendBeam(beam: readonly Hypothesis[], letter: string): Hypothesis[] {
    const extensions: Hypothesis[] = [];
    let minPriority = -Infinity;
    for (const hypothesis of beam) {
      const minLogProbability = minPriority - hypothesis.priority;
      for (const transition of this.pairModel.findTransitions(hypothesis.state, letter, minLogProbability)) {
        if (hypothesis.priority + transition.logProbability < minPriority) continue;
        const extension = this.extendHypothesis(hypothesis, transition);
        if (extension.priority < minPriority) continue;
        insertByPriority(extensions, extension);
        const lastPriority = extensions[BEAM.width - 1]?.priority ?? -Infinity;
        minPriority = Math.max(lastPriority, extensions[0].priority - BEAM.maxGap);
      }
    }
    const survivors = extensions.filter(({ priority }) => priority >= minPriority);
    const startsWord = survivors.some(({ startWordId, endWordId }) => startWordId < endWordId);
    return survivors.slice(0, startsWord ? BEAM.width : BEAM.unknownPrefixWidth);
  }

  private extendHypothesis(hypothesis: Hypothesis, transition: Transition): Hypothesis {
    const { urduLetters, nextState: state } = transition;
    let { startWordId, endWordId } = hypothesis;
    for (let index = 0; index < urduLetters.length && startWordId < endWordId; index++) {
      const column = hypothesis.text.length + index;
      const charCode = urduLetters.charCodeAt(index);
      startWordId = this.words.findLowerBound(startWordId, endWordId, column, charCode);
      endWordId = this.words.findLowerBound(startWordId, endWordId, column, charCode + 1);
    }
    const logProbability = hypothesis.logProbability + transition.logProbability;
    const priority = startWordId < endWordId ? logProbability : logProbability - BEAM.unknownPrefixPenalty;
    return { text: hypothesis.text + urduLetters, state, logProbability, priority, startWordId, endWordId };
  }

  /** Ends each hypothesis, and sums the alignments that spell the same text. */
  private finishBeam(beam: readonly Hypothesis[]): DecodedWord[] {
    const wordByText = new Map<string, DecodedWord>();
    for (const hypothesis of beam) {
      const { text, state, startWordId, endWordId } = hypothesis;
      if (text === '') continue;
      const logProbability = hypothesis.logProbability + this.pairModel.getEndLogProbability(state);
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

/** Keeps `hypotheses` sorted, highest priority first. */
function insertByPriority(hypotheses: Hypothesis[], hypothesis: Hypothesis): void {
  let index = hypotheses.length;
  for (; index > 0 && hypotheses[index - 1].priority < hypothesis.priority; index--) {
    hypotheses[index] = hypotheses[index - 1];
  }
  hypotheses[index] = hypothesis;
}
