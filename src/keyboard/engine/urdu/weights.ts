/** Every tunable number of the Urdu engine. Scores, gaps and penalties are natural logarithms. */

export const BEAM = {
  /** Hypotheses kept after each letter. */
  width: 28,
  /** Hypotheses kept once none starts a word, as in a name or key mashing. */
  unknownPrefixWidth: 12,
  /** A hypothesis this far below the best one is dropped. */
  maxGap: 10,
  /** For a hypothesis that no word starts with. It stays in the beam, so that a name gets a spelling. */
  unknownPrefixPenalty: 4,
};

/** How guesses compete where the lexicon knows little or nothing of a token. */
export const GUESS = {
  /** Multiplies a decoded word's log frequency. It is low because the lexicon covers frequent words. */
  frequencyWeight: 0.55,
  /** For a decoded word, whose score is otherwise log P(roman | urdu) plus its weighted log frequency. */
  wordPenalty: 3.75,
  /** For a decoded spelling outside the word list, whose score is otherwise log P(roman, urdu). */
  unknownWordPenalty: 2,
  /** For reading a token as two known tokens without the space between them, unless one is an affix. */
  splitPenalty: 6,
  /** The same for a verb stem and an auxiliary verb, which chat often joins. */
  compoundVerbPenalty: 2,
  /** For reading a token as a verb with a future suffix. */
  futurePenalty: 3,
  /** For reading a token as the start of a longer known one. */
  completionPenalty: 5,
  /** For reading a token as an abbreviation, and for each of its letters. */
  abbreviationPenalty: 8,
  abbreviationLetterPenalty: 3.2,
  /** The guesses together weigh as much as the lexicon's readings of a token with this probability. */
  totalProbability: 6e-6,
};

/** For reading a token as a common one that differs from it by one edit. */
export const EDIT_PENALTIES = {
  /** `dimgh` for `dimagh` */
  omittedVowel: 4,
  /** `kahann` for `kahan` */
  doubledLetter: 4.5,
  /** `shoroo` for `shuroo` */
  otherVowel: 5.5,
  /** `jagra` for `jhagra`, or `kithab` for `kitab` */
  omittedOrExtraH: 6,
  /** `gahlti` for `ghalti` */
  transposition: 6,
  /** `shukrua` for `shukria` */
  adjacentKey: 6.5,
};

export const CONTEXT = {
  /** Multiplies how much likelier the previous words make a candidate. */
  previousWordWeight: 0.85,
  /** The same for the start of a sentence, where the word may as well be a name or a search term. */
  sentenceStartWeight: 0.15,
  /** How much better a word and its successor must score with another reading for the word to change. */
  minRevisionGain: 1,
  /** A reading with a lower P(urdu | roman) never replaces a committed word. */
  minRevisionProbability: 0.005,
};

/** The user's picks: `score = baseScore + pointsPerUse × useCount`. The best candidate's base score is 0. */
export const LEARNING = {
  pointsPerUse: 50,
  /** About the 130 most frequent words are common. */
  minCommonWordLogProbability: -7,
};

/** How a candidate's gap to the best one becomes its base score. */
export const BASE_SCORE_SCALES = {
  /** Nothing in the sentence speaks for the best candidate, so one pick wins. */
  unsupported: { pointsPerLogUnit: 15, minBaseScore: -49 },
  /** The best candidate forms a bigram with the previous word. */
  bigram: { pointsPerLogUnit: 15, minBaseScore: -Infinity },
  /** It is a common word inside a sentence. Picking کہ for `k` reflects one sentence, not a preference. */
  commonWord: { pointsPerLogUnit: 100, minBaseScore: -Infinity },
};

export const PHRASE = {
  /** For reading two tokens as one word with a stray space (`bil kul`). */
  joinPenalty: 5,
  /** Without hyphens, `x o y` is one phrase only if each word makes the next this much likelier. */
  minLinkGain: 1.5,
  /** A more frequent word is a function word, which never ends an izafat. */
  maxIzafatTailLogProbability: -5.5,
  /** The least P(urdu | roman) of a reading that is joined to the Arabic article. */
  minReadingProbability: 0.005,
  /** A word that is this much rarer with the article than without does not take it (`abdul ne`). */
  maxArticleGap: 7,
};
