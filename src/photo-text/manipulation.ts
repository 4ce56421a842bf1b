import { clampValue, convertToStagePoint, getAngleDeg, getDistance, type Point } from './geometry';
import type { Hit, LayerTransform, Scene } from './hit-testing';

const ROTATION_SNAP_DEG = 4;
const CENTER_SNAP_DP = 5;

/** The totals of the gestures since a touch started on a layer. Points are in stage coordinates. */
export type Manipulation = {
  target: Hit;
  startPoint: Point;
  translation: Point;
  scale: number;
  rotationDeg: number;
};

export function createManipulation(target: Hit, startPoint: Point): Manipulation {
  'worklet';
  return { target, startPoint, translation: { x: 0, y: 0 }, scale: 1, rotationDeg: 0 };
}

function snapValue(value: number, target: number, tolerance: number): number {
  'worklet';
  return Math.abs(value - target) <= tolerance ? target : value;
}

/** Snaps to a nearby right angle, and returns an angle from 0 up to 360. */
function snapRotation(rotationDeg: number): number {
  'worklet';
  const snapped = snapValue(rotationDeg, Math.round(rotationDeg / 90) * 90, ROTATION_SNAP_DEG);
  return ((snapped % 360) + 360) % 360;
}

/** Dragging the resize handle equals a pinch and a rotation about the layer's centre. */
function convertHandleDrag(manipulation: Manipulation, scene: Scene): Manipulation {
  'worklet';
  const { target, startPoint, translation } = manipulation;
  const center = convertToStagePoint(target.frame, scene.viewport);
  const endPoint = { x: startPoint.x + translation.x, y: startPoint.y + translation.y };
  return {
    ...createManipulation(target, startPoint),
    scale: getDistance(center, endPoint) / Math.max(getDistance(center, startPoint), 1),
    rotationDeg: getAngleDeg(center, endPoint) - getAngleDeg(center, startPoint),
  };
}

/** Returns the target layer's new transform, with its centre on the image and its size in range. */
export function resolveManipulation(manipulation: Manipulation, scene: Scene): LayerTransform {
  'worklet';
  const { frame, part } = manipulation.target;
  const { image, viewport } = scene;
  const { translation, scale, rotationDeg } =
    part === 'resize' ? convertHandleDrag(manipulation, scene) : manipulation;
  const x = clampValue(frame.x + translation.x / viewport.scale, 0, image.width);
  return {
    x: snapValue(x, image.width / 2, CENTER_SNAP_DP / viewport.scale),
    y: clampValue(frame.y + translation.y / viewport.scale, 0, image.height),
    sizePt: clampValue(
      frame.sizePt * scale,
      Math.min(frame.sizeRange.min, frame.sizePt),
      frame.sizeRange.max,
    ),
    rotationDeg: snapRotation(frame.rotationDeg + rotationDeg),
  };
}
