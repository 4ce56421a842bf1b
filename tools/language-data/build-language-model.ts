import { createAlphabet, encodeLetters } from '@/keyboard/engine/alphabet';
import { LanguageModel, type LanguageModelData } from '@/keyboard/engine/language-model';
import { getContextKey, type NgramTable } from '@/keyboard/engine/ngram-table';
import { packIntegers } from '@/keyboard/engine/packed-integers';
import { packProbabilities } from '@/keyboard/engine/packed-probabilities';
import { joinRows, SortedStringTable } from '@/keyboard/engine/sorted-string-table';
import { addCount, SENTENCE_START, sumValues, type Counts } from './counts';

/** Absolute discounting: what each seen n-gram gives up to unseen ones. */
const DISCOUNT = 0.8;
/** A corpus gets half of its weight in a context that it has seen this often. */
const HALF_CONFIDENCE_COUNT = 10;

export type Corpus = {
  /** The corpus's share of the mixture, whatever its size. */
  weight: number;
  /** Counts of words, bigrams and trigrams, as `countNgrams` returns them. Any can be empty or absent. */
  countsByOrder: readonly Counts[];
};

export type LanguageModelSource = {
  /** The vocabulary, with a positive frequency on any scale for each word. */
  wordFrequencies: Counts;
  corpora: readonly Corpus[];
  /** How many bigrams to keep, then how many trigrams if any. */
  ngramLimits: readonly number[];
  offensiveWords: ReadonlySet<string>;
  /** Scales a word's probability in every context, to adapt the model to another kind of text. */
  getWordFactor?: (word: string) => number;
};

type Distribution = {
  contextIds: number[];
  contextFrequency: number;
  totalWeight: number;
  weightByWordId: Map<number, number>;
};

type Ngram = { contextKey: number; wordId: number; probability: number; gain: number };

/** Returns the weighted sum of each word's relative frequency in `corpora`, each count less `discount`. */
export function mixWordFrequencies(corpora: readonly Corpus[], discount = 0): Counts {
  const frequencies: Counts = new Map();
  for (const { weight, countsByOrder } of corpora) {
    const totalCount = sumValues(countsByOrder[0].values());
    for (const [word, count] of countsByOrder[0])
      addCount(frequencies, word, (weight * (count - discount)) / totalCount);
  }
  return frequencies;
}

/** Returns `data` with its word list stored as ASCII digits. */
export function encodeWordList(data: LanguageModelData): LanguageModelData {
  const table = new SortedStringTable(data.words);
  const words = Array.from({ length: table.rowCount }, (_, wordId) => table.getRow(wordId));
  const alphabet = createAlphabet(words);
  return { ...data, words: joinRows(words.map((word) => encodeLetters(word, alphabet))), alphabet };
}

export function buildLanguageModel(source: LanguageModelSource): LanguageModelData {
  const { wordFrequencies, corpora, ngramLimits, offensiveWords, getWordFactor = () => 1 } = source;
  const words = [...wordFrequencies.keys()].sort();
  const idByWord = new Map([...words, SENTENCE_START].map((word, wordId) => [word, wordId]));
  const factors = words.map(getWordFactor);
  const frequencies = words.map((word, wordId) => wordFrequencies.get(word)! * factors[wordId]);
  const total = sumValues(frequencies);
  const data: LanguageModelData = {
    words: joinRows(words),
    wordProbabilities: packProbabilities(frequencies.map((frequency) => frequency / total)),
    ngramTables: [],
    offensiveWordIds: words.flatMap((word, wordId) => (offensiveWords.has(word) ? [wordId] : [])),
  };
  ngramLimits.forEach((limit, index) => {
    const distributions = mixDistributions(corpora, index + 2, idByWord);
    for (const { weightByWordId } of distributions) scaleWeights(weightByWordId, factors);
    data.ngramTables.push(packNgrams(selectNgrams(distributions, new LanguageModel(data), limit)));
  });
  return data;
}

function splitNgram(ngram: string): [context: string, word: string] {
  const separatorIndex = ngram.lastIndexOf(' ');
  return [ngram.slice(0, separatorIndex), ngram.slice(separatorIndex + 1)];
}

