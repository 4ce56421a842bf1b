import { convertLevelToSize, convertSizeToLevel } from './size-level';

const SIZE_RANGE = { min: 10, max: 400 };

test('spans the size range', () => {
  expect([1, 100].map((level) => convertLevelToSize(level, SIZE_RANGE))).toEqual([10, 400]);
});

test('converts the size of a level back to that level', () => {
  expect(convertSizeToLevel(convertLevelToSize(37, SIZE_RANGE), SIZE_RANGE)).toBe(37);
});

test('shows a size below the range as the first level', () => {
  expect(convertSizeToLevel(2, SIZE_RANGE)).toBe(1);
});
