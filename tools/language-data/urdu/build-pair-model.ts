import { packIntegers } from '@/keyboard/engine/packed-integers';
import { LOG_STEP, packProbabilities } from '@/keyboard/engine/packed-probabilities';
import { PairModel, WORD_END, type PairModelData } from '@/keyboard/engine/urdu/pair-model';
import { selectTopKeys, sumValues, type Counts } from '../counts';
import type { Alignment } from './align-spellings';
import { BOUNDARY, KneserNeyModel } from './kneser-ney';

/** The discounts are high because the several spellings of one word are not independent observations. */
const PAIR_MODEL_OPTIONS = { order: 5, discounts: [0.96, 1.85, 2.6, 3.2, 3.7], ngramLimit: 110_000 };

/** Estimates an n-gram model over character pairs and packs it as an automaton with backoff links. */
export function buildPairModel(alignments: readonly Alignment[]): PairModelData {
  // `WORD_END` sorts first, so its id is 0, the code of `BOUNDARY`.
  const pairs = [...new Set([WORD_END, ...alignments.flat()])].sort();
  const symbolByPair = new Map(pairs.map((pair, pairId) => [pair, String.fromCharCode(pairId)]));
  const sequences = alignments.map((alignment) => alignment.map((pair) => symbolByPair.get(pair)).join(''));
  const model = new KneserNeyModel(sequences, PAIR_MODEL_OPTIONS);

  const ngramsByContext = groupByContext(selectNgrams(model));
  const contexts = [...ngramsByContext.keys()].sort();
  const stateByContext = new Map(contexts.map((context, state) => [context, state]));
  const findState = (symbols: string): number => stateByContext.get(symbols) ?? findState(symbols.slice(1));
  const groups = contexts.map((context) => ngramsByContext.get(context)!);
  const arcs = groups.flatMap((ngrams) => sortArcs(ngrams, model, pairs));

  const offsets = [0];
  for (const ngrams of groups) offsets.push(offsets.at(-1)! + ngrams.length);
  const data: PairModelData = {
    pairs,
    startState: findState(BOUNDARY),
    backoffStates: packIntegers(contexts.map((context) => findState(context.slice(1)))),
    backoffWeights: packProbabilities(groups.map((ngrams) => getBackoffWeight(ngrams, model))),
    endProbabilities: '',
    offsets: packIntegers(offsets),
    romanLetters: arcs.map(({ pairId }) => pairs[pairId][0]).join(''),
    pairIds: packIntegers(arcs.map(({ pairId }) => pairId)),
    probabilities: packProbabilities(arcs.map(({ probability }) => probability)),
    nextStates: packIntegers(arcs.map(({ ngram }) => findState(ngram))),
  };
  const pairModel = new PairModel(data);
  const endProbabilities = contexts.map((_, state) => {
    const [transition] = pairModel.findTransitions(state, WORD_END, Infinity);
    return Math.exp(-LOG_STEP * transition.cost);
  });
  return { ...data, endProbabilities: packProbabilities(endProbabilities) };
}

/** Keeps the n-grams that add the most likelihood to their lower order, and those that lead to them. */
function selectNgrams(model: KneserNeyModel): Set<string> {
  const gains: Counts = new Map();
  for (const [ngram, count] of model.ngramCounts) {
    const backedOff = model.getBackoffWeight(ngram.slice(0, -1)) * model.getProbability(ngram.slice(1));
    gains.set(
      ngram,
      ngram.length === 1 ? Number.MAX_VALUE : count * Math.log(model.getProbability(ngram) / backedOff),
    );
  }
  const ngrams = new Set<string>();
  for (const ngram of selectTopKeys(gains, PAIR_MODEL_OPTIONS.ngramLimit)) {
    for (let length = 1; length <= ngram.length; length++) ngrams.add(ngram.slice(0, length));
  }
  return ngrams;
}

function groupByContext(ngrams: Iterable<string>): Map<string, string[]> {
  const groups = new Map<string, string[]>();
  for (const ngram of ngrams) {
    const context = ngram.slice(0, -1);
    if (!groups.has(context)) groups.set(context, []);
    groups.get(context)!.push(ngram);
  }
  return groups;
}

type Arc = { ngram: string; pairId: number; probability: number };

/** Orders one state's arcs by Roman letter, then likeliest first. */
function sortArcs(ngrams: readonly string[], model: KneserNeyModel, pairs: readonly string[]): Arc[] {
  const getLetterCode = ({ pairId }: Arc): number => pairs[pairId].charCodeAt(0);
  return ngrams
    .map((ngram) => ({
      ngram,
      pairId: ngram.charCodeAt(ngram.length - 1),
      probability: model.getProbability(ngram),
    }))
    .sort(
      (first, second) =>
        getLetterCode(first) - getLetterCode(second) || second.probability - first.probability,
    );
}

/** Returns the factor that spreads what `ngrams` leave of their context's mass over all other symbols. */
function getBackoffWeight(ngrams: readonly string[], model: KneserNeyModel): number {
  if (ngrams[0].length === 1) return 0;
  const mass = sumValues(ngrams.map((ngram) => model.getProbability(ngram)));
  const lowerMass = sumValues(ngrams.map((ngram) => model.getProbability(ngram.slice(1))));
  return (1 - mass) / (1 - lowerMass);
}
