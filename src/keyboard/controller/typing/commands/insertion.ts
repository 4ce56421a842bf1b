import {
  appendSegments,
  createLiteralWord,
  createSeparator,
  getTextBeforeCursor,
  insertHiddenSpace,
  undoRevision,
  type Composition,
  type WordSegment,
} from '../composition';
import { needsSpaceBeforeWord } from '../text-context';
import { getLiteralWordKind } from '../typing-context';
import type { CommandContext } from './command-context';
import { localizeMarkAfterNumber } from './punctuation';

const LEADING_SEPARATOR = /^[ .,?!;:)۔،؟؛]/;

/** Replaces the active word with `text`, completes the word before the cursor, or inserts the next word. */
export function pickCandidate(composition: Composition, text: string, context: CommandContext): Composition {
  const activeSegment = composition.activeWord?.segment;
  if (activeSegment) return commitSegment(composition, applyCandidate(activeSegment, text, context), context);
  const { existingPrefixLength } = context.getVisibleSuggestions();
  const base = existingPrefixLength ? composition : addMissingSpace(composition, context);
  const segment = createLiteralWord(getLiteralWordKind(context), removeExistingPrefix(text, context));
  return commitSegment(base, segment, context);
}

/** Commits the Roman buffer in Latin letters. */
export function commitPreview(composition: Composition, context: CommandContext): Composition {
  const base = undoRevision(composition);
  const segment = base.activeWord?.segment;
  if (!segment) return composition;
  return commitSegment(base, segment.kind === 'romanWord' ? createLatinWord(segment) : segment, context);
}

export function insertText(composition: Composition, text: string): Composition {
  return appendSegments(composition, [createSeparator('text', text)]);
}

export function insertPhrase(composition: Composition, text: string, context: CommandContext): Composition {
  return insertText(/^\s/.test(text) ? composition : addMissingSpace(composition, context), text);
}

function applyCandidate(segment: WordSegment, text: string, context: CommandContext): WordSegment {
  if (segment.kind === 'romanWord' || segment.kind === 'verbatimToken') {
    return text === segment.insertedText ? segment : { ...segment, insertedText: text, isUserChoice: true };
  }
  const isUserChoice = text === context.getVisibleSuggestions().verbatimText;
  return { ...createLiteralWord(segment.kind, removeExistingPrefix(text, context)), isUserChoice };
}

/** Returns the part of a candidate that is not yet in the field. */
function removeExistingPrefix(text: string, context: CommandContext): string {
  return text.slice(context.getVisibleSuggestions().existingPrefixLength) || text;
}

function createLatinWord({ typedKeys, insertedText }: WordSegment): WordSegment {
  return {
    kind: 'englishWord',
    typedKeys,
    insertedText: typedKeys,
    isUserChoice: insertedText !== typedKeys,
  };
}

/** Commits `segment` in place of the active word, with a space after it. */
function commitSegment(composition: Composition, segment: WordSegment, context: CommandContext): Composition {
  // Where the field already has a separator, the space stays hidden until another word is typed.
  const insertedText = LEADING_SEPARATOR.test(context.textAfterCursor) ? '' : ' ';
  const space = { ...createSeparator('automaticSpace', ' '), insertedText };
  return appendSegments({ ...composition, activeWord: null }, [segment, space]);
}

function addMissingSpace(composition: Composition, context: CommandContext): Composition {
  const base = insertHiddenSpace(composition);
  if (!needsSpaceBeforeWord(getTextBeforeCursor(base))) return base;
  return appendSegments(localizeMarkAfterNumber(base, context), [createSeparator('automaticSpace', ' ')]);
}
