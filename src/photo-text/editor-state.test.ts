import { createTestLayer, createTestLayers, createTestProject } from '@tests/support/photo-fixtures';
import { createEditorState, MAX_UNDO_STEPS, reduceEditorState } from './editor-state';

const LAYERS = [createTestLayer({ id: 'back' }), createTestLayer({ id: 'front' })];
const UNDO = { type: 'undo' };

function applyActions(actions, layers = LAYERS) {
  return actions.reduce(reduceEditorState, createEditorState(createTestProject({ layers })));
}

function createChange(changes, mergeKey) {
  return { type: 'change', id: 'back', changes, mergeKey };
}

test('selects an added layer', () => {
  expect(applyActions([{ type: 'add', layer: createTestLayer({ id: 'new' }) }]).selectedId).toBe('new');
});

test('refuses a 21st layer', () => {
  expect(applyActions([{ type: 'add', layer: createTestLayer() }], createTestLayers(20)).layers).toHaveLength(
    20,
  );
});

test('keeps the identity of unchanged layers', () => {
  expect(applyActions([createChange({ x: 10 })]).layers[1]).toBe(LAYERS[1]);
});

test('offsets a duplicate from its original', () => {
  const { layers } = applyActions([{ type: 'duplicate', id: 'back', copyId: 'copy' }]);

  expect(layers[2]).toEqual({ ...LAYERS[0], id: 'copy', x: 560, y: 560 });
});

test('brings a layer to the front', () => {
  expect(applyActions([{ type: 'bringToFront', id: 'back' }]).layers).toEqual([LAYERS[1], LAYERS[0]]);
});

test('deselects a deleted layer', () => {
  const state = applyActions([
    { type: 'select', id: 'back' },
    { type: 'delete', id: 'back' },
  ]);

  expect(state).toMatchObject({ layers: [LAYERS[1]], selectedId: null });
});

test.each([
  { type: 'add', layer: createTestLayer() },
  createChange({ color: '#FBBF24' }),
  { type: 'duplicate', id: 'back', copyId: 'copy' },
  { type: 'bringToFront', id: 'back' },
  { type: 'delete', id: 'back' },
])('undoes $type', (action) => {
  expect(applyActions([action, UNDO]).layers).toBe(LAYERS);
});

test('deselects a layer that undo removes', () => {
  expect(applyActions([{ type: 'add', layer: createTestLayer() }, UNDO]).selectedId).toBeNull();
});

test('undoes the changes of one slider together', () => {
  const changes = [0.9, 0.8, 0.7].map((opacity) => createChange({ opacity }, 'opacity'));

  expect(applyActions([...changes, UNDO]).layers).toBe(LAYERS);
});

test('undoes the changes of two sliders separately', () => {
  const { layers } = applyActions([
    createChange({ opacity: 0.5 }, 'opacity'),
    createChange({ sizePt: 50 }, 'size'),
    UNDO,
  ]);

  expect(layers[0]).toMatchObject({ opacity: 0.5, sizePt: 100 });
});

test('records no undo step for a change that has no effect', () => {
  expect(applyActions([createChange({ color: LAYERS[0].color })]).undoStack).toEqual([]);
});

test('ignores undo with no history', () => {
  expect(applyActions([UNDO]).layers).toBe(LAYERS);
});

test('bounds the undo history', () => {
  const changes = Array.from({ length: MAX_UNDO_STEPS + 5 }, (_, x) => createChange({ x }));

  expect(applyActions(changes).undoStack).toHaveLength(MAX_UNDO_STEPS);
});
