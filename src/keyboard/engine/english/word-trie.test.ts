import { joinRows, SortedStringTable } from '../sorted-string-table';
import { WordTrie } from './word-trie';

/** The root of the larger trie caches its children. */
const ROWS_PER_LETTER = [2, 500];

function createTrie(rowsPerLetter) {
  const rows = ['a', 'c'].flatMap((letter) =>
    Array.from({ length: rowsPerLetter }, (_, index) => letter + index),
  );
  return new WordTrie(new SortedStringTable(joinRows(rows.sort())));
}

test.each(ROWS_PER_LETTER)('a child spans the %i rows that start with its character', (rowsPerLetter) => {
  const trie = createTrie(rowsPerLetter);

  expect(trie.findChild(trie.root, 'c'.charCodeAt(0))).toMatchObject({
    start: rowsPerLetter,
    end: 2 * rowsPerLetter,
  });
});

test.each(ROWS_PER_LETTER)(
  'finds no child for an absent character, with %i rows a letter',
  (rowsPerLetter) => {
    const trie = createTrie(rowsPerLetter);

    expect(trie.findChild(trie.root, 'b'.charCodeAt(0))).toBeUndefined();
  },
);

test.each(ROWS_PER_LETTER)('lists the children in row order, with %i rows a letter', (rowsPerLetter) => {
  const trie = createTrie(rowsPerLetter);

  const characters = [...trie.getChildren(trie.root)].map(({ charCode }) => String.fromCharCode(charCode));

  expect(characters).toEqual(['a', 'c']);
});
