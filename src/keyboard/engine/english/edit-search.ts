import { ROW_END_CHAR_CODE, type SortedStringTable } from '../sorted-string-table';

/** A transposition spans two characters. */
const MAX_EDIT_LENGTH = 2;

export type EditLimits = {
  /** An edit inserts, deletes or replaces a character, or transposes two adjacent ones. */
  maxEditCount: number;
  /** How many leading characters must match exactly. */
  fixedPrefixLength: number;
};

/** Returns the indexes of the rows within `limits` of `word`, by walking `table` as a trie. */
export function findSimilarRows(table: SortedStringTable, word: string, limits: EditLimits): number[] {
  const charCodes = [...word.split('').map((character) => character.charCodeAt(0)), ROW_END_CHAR_CODE];
  const minLastEditIndex = findMinLastEditIndex(table, word, limits.fixedPrefixLength);
  const rowIndexes = new Set<number>();

  /** Matches `word` from `index` against the rows from `start` to `end`, which agree before `column`. */
  function matchSuffix(start: number, end: number, column: number, index: number, editCount: number): void {
    for (; index <= word.length; index++, column++) {
      if (editCount > 0 && index >= (editCount === 1 ? minLastEditIndex : limits.fixedPrefixLength)) {
        applyEdits(start, end, column, index, editCount - 1);
      }
      const charCode = charCodes[index];
      start = table.findLowerBound(start, end, column, charCode);
      if (start === end || table.getCharCode(start, column) !== charCode) return;
      end = table.findLowerBound(start + 1, end, column, charCode + 1);
    }
    rowIndexes.add(start);
  }

  /** Tries each edit at `index`; `editCount` more may follow it. */
  function applyEdits(start: number, end: number, column: number, index: number, editCount: number): void {
    const isInsideWord = index < word.length;
    if (isInsideWord) matchSuffix(start, end, column, index + 1, editCount); // Deletion
    for (let childStart = start; childStart < end;) {
      const charCode = table.getCharCode(childStart, column);
      const childEnd = table.findLowerBound(childStart + 1, end, column, charCode + 1);
      // Inserting the character that `word` has here equals inserting it at the next index.
      if (charCode !== ROW_END_CHAR_CODE && charCode !== charCodes[index]) {
        matchSuffix(childStart, childEnd, column + 1, index, editCount); // Insertion
        if (isInsideWord) matchSuffix(childStart, childEnd, column + 1, index + 1, editCount); // Substitution
        if (charCode === charCodes[index + 1]) {
          matchTransposition(childStart, childEnd, column + 1, index, editCount);
        }
      }
      childStart = childEnd;
    }
  }

  /** The rows have matched the character after `index`; matches the one at `index` next. */
  function matchTransposition(
    start: number,
    end: number,
    column: number,
    index: number,
    editCount: number,
  ): void {
    const childStart = table.findLowerBound(start, end, column, charCodes[index]);
    const childEnd = table.findLowerBound(childStart, end, column, charCodes[index] + 1);
    if (childStart < childEnd) matchSuffix(childStart, childEnd, column + 1, index + 2, editCount);
  }

  matchSuffix(0, table.rowCount, 0, 0, limits.maxEditCount);
  return [...rowIndexes];
}

/**
 * Returns the lowest index that the last edit can have: the characters after it must end some row.
 * This keeps a long word's search out of the top of the trie, where most of the branches are.
 */
function findMinLastEditIndex(table: SortedStringTable, word: string, fixedPrefixLength: number): number {
  // Without a prefix to narrow the range, the scan would cost more than it saves.
  if (fixedPrefixLength === 0) return 0;
  const range = table.findPrefixRange(word.slice(0, fixedPrefixLength));
  let index = word.length - MAX_EDIT_LENGTH;
  while (
    index > fixedPrefixLength &&
    table.hasRowEndingWith(range, word.slice(index - 1 + MAX_EDIT_LENGTH))
  ) {
    index--;
  }
  return Math.max(index, fixedPrefixLength);
}
