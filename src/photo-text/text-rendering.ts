import { clampValue, rotatePoint, type Point } from './geometry';
import type { TextLayer } from './project';

const FONT_SIZE_STEP_PX = 10;
/** Keeps a floating-point error from being rounded up to the next pixel. */
const ROUNDING_MARGIN_PX = 0.001;
const STROKE_COPY_SPACING_PX = 2;
const STROKE_COPY_COUNT = { min: 8, max: 32 };

/**
 * Returns the size, in dp, at which to lay out text that is shown at `fontSize`; a transform scales
 * the difference. Android rounds font sizes and line heights up to whole pixels, which would change
 * a layer's proportions between screens. At a multiple of 10 px, both are whole already.
 */
export function getLayoutFontSize(fontSize: number, pixelRatio: number): number {
  const stepCount = Math.max(1, Math.ceil((fontSize * pixelRatio) / FONT_SIZE_STEP_PX));
  return (stepCount * FONT_SIZE_STEP_PX - ROUNDING_MARGIN_PX) / pixelRatio;
}

export function getStrokeRadius({ strokeColor, strokeWidth }: TextLayer, fontSize: number): number {
  return strokeColor === null ? 0 : (fontSize * strokeWidth) / 100;
}

/** React Native has no text stroke, so copies of the text are drawn at these offsets behind the fill. */
export function getStrokeOffsets(radius: number, pixelRatio: number): Point[] {
  if (radius === 0) return [];
  const idealCount = Math.ceil((2 * Math.PI * radius * pixelRatio) / STROKE_COPY_SPACING_PX);
  const count = clampValue(idealCount, STROKE_COPY_COUNT.min, STROKE_COPY_COUNT.max);
  return Array.from({ length: count }, (_, index) => rotatePoint({ x: radius, y: 0 }, (360 * index) / count));
}

/**
 * True for a layer that the export captures on its own first. Android's capture drops a large view
 * that has group opacity, and on iOS each stroke copy holds a bitmap of the layer's size.
 */
export function needsRasterizing({ opacity, strokeColor }: TextLayer): boolean {
  return opacity < 1 || strokeColor !== null;
}
