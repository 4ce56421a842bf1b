import type { Candidate, EnglishEngine, EnglishSuggestions, PredictionQuery, WordQuery } from '../types';
import { canAutocorrect } from './autocorrect';
import type { Completer } from './completer';
import { Corrector } from './corrections';
import type { EnglishDictionary } from './dictionary';
import { rankSuggestions, type Suggestion } from './suggestion';
import { getWordKey, isWordKey, matchLetterCase, splitAffixes, type AffixedWord } from './word-forms';

const FINAL_APOSTROPHE = /['’]$/;

type Ranking = {
  suggestions: Suggestion[];
  /** True if the first suggestion is likely enough to replace the typed word. */
  isConfident: boolean;
};

/** Merges the typed word, its completions and its corrections into the keyboard's candidates. */
export class WordSuggester implements EnglishEngine {
  private readonly dictionary: EnglishDictionary;
  private readonly completer: Completer;
  private readonly corrector: Corrector;

  constructor(dictionary: EnglishDictionary, completer: Completer) {
    this.dictionary = dictionary;
    this.completer = completer;
    this.corrector = new Corrector(dictionary.model);
  }

  predictNextWords({ previousWords, limit }: PredictionQuery): Candidate[] {
    return this.completer
      .predictFromContext('', { previousWords: previousWords.map(getWordKey), limit })
      .map((suggestion) => this.createCandidate(suggestion));
  }

  suggestWords(query: WordQuery): EnglishSuggestions {
    const { typedWord, limit } = query;
    const affixedWord = splitAffixes(typedWord);
    if (!isWordKey(getWordKey(affixedWord.stem))) return { candidates: [], correction: null };

    const { prefix, stem, suffix } = this.joinContraction(affixedWord);
    const { suggestions, isConfident } = this.rankStems({ ...query, typedWord: stem }, suffix !== '');
    const candidates = suggestions
      .slice(0, limit)
      .map((suggestion) => this.createCandidate(suggestion))
      .map(({ text, isLearned }) => ({ text: prefix + matchLetterCase(text, stem) + suffix, isLearned }));

    const isReplaced = isConfident && candidates[0].text !== typedWord && !this.isIntentional(typedWord);
    return { candidates, correction: isReplaced ? candidates[0].text : null };
  }

  /** Moves the suffix into the stem if together they begin a dictionary word (don', it's). */
  private joinContraction({ prefix, stem, suffix }: AffixedWord): AffixedWord {
    if (suffix === '') return { prefix, stem, suffix };
    const { start, end } = this.dictionary.model.words.findPrefixRange(getWordKey(stem + suffix));
    return start < end ? { prefix, stem: stem + suffix, suffix: '' } : { prefix, stem, suffix };
  }

  /** Ranks the words that the stem `query.typedWord` may stand for. */
  private rankStems(query: WordQuery, hasSuffix: boolean): Ranking {
    const { dictionary, completer } = this;
    const key = getWordKey(query.typedWord);
    const previousWords = query.previousWords.map(getWordKey);
    const context = dictionary.model.findContext(previousWords);
    const corrections = this.corrector.findCorrections(key, context);
    const matches = [
      ...completer.findCompletions(key, { previousWords, limit: query.limit }),
      ...corrections,
    ];

    const replacement = hasSuffix ? null : dictionary.findReplacement(key);
    if (replacement) {
      const certainMatch = { key: replacement, logProbability: 0, cost: 0 };
      return { suggestions: rankSuggestions([certainMatch, ...matches]), isConfident: true };
    }
    // A contraction cannot take a second suffix.
    const suggestions = rankSuggestions(
      matches.filter((match) => !hasSuffix || match.key === key || !match.key.includes("'")),
    );
    const correction = corrections.find((match) => match.key === suggestions[0]?.key);
    return { suggestions, isConfident: !!correction && canAutocorrect(dictionary, query, correction) };
  }

  /** A final apostrophe can mark letters that were left out on purpose (goin'). */
  private isIntentional(typedWord: string): boolean {
    const { stem } = splitAffixes(typedWord);
    return (
      FINAL_APOSTROPHE.test(typedWord) || [typedWord, stem].some((word) => this.completer.isLearnedWord(word))
    );
  }

  private createCandidate({ key, learnedSpelling }: Suggestion): Candidate {
    // The capital of a learned dictionary word may come from a sentence start, so the dictionary decides.
    const text =
      learnedSpelling && !this.dictionary.hasWord(key)
        ? learnedSpelling
        : key
            .split(' ')
            .map((word) => this.dictionary.getSpelling(word))
            .join(' ');
    return { text, isLearned: learnedSpelling !== undefined };
  }
}
