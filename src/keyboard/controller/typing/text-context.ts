import { memoizeRecent } from '../../engine/memoize';
import { containsUrduLetter } from '../../engine/orthography';
import type { InputField } from '../input-field';

/** The number of code units before the cursor that the functions below examine. */
const CONTEXT_LENGTH = 64;
/** Every key of a word asks for the words before it, and before the previous word. */
const PREVIOUS_WORDS_CACHE_SIZE = 4;

const WORD = /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*(?:['’]\p{L}+)*/gu;
const TRAILING_WORD_CHARACTER = /[\p{L}\p{M}\p{N}]$/u;
const LETTER = /\p{L}/u;
const SENTENCE_TERMINATOR = /[.!?۔؟\n]/;
const TRAILING_CLAUSE_SEPARATOR = /[,;:،؛] *$/;
const SENTENCE_START = /(?:^|\n|[.!?۔؟]["'”’)]*\s)\s*["'“‘(]*$/;
const WORD_START = /(?:^|\s)["'“‘(]*$/;
/** Such as "e.g. " and "p.m. ". */
const TRAILING_ABBREVIATION = /\b(?:[a-z]\.){2,} +$/i;

export function splitWords(text: string): string[] {
  return text.match(WORD) ?? [];
}

export function endsWithWordCharacter(text: string): boolean {
  // U+FE0F ends many emoji, and Unicode classes it as a mark.
  return TRAILING_WORD_CHARACTER.test(text.slice(-1)) && !text.endsWith('\uFE0F');
}

export function needsSpaceBeforeWord(text: string): boolean {
  return !WORD_START.test(text.slice(-CONTEXT_LENGTH));
}

const findLastWords = memoizeRecent(PREVIOUS_WORDS_CACHE_SIZE, (context) => {
  const sentence = context.split(SENTENCE_TERMINATOR).at(-1) ?? '';
  return splitWords(sentence).slice(-2);
});

/** Returns up to two words of the last sentence in `text`, nearest last. */
export function getPreviousWords(text: string): readonly string[] {
  return findLastWords(text.slice(-CONTEXT_LENGTH));
}

export function endsWithClauseSeparator(text: string): boolean {
  return TRAILING_CLAUSE_SEPARATOR.test(text.slice(-CONTEXT_LENGTH));
}

/** True if the last word on the last line of `text` is Urdu. Numbers, emoji and symbols are skipped. */
export function isAfterUrduWord(text: string): boolean {
  const line = text.slice(-CONTEXT_LENGTH).split('\n').at(-1) ?? '';
  return containsUrduLetter(splitWords(line).findLast((word) => LETTER.test(word)) ?? '');
}

/** True if the last `delimiter` on the last line of `text` is at the start of a word. */
export function hasOpeningDelimiter(text: string, delimiter: string): boolean {
  const index = text.lastIndexOf(delimiter);
  return (
    index > text.lastIndexOf('\n') &&
    !endsWithWordCharacter(text.slice(0, index)) &&
    endsWithWordCharacter(text.slice(0, index + 2))
  );
}

export function needsCapital(text: string, capitalization: InputField['capitalization']): boolean {
  const context = text.slice(-CONTEXT_LENGTH);
  switch (capitalization) {
    case 'none':
      return false;
    case 'characters':
      return true;
    case 'words':
      return WORD_START.test(context);
    case 'sentences':
      return SENTENCE_START.test(context) && !TRAILING_ABBREVIATION.test(context);
  }
}

/** Splits `text` into its trailing run of `letterPattern` matches and the words before that run. */
export function splitWordPrefix(
  text: string,
  letterPattern: RegExp,
): { previousWords: readonly string[]; wordPrefix: string } {
  let splitIndex = text.length;
  while (splitIndex > 0 && letterPattern.test(text[splitIndex - 1])) splitIndex--;
  return { previousWords: getPreviousWords(text.slice(0, splitIndex)), wordPrefix: text.slice(splitIndex) };
}
