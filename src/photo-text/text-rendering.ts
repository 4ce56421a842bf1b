import { clampValue, rotatePoint, type Point, type Size } from './geometry';
import type { TextLayer } from './project';

const FONT_SIZE_STEP_PX = 10;
/** Keeps a floating-point error from being rounded up to the next pixel. */
const ROUNDING_MARGIN_PX = 0.001;
const STROKE_COPY_SPACING_PX = 2;
const STROKE_COPY_COUNT = { min: 8, max: 32 };
const STROKE_COPY_PIXEL_BUDGET = 2_000_000;

/**
 * Returns the size, in dp, at which to lay out text that is shown at `fontSize`; a transform scales
 * the difference. Android rounds font sizes and line heights up to whole pixels, which would change
 * a layer's proportions between screens. At a multiple of 10 px, both are whole already.
 */
export function getLayoutFontSize(fontSize: number, pixelRatio: number): number {
  const stepCount = Math.max(1, Math.ceil((fontSize * pixelRatio) / FONT_SIZE_STEP_PX));
  return (stepCount * FONT_SIZE_STEP_PX - ROUNDING_MARGIN_PX) / pixelRatio;
}

/** On iOS each stroke copy holds its own bitmap, so a large layer's stroke is laid out smaller and scaled up. */
export function getStrokeFontSize(fontSize: number, layerSizeEm: Size, pixelRatio: number): number {
  const maxFontSizePx = Math.sqrt(STROKE_COPY_PIXEL_BUDGET / (layerSizeEm.width * layerSizeEm.height));
  return Math.min(fontSize, getLayoutFontSize(maxFontSizePx / pixelRatio, pixelRatio));
}

/**
 * React Native has no text stroke, so copies of the text are drawn at these offsets behind the fill.
 * The first is the lowest, so the others do not cover its shadow.
 */
export function getStrokeOffsets(radius: number, pixelRatio: number): Point[] {
  const idealCount = Math.ceil((2 * Math.PI * radius * pixelRatio) / STROKE_COPY_SPACING_PX);
  const count = clampValue(idealCount, STROKE_COPY_COUNT.min, STROKE_COPY_COUNT.max);
  return Array.from({ length: count }, (_, index) => rotatePoint({ x: 0, y: radius }, (360 * index) / count));
}

/**
 * True for a layer that the export captures on its own first. Android's capture drops a large view
 * that has group opacity, and iOS lacks the memory for the stroke copies of 20 layers at once.
 */
export function needsRasterizing({ opacity, strokeColor }: TextLayer): boolean {
  return opacity < 1 || strokeColor !== null;
}
