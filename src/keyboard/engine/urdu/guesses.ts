import { UNKNOWN_WORD_ID } from '../language-model';
import { readInteger } from '../packed-integers';
import { LETTER_COST_STEP } from './data';
import type { Reading } from './lexicon';
import type { UrduModels } from './models';
import {
  AUXILIARY_VERBS,
  FUTURE_SUFFIX_BY_TOKEN,
  LETTER_NAMES,
  PREFIX_WORDS,
  SUFFIX_WORDS,
} from './spelling-tables';
import { findTokenVariants } from './token-variants';
import { GUESS } from './weights';

const MIN_SPLIT_PART_LENGTH = 2;
const MAX_ABBREVIATION_LENGTH = 5;
const COMPLETION_COUNT = 3;
/** The verb endings that a future suffix follows. */
const SUBJUNCTIVE_ENDING = /(?:[وؤ]ں?|ئ?(?:یں|یے|ے))$/;
const INFINITIVE_ENDING = 'نا';

export type GuessKind = 'spelling' | 'correction' | 'completion';

/** A reading that the lexicon does not list for the token. `score` estimates log P(roman, urdu). */
export type Guess = { text: string; wordIds: readonly number[]; kind: GuessKind; score: number };

export function findGuesses(models: UrduModels, token: string): Guess[] {
  return [
    ...decodeWords(models, token),
    ...findSplits(models, token),
    ...findFutureForms(models, token),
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

/** Reads `token` as two known tokens that form a bigram or a compound verb: `kitnipyari` → کتنی پیاری. */
function findSplits(models: UrduModels, token: string): Guess[] {
  const { lexicon, languageModel } = models;
  const guesses: Guess[] = [];
  for (let index = MIN_SPLIT_PART_LENGTH; index <= token.length - MIN_SPLIT_PART_LENGTH; index++) {
    const headToken = token.slice(0, index);
    const tailToken = token.slice(index);
    if (!lexicon.commonTokens.has(headToken) || !lexicon.commonTokens.has(tailToken)) continue;
    const tails = lexicon.findReadings(tailToken);
    for (const head of lexicon.findReadings(headToken)) {
      const context = languageModel.findPhraseContext(head.wordIds);
      for (const tail of tails) {
        const isCompoundVerb = AUXILIARY_VERBS.has(tail.text) && isVerbStem(models, head.text);
        if (!isCompoundVerb && !languageModel.hasBigram(tail.wordIds[0], context)) continue;
        const gain = languageModel.getContextGain(tail.wordIds[0], context);
        const hasAffix = PREFIX_WORDS.has(head.text) || SUFFIX_WORDS.has(tail.text);
        const penalty = isCompoundVerb ? GUESS.compoundVerbPenalty : GUESS.splitPenalty;
        guesses.push({
          text: `${head.text} ${tail.text}`,
          wordIds: [...head.wordIds, ...tail.wordIds],
          kind: 'spelling',
          score: Math.log(head.probability * tail.probability) + gain - (hasAffix ? 0 : penalty),
        });
      }
    }
  }
  return guesses;
}

/** Reads `token` as a verb with a future suffix: `sulaungi` → سلاؤں گی, `krlenge` → کر لیں گے. */
function findFutureForms(models: UrduModels, token: string): Guess[] {
  const { languageModel } = models;
  const suffixIndex = token.lastIndexOf('g');
  const suffix = FUTURE_SUFFIX_BY_TOKEN.get(token.slice(suffixIndex));
  if (!suffix || suffixIndex < MIN_SPLIT_PART_LENGTH) return [];
  const verbToken = token.slice(0, suffixIndex);
  return [...decodeWords(models, verbToken), ...findSplits(models, verbToken)]
    .filter(({ text }) => isSubjunctive(models, text.slice(text.lastIndexOf(' ') + 1)))
    .map(({ text, wordIds, score }) => ({
      text: `${text} ${suffix}`,
      wordIds: [...wordIds, languageModel.findWordId(suffix)],
      kind: 'spelling',
      score: score - GUESS.futurePenalty,
    }));
}

function isVerbStem({ languageModel }: UrduModels, word: string): boolean {
  return languageModel.findWordId(word + INFINITIVE_ENDING) !== UNKNOWN_WORD_ID;
}

function isSubjunctive(models: UrduModels, word: string): boolean {
  const stem = word.replace(SUBJUNCTIVE_ENDING, '');
  return stem !== word && isVerbStem(models, stem);
}

/** Reads `token` letter by letter: `kpt` → کے پی ٹی. */
function spellAbbreviation({ languageModel }: UrduModels, token: string): Guess[] {
  if (token.length > MAX_ABBREVIATION_LENGTH) return [];
  const words = [...token].map((letter) => LETTER_NAMES[letter]);
  const wordIds = words.map((word) => languageModel.findWordId(word));
  const score = -GUESS.abbreviationPenalty - GUESS.abbreviationLetterPenalty * token.length;
  return [{ text: words.join(' '), wordIds, kind: 'spelling', score }];
}

/** Reads `token` as a common token that is one edit away: `shukrua` → شکریہ. */
function findCorrections({ lexicon }: UrduModels, token: string): Guess[] {
  return findTokenVariants(token, lexicon.commonTokens).map((variant) =>
    createGuess(lexicon.findReadings(variant.token)[0], 'correction', variant.penalty),
  );
}

function findCompletions({ lexicon }: UrduModels, token: string): Guess[] {
  return lexicon
    .findLongerTokens(token, COMPLETION_COUNT)
    .filter((longerToken) => lexicon.commonTokens.has(longerToken))
    .map((longerToken) =>
      createGuess(lexicon.findReadings(longerToken)[0], 'completion', GUESS.completionPenalty),
    );
}

function createGuess({ text, wordIds, probability }: Reading, kind: GuessKind, penalty: number): Guess {
  return { text, wordIds, kind, score: Math.log(probability) - penalty };
}
