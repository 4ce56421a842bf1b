import { memoizeRecent } from './memoize';

function getComputedKeys(capacity: number, keys: string[]): string[] {
  const computeValue = jest.fn((key) => ({ key }));
  const getValue = memoizeRecent(capacity, computeValue);
  for (const key of keys) getValue(key);
  return computeValue.mock.calls.flat();
}

test('keeps a key while it is among the most recently used', () => {
  expect(getComputedKeys(2, [...'abacadaea'])).toEqual([...'abcde']);
});

test('recomputes a key after twice the capacity of other keys', () => {
  expect(getComputedKeys(2, [...'abcdea'])).toEqual([...'abcdea']);
});
