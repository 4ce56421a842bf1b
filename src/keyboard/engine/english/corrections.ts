import { UNKNOWN_WORD_ID, type LanguageModel, type WordContext } from '../language-model';
import { memoizeRecent } from '../memoize';
import { getEditCost } from './edit-cost';
import { findSimilarRows } from './edit-search';
import type { Suggestion } from './suggestion';
import { WordTrie, type TrieNode } from './word-trie';

export type Correction = Suggestion & {
  /** The natural logarithm of the relative frequency, whatever the context. */
  logFrequency: number;
};

/** The part of a correction that does not depend on the previous word. */
type WordMatch = Pick<Correction, 'cost' | 'logFrequency'> & { wordId: number };

const MAX_EDIT_COUNT = 2;
/** From this length, a two-edit search is fast enough with only the first letter fixed. */
const LONG_WORD_LENGTH = 8;
const RERANKED_WORD_COUNT = 8;
const MISSING_SPACE_COST = 1;
/** Most words start with the same few letters. */
const MATCH_CACHE_SIZE = 256;

/** Finds the words that a typed word may be a typing error for. */
export class Corrector {
  private readonly trie: WordTrie;
  private readonly getMatches = memoizeRecent(MATCH_CACHE_SIZE, (key) => this.findMatches(key));

  constructor(private readonly model: LanguageModel) {
    this.trie = new WordTrie(model.words);
  }

  /** Returns `key` if it is a word, and the commonest inoffensive words among those nearest to it. */
  findCorrections(key: string, context: WordContext): Correction[] {
    const { model } = this;
    const corrections = this.getMatches(key).map(({ wordId, cost, logFrequency }) => ({
      key: model.getWord(wordId),
      logProbability: model.getLogProbability(wordId, context),
      cost,
      logFrequency,
    }));
    const isWord = corrections[0]?.key === key;
    return isWord ? corrections : [...corrections, ...findSplits(model, this.trie, key, context)];
  }

  /** If `key` is a word, it is the first match. */
  private findMatches(key: string): WordMatch[] {
    const { model } = this;
    const typedWordId = model.findWordId(key);
    const wordIds = findNearestWordIds(this.trie, key)
      .filter((wordId) => wordId !== typedWordId && !model.isOffensive(wordId))
      .map((wordId) => ({ wordId, logFrequency: model.getLogProbability(wordId) }))
      .sort((first, second) => second.logFrequency - first.logFrequency)
      .slice(0, RERANKED_WORD_COUNT)
      .map(({ wordId }) => wordId);
    if (typedWordId !== UNKNOWN_WORD_ID) wordIds.unshift(typedWordId);
    return wordIds.map((wordId) => ({
      wordId,
      cost: getEditCost(key, model.getWord(wordId), MAX_EDIT_COUNT),
      logFrequency: model.getLogProbability(wordId),
    }));
  }
}

/** Returns the words within one edit of `key`, or within two if there are none. */
function findNearestWordIds(trie: WordTrie, key: string): number[] {
  const wordIds = findSimilarRows(trie, key, { maxEditCount: 1, fixedPrefixLength: 0 });
  if (wordIds.length > 0) return wordIds;
  const fixedPrefixLength = key.length >= LONG_WORD_LENGTH ? 1 : 2;
  return findSimilarRows(trie, key, { maxEditCount: MAX_EDIT_COUNT, fixedPrefixLength });
}

/** Returns the known bigrams that equal `key` with a space inserted. */
function findSplits(model: LanguageModel, trie: WordTrie, key: string, context: WordContext): Correction[] {
  const splits: Correction[] = [];
  let node: TrieNode | undefined = trie.root;
  for (let index = 1; index < key.length; index++) {
    node = trie.findChild(node, key.charCodeAt(index - 1));
    if (!node) break;
    const firstWord = key.slice(0, index);
    const firstWordId = node.start;
    if (model.getWord(firstWordId) !== firstWord || model.isOffensive(firstWordId)) continue;
    const secondWordId = model.findWordId(key.slice(index));
    if (secondWordId === UNKNOWN_WORD_ID || model.isOffensive(secondWordId)) continue;
    const secondContext = model.findContextByIds([firstWordId]);
    if (!model.hasBigram(secondWordId, secondContext)) continue;

    const secondLogProbability = model.getLogProbability(secondWordId, secondContext);
    splits.push({
      key: `${firstWord} ${key.slice(index)}`,
      logProbability: model.getLogProbability(firstWordId, context) + secondLogProbability,
      cost: MISSING_SPACE_COST,
      logFrequency: model.getLogProbability(firstWordId) + secondLogProbability,
    });
  }
  return splits;
}
