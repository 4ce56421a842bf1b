import { createTestFrame, createTestScene } from '@tests/support/photo-fixtures';
import { findDragTarget, findHits, getHandlePoint } from './hit-testing';

const CENTER = { x: 250, y: 250 };
const EMPTY_POINT = { x: 10, y: 10 };
const STACKED_FRAMES = [createTestFrame({ id: 'back' }), createTestFrame({ id: 'front' })];

test('finds overlapping layers from front to back', () => {
  expect(findHits(createTestScene(STACKED_FRAMES), CENTER).map((hit) => hit.frame.id)).toEqual([
    'front',
    'back',
  ]);
});

test('finds nothing beside the layers', () => {
  expect(findHits(createTestScene(STACKED_FRAMES), EMPTY_POINT)).toEqual([]);
});

test('follows the rotation of a layer', () => {
  const scene = createTestScene([createTestFrame({ rotationDeg: 45 })]);

  expect(findHits(scene, { x: 315, y: 315 })).toHaveLength(1);
  expect(findHits(scene, { x: 315, y: 185 })).toHaveLength(0);
});

test('gives tiny text a 44 dp target', () => {
  expect(findHits(createTestScene([createTestFrame({ sizePt: 2 })]), { x: 271, y: 271 })).toHaveLength(1);
});

test.each([
  ['delete', { x: 145, y: 195 }],
  ['resize', { x: 355, y: 305 }],
])('finds the %s handle of the selected layer', (part, point) => {
  expect(findHits(createTestScene(STACKED_FRAMES, 'back'), point)).toMatchObject([
    { part, frame: { id: 'back' } },
  ]);
});

test('keeps a handle in view when its corner is not', () => {
  const frame = createTestFrame({ x: 1000, y: 1000 });

  expect(getHandlePoint(createTestScene([frame]), frame, 'resize')).toEqual({ x: 478, y: 486 });
});

test('drags the selected layer from under another', () => {
  expect(findDragTarget(createTestScene(STACKED_FRAMES, 'back'), CENTER).frame.id).toBe('back');
});

test('drags the selected layer from an empty area', () => {
  expect(findDragTarget(createTestScene(STACKED_FRAMES, 'back'), EMPTY_POINT).frame.id).toBe('back');
});
