export type Language = 'urdu' | 'english';

export type Candidate = {
  /** The text to insert. It can hold several words (آپ کا) or Latin letters (a learned `PSL`). */
  text: string;
  /** True if the user's own data contributed this candidate, so that it can be forgotten. */
  isLearned: boolean;
};

export type PredictionQuery = {
  /** Up to two words before the active one, nearest last. Empty at the start of a sentence. */
  previousWords: readonly string[];
  limit: number;
};

export type WordQuery = PredictionQuery & {
  /** The letters of the active word, in the case they were typed. */
  typedWord: string;
};

export type PhraseMatch = {
  /** How many of the last Roman tokens the phrase replaces. At least 2. */
  tokenCount: number;
  text: string;
};

export type RevisionQuery = {
  /** Up to two words before the committed one, nearest last. */
  previousWords: readonly string[];
  /** The letters of the committed word, and the text that they produced. */
  typedWord: string;
  text: string;
  /** The letters of the word after it. */
  nextTypedWord: string;
};

/** Every method returns candidates in rank order. */
export interface UrduEngine {
  /** Returns at least one candidate for any 1–24 Latin letters. The first covers the whole token. */
  transliterateWord(query: WordQuery): Candidate[];
  /** Completes a word typed in Urdu letters. */
  completeWord(query: WordQuery): Candidate[];
  /** Returns exactly `limit` candidates. */
  predictNextWords(query: PredictionQuery): Candidate[];
  /** Finds the longest run at the end of `romanTokens` that Urdu writes as one phrase or word. */
  findPhrase(romanTokens: readonly string[]): PhraseMatch | null;
  /** Returns another reading of a committed word if the next word clearly calls for it, or else null. */
  reviseWord(query: RevisionQuery): string | null;
}

export type EnglishSuggestions = {
  /** Corrections and completions in rank order, in the typed word's letter case. */
  candidates: Candidate[];
  /** The word that replaces the typed one on space, or null if it must stay. */
  correction: string | null;
};

export interface EnglishEngine {
  suggestWords(query: WordQuery): EnglishSuggestions;
  /** Returns exactly `limit` candidates. */
  predictNextWords(query: PredictionQuery): Candidate[];
}

/** A pick that the user made: `roman` is the lower-case typed token, `urdu` the text that was chosen. */
export type LearnedWord = { roman: string; urdu: string; useCount: number };
export type LearnedNextWord = { nextWord: string; count: number };

/** The engines' read-only view of what the user has taught the keyboard. Called on every key. */
export interface LearnedVocabulary {
  /** Returns the words learned for exactly `roman`, most recently used first. */
  findWords(roman: string): readonly LearnedWord[];
  /** Returns at most `limit` words whose token is longer than `romanPrefix` and starts with it. */
  findCompletions(romanPrefix: string, limit: number): readonly LearnedWord[];
  /** Returns the words typed after `previousWord`, highest count first. */
  findNextWords(previousWord: string): readonly LearnedNextWord[];
}

export type LanguageFileName = Language | 'emoji';

/** Returns the parsed content of `assets/language/<name>.json`. Each host supplies its own. */
export type ReadLanguageFile = (name: LanguageFileName) => unknown;
