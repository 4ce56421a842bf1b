import { sumValues } from '../counts';
import type { Spelling } from './spellings';

const MAX_URDU_LENGTH = 2;
const ITERATION_COUNT = 6;
/** Without this, EM favours pairs that hold two Urdu letters, next to pairs that hold none. */
const TWO_LETTER_WEIGHT = 0.1;
/** A spelling that needs a pair with a lower expected count is taken for a labelling error. */
const MIN_PAIR_COUNT = 4;

/** A spelling as one pair for each Roman letter: that letter, then the 0–2 Urdu letters it stands for. */
export type Alignment = string[];

type WordPair = Pick<Spelling, 'roman' | 'urdu'>;

/** Every possible alignment. A node is a position in both words; edges are in topological order. */
type Lattice = { nodeCount: number; sources: Uint16Array; targets: Uint16Array; pairIds: Uint16Array };

/** Learns pair probabilities by expectation maximization, and returns each spelling's likeliest alignment. */
export function alignSpellings(spellings: readonly WordPair[]): Alignment[] {
  const idByPair = new Map<string, number>();
  const lattices = spellings.map((spelling) => buildLattice(spelling, idByPair));
  const pairs = [...idByPair.keys()];

  let pairCounts = new Float64Array(pairs.length).fill(1);
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    const weights = getPairWeights(pairs, pairCounts);
    pairCounts = new Float64Array(pairs.length);
    for (const lattice of lattices) addExpectedCounts(lattice, weights, pairCounts);
  }

  const keptCounts = pairCounts.map((count) => (count < MIN_PAIR_COUNT ? 0 : count));
  const weights = getPairWeights(pairs, keptCounts);
  return lattices.flatMap((lattice) => {
    const pairIds = findBestPath(lattice, weights);
    return pairIds ? [pairIds.map((pairId) => pairs[pairId])] : [];
  });
}

function getPairWeights(pairs: readonly string[], pairCounts: Float64Array): Float64Array {
  const totalCount = sumValues(pairCounts);
  return pairCounts.map(
    (count, pairId) =>
      (count / totalCount) * (pairs[pairId].length > MAX_URDU_LENGTH ? TWO_LETTER_WEIGHT : 1),
  );
}

function buildLattice({ roman, urdu }: WordPair, idByPair: Map<string, number>): Lattice {
  const rowLength = urdu.length + 1;
  const sources: number[] = [];
  const targets: number[] = [];
  const pairIds: number[] = [];
  for (let row = 0; row < roman.length; row++) {
    for (let start = 0; start <= Math.min(urdu.length, row * MAX_URDU_LENGTH); start++) {
      for (let end = start; end <= Math.min(urdu.length, start + MAX_URDU_LENGTH); end++) {
        const pair = roman[row] + urdu.slice(start, end);
        if (!idByPair.has(pair)) idByPair.set(pair, idByPair.size);
        sources.push(row * rowLength + start);
        targets.push((row + 1) * rowLength + end);
        pairIds.push(idByPair.get(pair)!);
      }
    }
  }
  return {
    nodeCount: (roman.length + 1) * rowLength,
    sources: new Uint16Array(sources),
    targets: new Uint16Array(targets),
    pairIds: new Uint16Array(pairIds),
  };
}

/** The forward-backward algorithm. */
function addExpectedCounts(lattice: Lattice, weights: Float64Array, pairCounts: Float64Array): void {
  const { nodeCount, sources, targets, pairIds } = lattice;
  const forward = new Float64Array(nodeCount);
  forward[0] = 1;
  for (let edge = 0; edge < pairIds.length; edge++) {
    forward[targets[edge]] += forward[sources[edge]] * weights[pairIds[edge]];
  }
  if (forward[nodeCount - 1] === 0) return;

  const backward = new Float64Array(nodeCount);
  backward[nodeCount - 1] = 1 / forward[nodeCount - 1];
  for (let edge = pairIds.length - 1; edge >= 0; edge--) {
    const suffixWeight = weights[pairIds[edge]] * backward[targets[edge]];
    backward[sources[edge]] += suffixWeight;
    pairCounts[pairIds[edge]] += forward[sources[edge]] * suffixWeight;
  }
}

/** The Viterbi algorithm. Returns the path's pair ids, or null if no path has a positive weight. */
function findBestPath(lattice: Lattice, weights: Float64Array): number[] | null {
  const { nodeCount, sources, targets, pairIds } = lattice;
  const bestWeights = new Float64Array(nodeCount);
  const bestEdges = new Int32Array(nodeCount);
  bestWeights[0] = 1;
  for (let edge = 0; edge < pairIds.length; edge++) {
    const weight = bestWeights[sources[edge]] * weights[pairIds[edge]];
    // The margin breaks ties (`aa` for ا) the same way in every word, whatever the rounding.
    if (weight > bestWeights[targets[edge]] * (1 - 1e-9)) {
      bestWeights[targets[edge]] = weight;
      bestEdges[targets[edge]] = edge;
    }
  }
  if (bestWeights[nodeCount - 1] === 0) return null;

  const path: number[] = [];
  for (let node = nodeCount - 1; node > 0; node = sources[bestEdges[node]]) {
    path.unshift(pairIds[bestEdges[node]]);
  }
  return path;
}
