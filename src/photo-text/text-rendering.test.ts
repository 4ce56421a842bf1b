import { createTestLayer } from '@tests/support/photo-fixtures';
import { getLayoutFontSize, getStrokeFontSize, getStrokeOffsets, needsRasterizing } from './text-rendering';

test.each([1, 2, 2.625, 3])('lays out at a multiple of 10 px at pixel ratio %d', (pixelRatio) => {
  expect(Math.ceil(Math.fround(getLayoutFontSize(23.4, pixelRatio)) * pixelRatio) % 10).toBe(0);
});

test('never lays out smaller than the displayed size', () => {
  expect(getLayoutFontSize(21, 1)).toBeCloseTo(30);
});

test('puts every stroke copy at the stroke radius', () => {
  const distances = getStrokeOffsets(5, 3).map(({ x, y }) => Math.hypot(x, y).toFixed(3));

  expect(new Set(distances)).toEqual(new Set(['5.000']));
});

test('lays out the stroke of a small layer at the size of its fill', () => {
  expect(getStrokeFontSize(200, { width: 5, height: 4 }, 1)).toBe(200);
});

test('bounds the pixels in a stroke copy of a large layer', () => {
  expect(getStrokeFontSize(900, { width: 5, height: 4 }, 1) ** 2 * 20).toBeLessThan(2_100_000);
});

test('uses more copies for a wider stroke', () => {
  expect(getStrokeOffsets(8, 1).length).toBeGreaterThan(getStrokeOffsets(1, 1).length);
});

test.each([
  [{}, false],
  [{ opacity: 0.5 }, true],
  [{ strokeColor: '#111111' }, true],
])('needsRasterizing of %j is %s', (overrides, expected) => {
  expect(needsRasterizing(createTestLayer(overrides))).toBe(expected);
});
