import type { EditorState } from './controller/text-editor';
import { splitCharacters } from './controller/typing/characters';

/** Converts an offset in characters to UTF-16 code units. It stops at the end of the text in `state`. */
export function getCodeUnitOffset(state: EditorState, characterOffset: number): number {
  if (characterOffset >= 0) {
    const followingCharacters = splitCharacters(state.textAfterCursor ?? '');
    return followingCharacters.slice(0, characterOffset).join('').length;
  }
  const precedingCharacters = splitCharacters(state.textBeforeCursor ?? '');
  return -precedingCharacters.slice(characterOffset).join('').length;
}
