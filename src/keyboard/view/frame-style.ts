import type { Frame } from '../layouts/frame';

type FrameStyle = { position: 'absolute'; left: number; top: number; width: number; height: number };

export function getFrameStyle({ x, y, width, height }: Frame): FrameStyle {
  return { position: 'absolute', left: x, top: y, width, height };
}
