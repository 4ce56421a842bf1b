import { countCharacters } from '@/utils/count-characters';

export const MAX_IMAGE_EDGE_PX = 4096;
export const MAX_LAYER_COUNT = 20;
export const MAX_LAYER_CHARACTERS = 500;
/** A fully transparent layer could not be found again. */
export const OPACITY_PERCENT_RANGE = { min: 10, max: 100 };
export const STROKE_WIDTH_RANGE = { min: 1, max: 8 };

export function isValidLayerText(text: string): boolean {
  return text.trim() !== '' && countCharacters(text) <= MAX_LAYER_CHARACTERS;
}
