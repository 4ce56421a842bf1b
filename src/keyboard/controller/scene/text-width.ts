import type { SceneFont } from './types';

const NARROW_CHARACTERS = " fijlrtI.,'!:;";
const WIDE_CHARACTERS = 'mwMW@';
/** Isolated and final forms are wider than this average, and medial forms narrower. */
const URDU_CHARACTER_WIDTH_EM = 0.5;
const MIN_FONT_SIZE = 11;
/** Longer text overflows every label, so measuring the rest would only cost time. */
const MAX_MEASURED_LENGTH = 200;

/** The controller cannot measure text, so this returns a width slightly above that of common system fonts. */
export function estimateTextWidth(text: string, font: SceneFont, fontSize: number): number {
  if (font === 'nastaliq' || font === 'naskh') return (text.length + 1) * URDU_CHARACTER_WIDTH_EM * fontSize;
  let widthEm = 0;
  for (const character of text.slice(0, MAX_MEASURED_LENGTH)) widthEm += getLatinWidthEm(character);
  return widthEm * fontSize;
}

/** Returns `fontSize`, or a smaller size if `text` would be wider than `maxWidth`. */
export function fitFontSize(text: string, font: SceneFont, fontSize: number, maxWidth: number): number {
  const fittingFontSize = Math.floor(maxWidth / estimateTextWidth(text, font, 1));
  return Math.max(MIN_FONT_SIZE, Math.min(fontSize, fittingFontSize));
}

function getLatinWidthEm(character: string): number {
  if (NARROW_CHARACTERS.includes(character)) return 0.36;
  if (WIDE_CHARACTERS.includes(character)) return 0.92;
  return character >= 'A' && character <= 'Z' ? 0.72 : 0.59;
}
