import { ROW_END_CHAR_CODE, type SortedStringTable } from '../sorted-string-table';
import type { TrieNode, WordTrie } from './word-trie';

/** A transposition spans two characters. */
const MAX_EDIT_LENGTH = 2;

export type EditLimits = {
  /** An edit inserts, deletes or replaces a character, or transposes two adjacent ones. */
  maxEditCount: number;
  /** How many leading characters must match exactly. */
  fixedPrefixLength: number;
};

/** Returns the indexes of the rows of `trie` within `limits` of `word`. */
export function findSimilarRows(trie: WordTrie, word: string, limits: EditLimits): number[] {
  const charCodes = [...word.split('').map((character) => character.charCodeAt(0)), ROW_END_CHAR_CODE];
  const minLastEditIndex = findMinLastEditIndex(trie.table, word, limits.fixedPrefixLength);
  const rowIndexes = new Set<number>();

  /** Matches `word` from `index` against the rows below `node`, with up to `editCount` edits. */
  function matchSuffix(node: TrieNode | undefined, index: number, editCount: number): void {
    for (; node && index <= word.length; index++) {
      if (editCount > 0 && index >= (editCount === 1 ? minLastEditIndex : limits.fixedPrefixLength)) {
        applyEdits(node, index, editCount - 1);
      }
      node = trie.findChild(node, charCodes[index]);
    }
    if (node) rowIndexes.add(node.start);
  }

  /** Tries each edit at `index`; `editCount` more may follow it. */
  function applyEdits(node: TrieNode, index: number, editCount: number): void {
    const isInsideWord = index < word.length;
    if (isInsideWord) matchSuffix(node, index + 1, editCount); // Deletion
    for (const child of trie.getChildren(node)) {
      // Inserting the character that `word` has here equals inserting it at the next index.
      if (child.charCode === ROW_END_CHAR_CODE || child.charCode === charCodes[index]) continue;
      matchSuffix(child, index, editCount); // Insertion
      if (isInsideWord) matchSuffix(child, index + 1, editCount); // Substitution
      if (child.charCode === charCodes[index + 1]) {
        matchSuffix(trie.findChild(child, charCodes[index]), index + 2, editCount); // Transposition
      }
    }
  }

  matchSuffix(trie.root, 0, limits.maxEditCount);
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
