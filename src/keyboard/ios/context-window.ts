import { getLastCharacter } from '../controller/typing/characters';

const LETTER_WITH_MARKS = /\P{M}\p{M}+$/u;
const MAX_MARKED_LETTER_LENGTH = 8;

/** True if both texts can be the text before one cursor, seen through windows of different sizes. */
export function haveSameEnding(firstText: string, secondText: string): boolean {
  if (firstText === '' || secondText === '') return firstText === secondText;
  return firstText.endsWith(secondText) || secondText.endsWith(firstText);
}

/**
 * Returns what is left of `text` after one `deleteBackward()` that produced `newContext`, or null if
 * no deletion explains it. Hosts remove anything from one code point to a whole emoji or marked letter.
 */
export function findRemainingText(text: string, newContext: string): string | null {
  const maxDeletedLength = Math.max(
    getLastCharacter(text).length,
    LETTER_WITH_MARKS.exec(text.slice(-MAX_MARKED_LETTER_LENGTH))?.[0].length ?? 0,
  );
  for (let deletedLength = 1; deletedLength <= maxDeletedLength; deletedLength++) {
    const remainingText = text.slice(0, -deletedLength);
    if (newContext.endsWith(remainingText)) return remainingText;
  }
  // The window may also have lost its start.
  const remainingText = text.slice(0, -maxDeletedLength);
  return newContext !== '' && remainingText.endsWith(newContext) ? remainingText : null;
}
