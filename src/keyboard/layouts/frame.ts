/** In dp on Android and points on iOS. The origin is the top left corner in every locale. */
export type Point = { x: number; y: number };
export type Frame = Point & { width: number; height: number };

export function insetFrame({ x, y, width, height }: Frame, insetX: number, insetY: number): Frame {
  return { x: x + insetX, y: y + insetY, width: width - 2 * insetX, height: height - 2 * insetY };
}

/** Returns `frame` in its own coordinates. */
export function getBounds({ width, height }: Frame): Frame {
  return { x: 0, y: 0, width, height };
}

export function getColumnFrame(frame: Frame, columnIndex: number, columnCount: number): Frame {
  const width = frame.width / columnCount;
  return { x: frame.x + columnIndex * width, y: frame.y, width, height: frame.height };
}

export function getRowFrame(frame: Frame, rowIndex: number, rowCount: number): Frame {
  const height = frame.height / rowCount;
  return { x: frame.x, y: frame.y + rowIndex * height, width: frame.width, height };
}

/** Includes the edges of `frame`. */
export function containsPoint(frame: Frame, { x, y }: Point): boolean {
  return y >= frame.y && y - frame.y <= frame.height && x >= frame.x && x - frame.x <= frame.width;
}

/** Returns 0 for a point inside `frame`. */
export function getDistanceToFrame({ x, y }: Point, frame: Frame): number {
  const distanceX = Math.max(frame.x - x, 0, x - frame.x - frame.width);
  const distanceY = Math.max(frame.y - y, 0, y - frame.y - frame.height);
  return Math.max(distanceX, distanceY);
}
