import { areKeysAdjacent, getAdjacentKeys } from './key-adjacency';

test('lists the keys above, beside and below a letter', () => {
  expect(getAdjacentKeys('g')).toBe('tyfhcvb');
});

test('lists no keys for a character that is not a letter', () => {
  expect(getAdjacentKeys("'")).toBe('');
});

test('does not treat keys two columns apart as adjacent', () => {
  expect(areKeysAdjacent('q', 'e')).toBe(false);
});
