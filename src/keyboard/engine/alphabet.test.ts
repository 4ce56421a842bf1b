import { createAlphabet, encodeLetters } from './alphabet';
import { joinRows, SortedStringTable } from './sorted-string-table';

const WORDS = ['اب', 'بات', 'باتیں', 'بس', 'یہ'];
const alphabet = createAlphabet(WORDS);
const table = new SortedStringTable(joinRows(WORDS.map((word) => encodeLetters(word, alphabet))), alphabet);

test('decodes the rows of an encoded table', () => {
  expect(WORDS.map((_, rowIndex) => table.getRow(rowIndex))).toEqual(WORDS);
});

test('finds the encoded rows that start with a prefix', () => {
  expect(table.findPrefixRange('با')).toEqual({ start: 1, end: 3 });
});

test('finds no rows for a prefix with a letter outside the alphabet', () => {
  const { start, end } = table.findPrefixRange('بل');

  expect(end - start).toBe(0);
});

test('does not match ASCII text that equals an encoded row', () => {
  expect(table.findRow(encodeLetters('بات', alphabet))).toBe(-1);
});
