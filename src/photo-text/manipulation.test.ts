import { createTestFrame, createTestScene } from '@tests/support/photo-fixtures';
import { createManipulation, resolveManipulation } from './manipulation';

function resolveGesture(totals, part = 'body') {
  const frame = createTestFrame();
  const manipulation = createManipulation({ frame, part }, { x: 350, y: 300 });
  return resolveManipulation({ ...manipulation, ...totals }, createTestScene([frame]));
}

test('converts a drag to image pixels', () => {
  expect(resolveGesture({ translation: { x: 50, y: -20 } })).toMatchObject({ x: 600, y: 460 });
});

test('stops a drag at the edge of the image', () => {
  expect(resolveGesture({ translation: { x: 900, y: -900 } })).toMatchObject({ x: 1000, y: 0 });
});

test('snaps to the horizontal centre', () => {
  expect(resolveGesture({ translation: { x: 4, y: 100 } }).x).toBe(500);
});

test.each([
  [1.5, 150],
  [10, 300],
  [0.01, 15],
])('resolves a pinch of %d to size %d', (scale, expectedSize) => {
  expect(resolveGesture({ scale }).sizePt).toBe(expectedSize);
});

test.each([
  [30, 30],
  [-30, 330],
  [-3, 0],
  [92, 90],
])('resolves a rotation of %d° to %d°', (rotationDeg, expectedDeg) => {
  expect(resolveGesture({ rotationDeg }).rotationDeg).toBe(expectedDeg);
});

test('resizes in position when the handle moves away from the centre', () => {
  expect(resolveGesture({ translation: { x: 100, y: 50 } }, 'resize')).toEqual({
    x: 500,
    y: 500,
    sizePt: 200,
    rotationDeg: 0,
  });
});

test('rotates when the handle moves around the centre', () => {
  expect(resolveGesture({ translation: { x: -150, y: 50 } }, 'resize')).toMatchObject({
    sizePt: 100,
    rotationDeg: 90,
  });
});
