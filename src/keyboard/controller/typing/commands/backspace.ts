import { removeLastCharacter } from '../characters';
import { COMPOSER_BY_WORD_KIND } from '../composers';
import { extendVerbatimToken } from '../composers/verbatim-tokens';
import {
  appendSegments,
  createSeparator,
  endsWithHiddenSpace,
  removeLastSegments,
  reopenLastWord,
  type Composition,
  type WordSegment,
} from '../composition';
import { getEditableWordKinds } from '../typing-context';
import { retypeActiveToken } from './character';
import type { CommandContext } from './command-context';
import { undoCorrection } from './correction';
import { undoDoubleSpace } from './punctuation';

export function typeBackspace(composition: Composition, context: CommandContext): Composition {
  const editableKinds = getEditableWordKinds(context);
  if (endsWithHiddenSpace(composition)) {
    return typeBackspace(reopenLastWord(removeLastSegments(composition, 1), editableKinds), context);
  }
  if (context.previousCommandType !== 'backspace') {
    const undone = undoCorrection(composition) ?? undoDoubleSpace(composition);
    if (undone) return undone;
  }
  const { activeWord } = composition;
  const shortened = activeWord
    ? deleteKey(composition, activeWord.segment, context)
    : deleteCharacter(composition);
  return reopenLastWord(shortened, editableKinds);
}

function deleteKey(
  composition: Composition,
  { kind, typedKeys }: WordSegment,
  context: CommandContext,
): Composition {
  if (kind === 'verbatimToken')
    return retypeActiveToken(composition, removeLastCharacter(typedKeys), context);
  const shortened = COMPOSER_BY_WORD_KIND[kind].editWord(composition, removeLastCharacter, context);
  if (shortened.activeWord?.segment.kind !== 'romanWord') return shortened;
  // `example.comm` is a domain again without its last key.
  return extendVerbatimToken(shortened, '', context.field.type) ?? shortened;
}

function deleteCharacter(composition: Composition): Composition {
  const lastSegment = composition.segments.at(-1);
  if (!lastSegment) return { ...composition, precedingText: removeLastCharacter(composition.precedingText) };

  const base = removeLastSegments(composition, 1);
  const remainingText = removeLastCharacter(lastSegment.insertedText);
  if (remainingText) return appendSegments(base, [createSeparator('text', remainingText)]);
  // A space that the deleted punctuation mark removed does not come back.
  return endsWithHiddenSpace(base) ? removeLastSegments(base, 1) : base;
}
