import type { LearnedNextWord, LearnedVocabulary, LearnedWord, PredictionQuery } from '../types';
import { predictWords } from '../word-prediction';
import type { EnglishDictionary } from './dictionary';
import type { Suggestion } from './suggestion';
import { getWordKey, isWordKey, splitAffixes } from './word-forms';

const COMPLETION_COST = 0.3;
const COST_PER_UNTYPED_LETTER = 0.03;
const LEARNED_WORD_LOG_PROBABILITY = Math.log(0.002);
const LEARNED_BIGRAM_LOG_PROBABILITY = Math.log(0.2);
/** Urdu picks share the store with Latin words, so a lookup must read more rows than it keeps. */
const LEARNED_LOOKUP_LIMIT = 50;

/** `nextWord` is the key of `spelling`. */
type SpelledNextWord = LearnedNextWord & { spelling: string };

/** Completes a word from the dictionary and from the Latin words that the user has typed. */
export class Completer {
  private readonly dictionary: EnglishDictionary;
  private readonly learnedVocabulary: LearnedVocabulary;

  constructor(dictionary: EnglishDictionary, learnedVocabulary: LearnedVocabulary) {
    this.dictionary = dictionary;
    this.learnedVocabulary = learnedVocabulary;
  }

  /** Returns true if the user has kept `word` as typed, in any letter case. */
  isLearnedWord(word: string): boolean {
    return this.learnedVocabulary.findWords(word.toLowerCase()).some(isKeptWord);
  }

  /** `query.previousWords` are keys. The result is unordered, and can hold `prefix` or repeat a word. */
  findCompletions(prefix: string, query: PredictionQuery): Suggestion[] {
    const learnedWords = [
      ...this.learnedVocabulary.findWords(prefix),
      ...this.learnedVocabulary.findCompletions(prefix, LEARNED_LOOKUP_LIMIT),
    ]
      .filter((word) => isKeptWord(word) && this.isSuggestible(word.roman))
      .slice(0, query.limit)
      .map(({ roman, urdu }) => ({
        key: roman,
        logProbability: LEARNED_WORD_LOG_PROBABILITY,
        cost: getCompletionCost(prefix, roman),
        learnedSpelling: urdu,
      }));
    return [...this.predictFromContext(prefix, query), ...learnedWords];
  }

  /** Returns the likeliest words after the keys `query.previousWords` that start with `prefix`, in rank order. */
  predictFromContext(prefix: string, query: PredictionQuery): Suggestion[] {
    const { model } = this.dictionary;
    const context = model.findContext(query.previousWords);
    const learnedNextWords = this.findLearnedNextWords(prefix, query.previousWords);

    return predictWords(model, { ...query, prefix, learnedNextWords }).map(({ text: key }) => {
      const learnedSpelling = learnedNextWords.find(({ nextWord }) => nextWord === key)?.spelling;
      const logProbability = learnedSpelling
        ? LEARNED_BIGRAM_LOG_PROBABILITY
        : model.getLogProbability(model.findWordId(key), context);
      return { key, logProbability, cost: getCompletionCost(prefix, key), learnedSpelling };
    });
  }

  private findLearnedNextWords(prefix: string, previousWords: readonly string[]): SpelledNextWord[] {
    if (previousWords.length === 0) return [];
    return this.learnedVocabulary
      .findNextWords(previousWords[previousWords.length - 1])
      .filter(({ nextWord }) => nextWord.toLowerCase().startsWith(prefix))
      .slice(0, LEARNED_LOOKUP_LIMIT)
      .map(({ nextWord, count }) => ({ nextWord: getWordKey(nextWord), count, spelling: nextWord }))
      .filter(({ nextWord }, index, words) => words.findIndex((word) => word.nextWord === nextWord) === index)
      .filter(({ nextWord }) => this.isSuggestible(nextWord));
  }

  private isSuggestible(key: string): boolean {
    return isWordKey(key) && !this.dictionary.isOffensive(splitAffixes(key).stem);
  }
}

/** Tells a word kept in Latin letters from a pick of an Urdu candidate. */
function isKeptWord({ roman, urdu }: LearnedWord): boolean {
  return urdu.toLowerCase() === roman;
}

function getCompletionCost(prefix: string, key: string): number {
  return key === prefix ? 0 : COMPLETION_COST + COST_PER_UNTYPED_LETTER * (key.length - prefix.length);
}
