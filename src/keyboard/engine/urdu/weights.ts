/** Every tunable number of the Urdu engine. Scores and penalties are natural logarithms. */

export const BEAM = {
  /** Hypotheses kept after each letter. */
  width: 24,
  /** A hypothesis this far below the best one is dropped. */
  maxGap: 10,
  /** For a hypothesis that no word starts with. It stays in the beam, so that a name gets a spelling. */
  unknownPrefixPenalty: 4,
};

/** How guesses compete where the lexicon knows little or nothing of a token. */
export const GUESS = {
  /** Scales every score. It is below 1 because the models are overconfident. */
  confidence: 0.75,
  /** Multiplies −log P(urdu) under the pair model. At 1 the decoder's score becomes P(roman | urdu). */
  letterCostWeight: 0.87,
  /** Multiplies the log frequency of a decoded word. */
  frequencyWeight: 0.8,
  /** For a decoded spelling that is not in the word list. */
  unknownWordPenalty: 5,
  /** For reading a token as two known tokens without the space between them. */
  splitPenalty: 5,
  /** For reading a token as a known one with one key missed for its neighbour. */
  typoPenalty: 9,
  /** For reading a token as the start of a longer known one. */
  completionPenalty: 5,
  /** For reading a token as an abbreviation, and for each of its letters. */
  abbreviationPenalty: 6,
  abbreviationLetterPenalty: 3.2,
  /** Only tokens at least this frequent are offered as corrections or completions. */
  minCommonTokenLogProbability: -11,
  /** The guesses together weigh as much as the lexicon's readings of a token with this probability. */
  totalProbability: 4e-6,
};

export const RANKING = {
  /** Multiplies how much likelier the previous words make a candidate. */
  contextWeight: 0.8,
  /** `score = baseScore + pointsPerUse × useCount`, where `baseScore` is 0 for the best candidate. */
  pointsPerUse: 50,
  pointsPerLogUnit: 15,
  /** Lets one pick win, unless the best candidate forms a bigram with the previous word. */
  minBaseScore: -49,
  /** How far below the best candidate a learned text is put if the engine would not offer it (`PSL`). */
  unrelatedLearnedWordGap: 3,
};

export const PHRASE = {
  /** For reading two tokens as one word with a stray space (`bil kul`). */
  joinPenalty: 4,
  /** Without hyphens, `x e y` is an izafat only if x makes y this much likelier. */
  minLinkGain: 1.5,
};
