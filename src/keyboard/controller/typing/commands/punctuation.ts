import {
  appendSegments,
  commitActiveWord,
  createSeparator,
  getAllSegments,
  getTextBeforeCursor,
  removeLastSegments,
  type Composition,
  type Segment,
} from '../composition';
import { hasOpeningDelimiter, isAfterUrduWord } from '../text-context';
import { getLanguage, type TypingContext } from '../typing-context';
import type { CommandContext } from './command-context';
import { commitWithCorrection } from './correction';

const URDU_MARK_BY_ASCII = new Map([
  ['.', '۔'],
  [',', '،'],
  ['?', '؟'],
  [';', '؛'],
]);
const URDU_MARK = /^[۔،؟؛]$/;
const CORRECTING_MARK = /^[.,?!;:)"]$/;
/** Closing punctuation, vowel marks and honorific signs, which belong to the word before them. */
const ATTACHING_SYMBOL = /^[.,?!;:…)\]}”’۔،؟؛\p{M}]$/u;
/** Quotation marks and chat markup (`*bold*`), where one character both opens and closes. */
const SYMMETRIC_DELIMITER = /^["'*_~`]$/;
/** A full stop or comma here may be inside a number (`3.5`), so `localizeMarkAfterNumber` converts it later. */
const OPEN_NUMBER = /\p{N}[.,]+$/u;
const NUMBER_WITH_MARK = /\p{N}[.,]$/u;
const SPACE_AFTER_OPEN_SENTENCE = /^[^\s.,?!;:…۔،؟؛([{“‘-] $/;

/** Types a key that is not part of a word. */
export function typeSymbol(composition: Composition, key: string, context: CommandContext): Composition {
  const committed = CORRECTING_MARK.test(key)
    ? commitWithCorrection(composition, context)
    : commitActiveWord(composition);
  const symbol: Segment = {
    kind: 'symbol',
    typedKeys: key,
    insertedText: OPEN_NUMBER.test(getTextBeforeCursor(committed) + key)
      ? key
      : localizeMark(committed, key, context),
  };
  const lastSegment = committed.segments.at(-1);

  if (lastSegment?.kind === 'automaticSpace' && attachesToPreviousWord(committed, key)) {
    return appendSegments(removeLastSegments(committed, 1), [symbol]);
  }
  if (lastSegment?.kind === 'space' && URDU_MARK.test(symbol.insertedText)) {
    return appendSegments(removeLastSegments(committed, 1), [{ ...lastSegment, insertedText: '' }, symbol]);
  }
  return appendSegments(committed, [symbol]);
}

export function typeSpace(composition: Composition, context: CommandContext): Composition {
  const space = createSeparator('space', ' ');
  if (composition.activeWord) return appendSegments(commitWithCorrection(composition, context), [space]);
  // A space typed out of habit after a tapped candidate confirms the automatic one.
  if (composition.segments.at(-1)?.kind === 'automaticSpace') {
    return appendSegments(removeLastSegments(composition, 1), [space]);
  }
  if (!isDoubleSpace(composition, context)) {
    return appendSegments(localizeMarkAfterNumber(composition, context), [space]);
  }
  const fullStop: Segment = {
    kind: 'symbol',
    typedKeys: ' ',
    insertedText: localizeMark(composition, '.', context),
  };
  return appendSegments(removeLastSegments(composition, 1), [fullStop, space]);
}

/** If the last key turned two spaces into a full stop, restores the first space. Otherwise null. */
export function undoDoubleSpace(composition: Composition): Composition | null {
  const fullStop = composition.segments.at(-2);
  if (composition.activeWord || fullStop?.kind !== 'symbol' || fullStop.typedKeys !== ' ') return null;
  return appendSegments(removeLastSegments(composition, 2), [createSeparator('space', ' ')]);
}

function attachesToPreviousWord(composition: Composition, key: string): boolean {
  if (SYMMETRIC_DELIMITER.test(key)) return hasOpeningDelimiter(getTextBeforeCursor(composition), key);
  return ATTACHING_SYMBOL.test(key);
}

function isDoubleSpace(composition: Composition, context: CommandContext): boolean {
  return (
    context.policy.allowsAutoFormat &&
    context.previousCommandType === 'space' &&
    composition.segments.at(-1)?.kind === 'space' &&
    SPACE_AFTER_OPEN_SENTENCE.test(getTextBeforeCursor(composition).slice(-2))
  );
}

function localizeMark(composition: Composition, key: string, context: TypingContext): string {
  const urduMark = URDU_MARK_BY_ASCII.get(key);
  return urduMark && getLanguage(context) === 'urdu' && isAfterUrduWord(getTextBeforeCursor(composition))
    ? urduMark
    : key;
}

/** Call before a space or Enter, which shows that the last mark is not inside a number. */
export function localizeMarkAfterNumber(composition: Composition, context: TypingContext): Composition {
  const mark = getAllSegments(composition).at(-1);
  if (mark?.kind !== 'symbol' || !NUMBER_WITH_MARK.test(getTextBeforeCursor(composition))) return composition;
  const insertedText = localizeMark(composition, mark.insertedText, context);
  return appendSegments(removeLastSegments(composition, 1), [{ ...mark, insertedText }]);
}
