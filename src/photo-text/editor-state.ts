import type { Size } from './geometry';
import { applyLayerChanges } from './layers';
import { MAX_LAYER_COUNT } from './limits';
import type { LayerChanges, PhotoProject, TextLayer } from './project';

export const MAX_UNDO_STEPS = 100;
/** A copy's distance from its original, as a share of the image's short edge. */
const DUPLICATE_OFFSET_RATIO = 0.06;

export type EditorState = {
  image: Size;
  /** An action keeps the identity of every layer that it does not change, so those do not re-render. */
  layers: TextLayer[];
  selectedId: string | null;
  undoStack: TextLayer[][];
  /** Consecutive changes with the same key, such as the values of one slider, are one undo step. */
  mergeKey?: string;
};

type EditorAction =
  | { type: 'add'; layer: TextLayer }
  | { type: 'select'; id: string | null }
  | { type: 'change'; id: string; changes: LayerChanges; mergeKey?: string }
  | { type: 'duplicate'; id: string; copyId: string }
  | { type: 'bringToFront'; id: string }
  | { type: 'delete'; id: string }
  | { type: 'undo' };

export function createEditorState({ width, height, layers }: PhotoProject): EditorState {
  return { image: { width, height }, layers, selectedId: null, undoStack: [] };
}

function commitLayers(
  state: EditorState,
  layers: TextLayer[],
  selectedId: string | null,
  mergeKey?: string,
): EditorState {
  const isMerged = mergeKey !== undefined && mergeKey === state.mergeKey;
  const undoStack = isMerged ? state.undoStack : [...state.undoStack, state.layers].slice(-MAX_UNDO_STEPS);
  return { ...state, layers, selectedId, undoStack, mergeKey };
}

function addLayer(state: EditorState, layer: TextLayer): EditorState {
  if (state.layers.length >= MAX_LAYER_COUNT) return state;
  return commitLayers(state, [...state.layers, layer], layer.id);
}

function changeLayer(
  state: EditorState,
  layer: TextLayer,
  changes: LayerChanges,
  mergeKey?: string,
): EditorState {
  const changed = applyLayerChanges(layer, changes, state.image);
  if (JSON.stringify(changed) === JSON.stringify(layer)) return { ...state, selectedId: layer.id };
  const layers = state.layers.map((other) => (other === layer ? changed : other));
  return commitLayers(state, layers, layer.id, mergeKey);
}

function duplicateLayer(state: EditorState, layer: TextLayer, copyId: string): EditorState {
  const offset = Math.min(state.image.width, state.image.height) * DUPLICATE_OFFSET_RATIO;
  const position = { x: layer.x + offset, y: layer.y + offset };
  return addLayer(state, applyLayerChanges({ ...layer, id: copyId }, position, state.image));
}

function undoChange(state: EditorState): EditorState {
  const layers = state.undoStack.at(-1);
  if (!layers) return state;
  const selectedId = layers.some((layer) => layer.id === state.selectedId) ? state.selectedId : null;
  return { image: state.image, layers, selectedId, undoStack: state.undoStack.slice(0, -1) };
}

export function reduceEditorState(state: EditorState, action: EditorAction): EditorState {
  if (action.type === 'add') return addLayer(state, action.layer);
  if (action.type === 'undo') return undoChange(state);
  if (action.type === 'select') return { ...state, selectedId: action.id, mergeKey: undefined };

  const layer = state.layers.find(({ id }) => id === action.id);
  if (!layer) return state;
  const otherLayers = state.layers.filter((other) => other !== layer);
  switch (action.type) {
    case 'change':
      return changeLayer(state, layer, action.changes, action.mergeKey);
    case 'duplicate':
      return duplicateLayer(state, layer, action.copyId);
    case 'bringToFront':
      return commitLayers(state, [...otherLayers, layer], layer.id);
    case 'delete':
      return commitLayers(state, otherLayers, null);
  }
}
