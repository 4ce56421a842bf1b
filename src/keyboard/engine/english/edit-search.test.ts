import * as fc from 'fast-check';
import { joinRows, SortedStringTable } from '../sorted-string-table';
import { getEditCost } from './edit-cost';
import { findSimilarRows } from './edit-search';

function findSimilarWords(words, typedWord, limits) {
  const table = new SortedStringTable(joinRows([...words].sort()));
  return findSimilarRows(table, typedWord, limits)
    .map((rowIndex) => table.getRow(rowIndex))
    .sort();
}

test('finds the same words as a comparison with every row', () => {
  const word = fc.stringMatching(/^[abc]{1,7}$/);

  fc.assert(
    fc.property(
      fc.uniqueArray(word, { minLength: 20 }),
      word,
      fc.constantFrom(1, 2),
      (words, typedWord, maxEditCount) => {
        const expectedWords = words.filter((other) => getEditCost(typedWord, other, maxEditCount) < Infinity);

        expect(findSimilarWords(words, typedWord, { maxEditCount, fixedPrefixLength: 0 })).toEqual(
          expectedWords.sort(),
        );
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});

test('makes no edit inside the fixed prefix', () => {
  expect(findSimilarWords(['bat', 'car', 'cut'], 'cat', { maxEditCount: 1, fixedPrefixLength: 2 })).toEqual([
    'car',
  ]);
});
