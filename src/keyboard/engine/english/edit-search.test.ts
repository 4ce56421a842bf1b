import * as fc from 'fast-check';
import { joinRows, SortedStringTable } from '../sorted-string-table';
import { getEditCost } from './edit-cost';
import { findSimilarRows } from './edit-search';
import { WordTrie } from './word-trie';

function findSimilarWords(words, typedWord, limits) {
  const table = new SortedStringTable(joinRows([...words].sort()));
  return findSimilarRows(new WordTrie(table), typedWord, limits)
    .map((rowIndex) => table.getRow(rowIndex))
    .sort();
}

test.each([
  { maxEditCount: 1, fixedPrefixLength: 0 },
  { maxEditCount: 2, fixedPrefixLength: 1 },
  { maxEditCount: 2, fixedPrefixLength: 2 },
])('finds the same words as a comparison with every row for %j', (limits) => {
  const word = fc.stringMatching(/^[abc]{2,7}$/);

  fc.assert(
    fc.property(fc.uniqueArray(word, { minLength: 20 }), word, (words, typedWord) => {
      const expectedWords = words
        .filter((other) => other.startsWith(typedWord.slice(0, limits.fixedPrefixLength)))
        .filter((other) => getEditCost(typedWord, other, limits.maxEditCount) < Infinity);

      expect(findSimilarWords(words, typedWord, limits)).toEqual(expectedWords.sort());
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('makes no edit inside the fixed prefix', () => {
  expect(findSimilarWords(['bat', 'car', 'cut'], 'cat', { maxEditCount: 1, fixedPrefixLength: 2 })).toEqual([
    'car',
  ]);
});