/** Mixes the corpora's discounted next-word distributions, trusting each as far as it knows the context. */
function mixDistributions(corpora: readonly Corpus[], order: number, idByWord: Counts): Distribution[] {
  const distributions = new Map<string, Distribution>();
  for (const { weight, countsByOrder } of corpora) {
    const counts = countsByOrder[order - 1] ?? new Map<string, number>();
    const contextCounts: Counts = new Map();
    // Published n-gram lists are cut off at some count, which then plays the part of one observation.
    let minCount = Infinity;
    for (const [ngram, count] of counts) {
      addCount(contextCounts, splitNgram(ngram)[0], count);
      minCount = Math.min(minCount, count);
    }
    const totalCount = sumValues(contextCounts.values());
    const getWeightPerCount = (context: string): number =>
      weight / (contextCounts.get(context)! + HALF_CONFIDENCE_COUNT * minCount);

    for (const [context, count] of contextCounts) {
      const distribution = distributions.get(context) ?? createDistribution(context, idByWord);
      if (!distribution) continue;
      distribution.contextFrequency += (weight * count) / totalCount;
      distribution.totalWeight += count * getWeightPerCount(context);
      distributions.set(context, distribution);
    }
    for (const [ngram, count] of counts) {
      const [context, word] = splitNgram(ngram);
      const weights = distributions.get(context)?.weightByWordId;
      const wordId = idByWord.get(word);
      if (!weights || wordId === undefined) continue;
      addCount(weights, wordId, (count - DISCOUNT * minCount) * getWeightPerCount(context));
    }
  }
  return [...distributions.values()];
}

/** Returns null if `context` holds a word outside the vocabulary. */
function createDistribution(context: string, idByWord: Counts): Distribution | null {
  const contextIds = context.split(' ').map((word) => idByWord.get(word));
  if (!contextIds.every((wordId) => wordId !== undefined)) return null;
  return { contextIds, contextFrequency: 0, totalWeight: 0, weightByWordId: new Map() };
}

/** Multiplies each word's weight by its factor, then restores the sum of the weights. */
function scaleWeights(weightByWordId: Map<number, number>, factors: readonly number[]): void {
  const entries = [...weightByWordId];
  const scale =
    sumValues(weightByWordId.values()) /
    sumValues(entries.map(([wordId, weight]) => weight * factors[wordId]));
  for (const [wordId, weight] of entries) weightByWordId.set(wordId, weight * factors[wordId] * scale);
}

/** Keeps the `limit` n-grams that add the most likelihood to `lowerOrderModel`. */
function selectNgrams(distributions: Distribution[], lowerOrderModel: LanguageModel, limit: number): Ngram[] {
  const ngrams: Ngram[] = [];
  for (const { contextIds, contextFrequency, totalWeight, weightByWordId } of distributions) {
    const contextKey = getContextKey(contextIds, lowerOrderModel.words.rowCount);
    const lowerContext = lowerOrderModel.findContextByIds(contextIds);
    for (const [wordId, weight] of weightByWordId) {
      const probability = weight / totalWeight;
      const lowerProbability = Math.exp(lowerOrderModel.getLogProbability(wordId, lowerContext));
      const gain = contextFrequency * probability * Math.log1p(probability / lowerProbability);
      ngrams.push({ contextKey, wordId, probability, gain });
    }
  }
  return ngrams.sort((first, second) => second.gain - first.gain).slice(0, limit);
}

function packNgrams(ngrams: Ngram[]): NgramTable {
  ngrams.sort((first, second) => first.contextKey - second.contextKey || first.wordId - second.wordId);
  const massByContextKey = new Map<number, number>();
  const offsets: number[] = [];
  ngrams.forEach(({ contextKey, probability }, index) => {
    if (!massByContextKey.has(contextKey)) offsets.push(index);
    addCount(massByContextKey, contextKey, probability);
  });
  return {
    contextKeys: packIntegers([...massByContextKey.keys()]),
    backoffWeights: packProbabilities([...massByContextKey.values()].map((mass) => 1 - mass)),
    offsets: packIntegers([...offsets, ngrams.length]),
    wordIds: packIntegers(ngrams.map(({ wordId }) => wordId)),
    probabilities: packProbabilities(ngrams.map(({ probability }) => probability)),
  };
}
