import {
  clampValue,
  convertToStagePoint,
  getDistance,
  rotatePoint,
  subtractPoints,
  type Point,
  type Range,
  type Size,
  type Viewport,
} from './geometry';
import type { TextLayer } from './project';

const TOUCH_TARGET_SIZE = 44;
export const HANDLE_SIZE = 28;

export type LayerTransform = Pick<TextLayer, 'x' | 'y' | 'sizePt' | 'rotationDeg'>;

/** The part of a layer that the UI thread needs. */
export type LayerFrame = LayerTransform & { id: string; sizeEm: Size; sizeRange: Range };

export type Scene = {
  /** Ordered from back to front. */
  frames: LayerFrame[];
  selectedId: string | null;
  image: Size;
  /** The part of the stage that the toolbar and the style sheet leave uncovered. */
  visibleArea: Size;
  viewport: Viewport;
};

/** A rotated rectangle on the stage. `x` and `y` are its centre. */
type StageBox = Point & Size & { rotationDeg: number };
export type HandleName = 'delete' | 'resize';
export type Hit = { frame: LayerFrame; part: HandleName | 'body' };

function getSelectedFrame(scene: Scene): LayerFrame | undefined {
  'worklet';
  return scene.frames.find((frame) => frame.id === scene.selectedId);
}

/** The box is at least a touch target in size, so that tiny text can be selected. */
export function getStageBox(frame: LayerFrame, viewport: Viewport): StageBox {
  'worklet';
  const fontSize = frame.sizePt * viewport.scale;
  return {
    ...convertToStagePoint(frame, viewport),
    width: Math.max(frame.sizeEm.width * fontSize, TOUCH_TARGET_SIZE),
    height: Math.max(frame.sizeEm.height * fontSize, TOUCH_TARGET_SIZE),
    rotationDeg: frame.rotationDeg,
  };
}

/** A handle whose corner is out of view stays at the edge of the visible area. */
export function getHandlePoint(scene: Scene, frame: LayerFrame, handle: HandleName): Point {
  'worklet';
  const box = getStageBox(frame, scene.viewport);
  const factor = handle === 'resize' ? 0.5 : -0.5;
  const offset = rotatePoint({ x: box.width * factor, y: box.height * factor }, box.rotationDeg);
  const margin = TOUCH_TARGET_SIZE / 2;
  return {
    x: clampValue(box.x + offset.x, margin, scene.visibleArea.width - margin),
    y: clampValue(box.y + offset.y, HANDLE_SIZE / 2, scene.visibleArea.height - HANDLE_SIZE / 2),
  };
}

function containsPoint(box: StageBox, point: Point): boolean {
  'worklet';
  const { x, y } = rotatePoint(subtractPoints(point, box), -box.rotationDeg);
  return Math.abs(x) <= box.width / 2 && Math.abs(y) <= box.height / 2;
}

/** Returns everything under a stage point: the selection's handles, then the layers from front to back. */
export function findHits(scene: Scene, point: Point): Hit[] {
  'worklet';
  const hits: Hit[] = [];
  const selected = getSelectedFrame(scene);
  for (const part of ['resize', 'delete'] as const) {
    if (selected && getDistance(point, getHandlePoint(scene, selected, part)) <= TOUCH_TARGET_SIZE / 2) {
      hits.push({ frame: selected, part });
    }
  }
  for (const frame of [...scene.frames].reverse()) {
    if (containsPoint(getStageBox(frame, scene.viewport), point)) hits.push({ frame, part: 'body' });
  }
  return hits;
}

/** The selected layer takes a drag that starts on it, even under another layer, or on no layer at all. */
export function findDragTarget(scene: Scene, point: Point): Hit | undefined {
  'worklet';
  const hits = findHits(scene, point);
  if (hits.length > 0) return hits.find((hit) => hit.frame.id === scene.selectedId) ?? hits[0];
  const selected = getSelectedFrame(scene);
  return selected && { frame: selected, part: 'body' };
}
