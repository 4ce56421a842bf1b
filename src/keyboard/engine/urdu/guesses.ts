import { getAdjacentKeys } from '../key-adjacency';
import { UNKNOWN_WORD_ID } from '../language-model';
import { readInteger } from '../packed-integers';
import { LETTER_COST_STEP } from './data';
import type { UrduModels } from './models';
import { LETTER_NAMES, SUFFIX_WORDS } from './spelling-tables';
import { GUESS } from './weights';

const MIN_SPLIT_PART_LENGTH = 2;
const MIN_TYPO_TOKEN_LENGTH = 3;
const MAX_TYPO_TOKEN_LENGTH = 14;
const MAX_ABBREVIATION_LENGTH = 5;
const COMPLETION_COUNT = 3;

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
        : LETTER_COST_STEP * readInteger(letterCosts, wordId) +
          GUESS.frequencyWeight * languageModel.getLogProbability(wordId) -
          GUESS.wordPenalty;
    return { text, wordIds: [wordId], kind: 'spelling', score: logProbability + wordScore };
  });
}

/** Reads `token` as two known tokens whose words form a bigram: `bhejdena` → بھیج دینا. */
function findSplits({ lexicon, languageModel }: UrduModels, token: string): Guess[] {
  const guesses: Guess[] = [];
  for (let index = MIN_SPLIT_PART_LENGTH; index <= token.length - MIN_SPLIT_PART_LENGTH; index++) {
    const headToken = token.slice(0, index);
    const tailToken = token.slice(index);
    if (!lexicon.isCommonToken(headToken) || !lexicon.isCommonToken(tailToken)) continue;
    const tails = lexicon.findReadings(tailToken);
    for (const head of lexicon.findReadings(headToken)) {
      const context = languageModel.findPhraseContext(head.wordIds);
      for (const tail of tails) {
        if (!languageModel.hasBigram(tail.wordIds[0], context)) continue;
        const gain = languageModel.getContextGain(tail.wordIds[0], context);
        const penalty = SUFFIX_WORDS.has(tail.text) ? 0 : GUESS.splitPenalty;
        guesses.push({
          text: `${head.text} ${tail.text}`,
          wordIds: [...head.wordIds, ...tail.wordIds],
          kind: 'spelling',
          score: Math.log(head.probability * tail.probability) + gain - penalty,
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
  if (token.length < MIN_TYPO_TOKEN_LENGTH || token.length > MAX_TYPO_TOKEN_LENGTH) return [];
  const variants: string[] = [];
  for (let index = 0; index < token.length; index++) {
    const prefix = token.slice(0, index);
    const suffix = token.slice(index + 1);
    for (const letter of getAdjacentKeys(token[index])) variants.push(prefix + letter + suffix);
  }
  return readCommonTokens(models, variants, 'correction', GUESS.typoPenalty);
}

function findCompletions(models: UrduModels, token: string): Guess[] {
  const longerTokens = models.lexicon.findLongerTokens(token, COMPLETION_COUNT);
  return readCommonTokens(models, longerTokens, 'completion', GUESS.completionPenalty);
}

function readCommonTokens(
  { lexicon }: UrduModels,
  tokens: string[],
  kind: GuessKind,
  penalty: number,
): Guess[] {
  return tokens
    .filter((token) => lexicon.isCommonToken(token))
    .map((token) => {
      const [{ text, wordIds, probability }] = lexicon.findReadings(token);
      return { text, wordIds, kind, score: Math.log(probability) - penalty };
    });
}
