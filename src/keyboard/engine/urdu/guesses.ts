import { getAdjacentKeys } from '../key-adjacency';
import { UNKNOWN_WORD_ID } from '../language-model';
import { readInteger } from '../packed-integers';
import { LETTER_COST_STEP } from './data';
import type { UrduModels } from './models';
import { GUESS } from './weights';

const MIN_SPLIT_PART_LENGTH = 2;
const MIN_TYPO_TOKEN_LENGTH = 3;
const MAX_ABBREVIATION_LENGTH = 5;
const COMPLETION_COUNT = 3;
const LETTER_NAMES: Record<string, string> = {
  a: 'اے',
  b: 'بی',
  c: 'سی',
  d: 'ڈی',
  e: 'ای',
  f: 'ایف',
  g: 'جی',
  h: 'ایچ',
  i: 'آئی',
  j: 'جے',
  k: 'کے',
  l: 'ایل',
  m: 'ایم',
  n: 'این',
  o: 'او',
  p: 'پی',
  q: 'کیو',
  r: 'آر',
  s: 'ایس',
  t: 'ٹی',
  u: 'یو',
  v: 'وی',
  w: 'ڈبلیو',
  x: 'ایکس',
  y: 'وائی',
  z: 'زیڈ',
};

export type GuessKind = 'spelling' | 'correction' | 'completion';

/** A reading that the lexicon does not list for the token. `score` estimates log P(roman, urdu). */
export type Guess = { text: string; wordIds: readonly number[]; kind: GuessKind; score: number };

export function findGuesses(models: UrduModels, token: string): Guess[] {
  return [
    ...decodeWords(models, token),
    ...findSplits(models, token),
    ...spellAbbreviation(models, token),
    ...findCorrections(models, token),
    ...findCompletions(models, token),
  ];
}

function decodeWords({ decoder, languageModel, letterCosts }: UrduModels, token: string): Guess[] {
  return decoder.decodeToken(token).map(({ text, wordId, logProbability }) => {
    const wordScore =
      wordId === UNKNOWN_WORD_ID
        ? -GUESS.unknownWordPenalty
        : GUESS.letterCostWeight * LETTER_COST_STEP * readInteger(letterCosts, wordId) +
          GUESS.frequencyWeight * languageModel.getLogProbability(wordId);
    return { text, wordIds: [wordId], kind: 'spelling', score: logProbability + wordScore };
  });
}

/** Reads `token` as two known tokens whose words form a bigram: `bhejdena` → بھیج دینا. */
function findSplits({ lexicon, languageModel }: UrduModels, token: string): Guess[] {
  const guesses: Guess[] = [];
  for (let index = MIN_SPLIT_PART_LENGTH; index <= token.length - MIN_SPLIT_PART_LENGTH; index++) {
    const heads = lexicon.findReadings(token.slice(0, index));
    const tails = heads.length > 0 ? lexicon.findReadings(token.slice(index)) : [];
    if (tails.length === 0) continue;
    for (const head of heads) {
      const context = languageModel.findContextByIds([UNKNOWN_WORD_ID, ...head.wordIds]);
      for (const tail of tails) {
        if (!languageModel.hasBigram(tail.wordIds[0], context)) continue;
        const gain = languageModel.getContextGain(tail.wordIds[0], context);
        guesses.push({
          text: `${head.text} ${tail.text}`,
          wordIds: [...head.wordIds, ...tail.wordIds],
          kind: 'spelling',
          score: Math.log(head.probability * tail.probability) + gain - GUESS.splitPenalty,
        });
      }
    }
  }
  return guesses;
}

/** Reads `token` letter by letter: `kpt` → کے پی ٹی. */
function spellAbbreviation({ languageModel }: UrduModels, token: string): Guess[] {
  if (token.length > MAX_ABBREVIATION_LENGTH) return [];
  const words = [...token].map((letter) => LETTER_NAMES[letter]);
  const wordIds = words.map((word) => languageModel.findWordId(word));
  const score = -GUESS.abbreviationPenalty - GUESS.abbreviationLetterPenalty * token.length;
  return [{ text: words.join(' '), wordIds, kind: 'spelling', score }];
}

/** Reads `token` as a common token with one key missed for its neighbour: `shukrua` → شکریہ. */
function findCorrections(models: UrduModels, token: string): Guess[] {
  if (token.length < MIN_TYPO_TOKEN_LENGTH) return [];
  const { tokens } = models.lexicon;
  const tokenIds: number[] = [];
  let range = { start: 0, end: tokens.rowCount };
  for (let column = 0; column < token.length && range.start < range.end; column++) {
    const suffix = token.slice(column + 1);
    for (const letter of getAdjacentKeys(token[column])) {
      const tokenId = tokens.findRow(token.slice(0, column) + letter + suffix, range);
      if (tokenId >= 0) tokenIds.push(tokenId);
    }
    range = tokens.findPrefixRange(token.slice(0, column + 1), range);
  }
  return readCommonTokens(models, tokenIds, 'correction', GUESS.typoPenalty);
}

function findCompletions(models: UrduModels, token: string): Guess[] {
  const tokenIds = models.lexicon.findLongerTokenIds(token, COMPLETION_COUNT);
  return readCommonTokens(models, tokenIds, 'completion', GUESS.completionPenalty);
}

function readCommonTokens(
  { lexicon }: UrduModels,
  tokenIds: number[],
  kind: GuessKind,
  penalty: number,
): Guess[] {
  return tokenIds
    .filter((tokenId) => lexicon.getTokenLogProbability(tokenId) >= GUESS.minCommonTokenLogProbability)
    .map((tokenId) => {
      const [{ text, wordIds, probability }] = lexicon.getReadings(tokenId);
      return { text, wordIds, kind, score: Math.log(probability) - penalty };
    });
}
