import { packIntegers, type PackedIntegers } from '@/keyboard/engine/packed-integers';
import { LOG_STEP } from '@/keyboard/engine/packed-probabilities';
import type { SortedStringTable } from '@/keyboard/engine/sorted-string-table';
import { LETTER_COST_STEP } from '@/keyboard/engine/urdu/data';
import { PairModel, WORD_END, type PairModelData, type Transition } from '@/keyboard/engine/urdu/pair-model';
import { addCount, sumValues } from '../counts';

/** A state is dropped if it holds less than this share of its frontier's probability. */
const MIN_STATE_SHARE = 0.003;
/** The longest run of Roman letters that stand for no Urdu letter, as `ha` in `shah`. */
const MAX_SILENT_RUN = 2;
const MAX_SILENT_COST = 5 / LOG_STEP;

/** The total probability of reaching each state of the pair model with some Urdu prefix. */
type Frontier = Map<number, number>;

/**
 * Returns −log P(urdu) under the pair model for each word, summed over its Roman spellings. The engine
 * divides P(roman, urdu) by it to get P(roman | urdu), to which it can apply real word frequencies.
 */
export function buildLetterCosts(pairModelData: PairModelData, words: SortedStringTable): PackedIntegers {
  const summer = new SpellingSummer(pairModelData);
  return packIntegers(
    Array.from({ length: words.rowCount }, (_, wordId) => {
      const probability = summer.sumSpellings(words.getRow(wordId));
      return probability > 0 ? Math.round(-Math.log(probability) / LETTER_COST_STEP) : 0;
    }),
  );
}

/** The forward algorithm, which reuses the prefix that a word shares with the one before. */
class SpellingSummer {
  private readonly pairs: readonly string[];
  private readonly pairModel: PairModel;
  private readonly transitionCache = new Map<
    string,
    { romanLetters: string[]; byState: Map<number, Transition[]> }
  >();
  private readonly frontiers: Frontier[];
  private lastWord = '';

  constructor(data: PairModelData) {
    this.pairs = data.pairs;
    this.pairModel = new PairModel(data);
    this.frontiers = [this.addSilentLetters(new Map([[data.startState, 1]]))];
  }

  sumSpellings(word: string): number {
    for (let length = 1; length <= word.length; length++) {
      if (this.lastWord.startsWith(word.slice(0, length))) continue;
      const frontier: Frontier = new Map();
      for (let start = Math.max(0, length - 2); start < length; start++) {
        this.advanceFrontier(this.frontiers[start], word.slice(start, length), frontier);
      }
      this.frontiers[length] = this.addSilentLetters(frontier);
    }
    this.lastWord = word;
    return sumValues(
      [...this.frontiers[word.length]].map(
        ([state, probability]) => probability * Math.exp(-LOG_STEP * this.pairModel.getEndCost(state)),
      ),
    );
  }

  private addSilentLetters(frontier: Frontier): Frontier {
    const minProbability = MIN_STATE_SHARE * sumValues(frontier.values());
    let latest = frontier;
    for (let runLength = 1; runLength <= MAX_SILENT_RUN; runLength++) {
      const next: Frontier = new Map();
      this.advanceFrontier(pruneFrontier(latest, minProbability), '', next);
      for (const [state, probability] of next) addCount(frontier, state, probability);
      latest = next;
    }
    return pruneFrontier(frontier, minProbability);
  }

  private advanceFrontier(source: Frontier, urduLetters: string, target: Frontier): void {
    for (const [state, probability] of source) {
      for (const transition of this.findTransitions(state, urduLetters)) {
        const nextState = this.pairModel.getNextState(transition);
        addCount(target, nextState, probability * Math.exp(-LOG_STEP * transition.cost));
      }
    }
  }

  private findTransitions(state: number, urduLetters: string): Transition[] {
    if (!this.transitionCache.has(urduLetters)) {
      const romanLetters = this.pairs
        .filter((pair) => pair !== WORD_END && pair.slice(1) === urduLetters)
        .map(([letter]) => letter);
      this.transitionCache.set(urduLetters, { romanLetters, byState: new Map() });
    }
    const { romanLetters, byState } = this.transitionCache.get(urduLetters)!;
    if (!byState.has(state)) {
      const maxCost = urduLetters === '' ? MAX_SILENT_COST : Infinity;
      const transitions = romanLetters.flatMap((letter) =>
        this.pairModel.findTransitions(state, letter, maxCost),
      );
      byState.set(
        state,
        transitions.filter(({ pairId }) => this.pairModel.urduLettersByPairId[pairId] === urduLetters),
      );
    }
    return byState.get(state)!;
  }
}

function pruneFrontier(frontier: Frontier, minProbability: number): Frontier {
  return new Map([...frontier].filter(([, probability]) => probability >= minProbability));
}
