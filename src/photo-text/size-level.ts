import { clampValue, type Range } from './geometry';

/** The size slider is logarithmic: each level multiplies the font size by the same factor. */
export const SIZE_LEVEL_RANGE = { min: 1, max: 100 };
const STEP_COUNT = SIZE_LEVEL_RANGE.max - SIZE_LEVEL_RANGE.min;

export function convertSizeToLevel(sizePt: number, { min, max }: Range): number {
  const fraction = clampValue(Math.log(sizePt / min) / Math.log(max / min), 0, 1);
  return SIZE_LEVEL_RANGE.min + Math.round(fraction * STEP_COUNT);
}

export function convertLevelToSize(level: number, { min, max }: Range): number {
  return min * (max / min) ** ((level - SIZE_LEVEL_RANGE.min) / STEP_COUNT);
}
