export type Point = { x: number; y: number };
export type Size = { width: number; height: number };
export type Range = { min: number; max: number };

/** Maps image pixels to the stage, the screen area that holds the canvas. `x` and `y` locate the image's origin. */
export type Viewport = Point & { scale: number };

export function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

export function subtractPoints(point: Point, origin: Point): Point {
  'worklet';
  return { x: point.x - origin.x, y: point.y - origin.y };
}

export function getDistance(from: Point, to: Point): number {
  'worklet';
  return Math.hypot(to.x - from.x, to.y - from.y);
}

export function getAngleDeg(from: Point, to: Point): number {
  'worklet';
  return (Math.atan2(to.y - from.y, to.x - from.x) * 180) / Math.PI;
}

/** Rotates clockwise about the origin. */
export function rotatePoint({ x, y }: Point, angleDeg: number): Point {
  'worklet';
  const angle = (angleDeg * Math.PI) / 180;
  return { x: x * Math.cos(angle) - y * Math.sin(angle), y: x * Math.sin(angle) + y * Math.cos(angle) };
}

/** Returns the viewport that centres the whole image in `area`. */
export function fitViewport(image: Size, area: Size): Viewport {
  'worklet';
  const scale = Math.min(area.width / image.width, area.height / image.height);
  return { scale, x: (area.width - image.width * scale) / 2, y: (area.height - image.height * scale) / 2 };
}

export function convertToStagePoint(point: Point, viewport: Viewport): Point {
  'worklet';
  return { x: viewport.x + point.x * viewport.scale, y: viewport.y + point.y * viewport.scale };
}
