import { findInteger, packIntegers, readInteger, scanForInteger } from './packed-integers';

const VALUES = [0, 57, 91, 92, 8464, 13_000_000_000];

test('reads back every value after a JSON round trip', () => {
  const integers = JSON.parse(JSON.stringify(packIntegers(VALUES)));

  expect(VALUES.map((_, index) => readInteger(integers, index))).toEqual(VALUES);
});

test('finds the index of a value', () => {
  expect(findInteger(packIntegers(VALUES), 92, 0, VALUES.length)).toBe(3);
});

test('does not find a value past the end of the range', () => {
  expect(findInteger(packIntegers(VALUES), 92, 0, 3)).toBe(-1);
});

test('scans past matching digits that span two integers', () => {
  const integers = packIntegers([1, 2 * 92, 92 + 2]);

  expect(scanForInteger(integers, 92 + 2, 0, 3)).toBe(2);
});
