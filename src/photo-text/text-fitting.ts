import { URDU_FONTS, type UrduFont } from '@/styles/urdu-fonts';
import type { Range, Size } from './geometry';
import type { TextLayer } from './project';
import { splitIntoTokens, wrapText, wrapTokens, type Line } from './text-wrapping';

/** The space on each side of a layer's lines for overhanging ink, the stroke and the shadow. */
export const LAYER_PADDING_EM = 0.8;

/** The share of the image that fitted text takes. The margin also absorbs the width estimate's error. */
const FIT_RATIOS = { width: 0.8, height: 0.88 };
const FONT_WIDTH_FACTORS: Record<UrduFont, number> = { nastaliq: 1, naskh: 1.07 };
/** From 8 to 32 em. */
const WRAP_WIDTHS_EM = Array.from({ length: 25 }, (_, index) => 8 + index);
/** A line wraps only if it would otherwise be smaller than this share of the image's width. */
const READABLE_SIZE_RATIO = 0.044;

const MIN_SIZE_RATIO = 0.015;
const MAX_LAYER_EDGE_RATIO = 1.6;
/** Android throws on drawing a bitmap of more than 100 MB. */
const MAX_LAYER_PIXEL_COUNT = 18_000_000;

export function estimateBlockSizeEm(lines: Line[], font: UrduFont): Size {
  return {
    width: Math.max(1, ...lines.map((line) => line.widthEm)) * FONT_WIDTH_FACTORS[font],
    height: lines.length * URDU_FONTS[font].lineHeightEm,
  };
}

/** Includes the padding. The height is exact. */
export function estimateLayerSizeEm(lines: Line[], font: UrduFont): Size {
  const { width, height } = estimateBlockSizeEm(lines, font);
  return { width: width + 2 * LAYER_PADDING_EM, height: height + 2 * LAYER_PADDING_EM };
}

/** Returns the largest font size at which `lines` fit the image with a margin. */
export function getFittedSize(lines: Line[], font: UrduFont, image: Size): number {
  const { width, height } = estimateBlockSizeEm(lines, font);
  return Math.min((image.width * FIT_RATIOS.width) / width, (image.height * FIT_RATIOS.height) / height);
}

/** Wraps into as few lines as stay readable, so that a verse keeps its own line breaks. */
export function chooseWrapWidthEm(text: string, font: UrduFont, image: Size): number {
  const tokens = splitIntoTokens(text);
  const layouts = WRAP_WIDTHS_EM.map((wrapWidthEm) => {
    const lines = wrapTokens(tokens, wrapWidthEm);
    return { wrapWidthEm, lineCount: lines.length, size: getFittedSize(lines, font, image) };
  });
  const largestSize = Math.max(...layouts.map((layout) => layout.size));
  const requiredSize = Math.min(largestSize, image.width * READABLE_SIZE_RATIO);
  // For equal line counts the narrowest layout is kept, which balances the lines.
  return layouts
    .filter((layout) => layout.size >= requiredSize)
    .reduce((best, layout) => (layout.lineCount < best.lineCount ? layout : best)).wrapWidthEm;
}

export function getSizeRange({ text, font, wrapWidthEm }: TextLayer, image: Size): Range {
  const { width: widthEm, height: heightEm } = estimateLayerSizeEm(wrapText(text, wrapWidthEm), font);
  const max = Math.min(
    (Math.max(image.width, image.height) * MAX_LAYER_EDGE_RATIO) / Math.max(widthEm, heightEm),
    Math.sqrt(MAX_LAYER_PIXEL_COUNT / (widthEm * heightEm)),
  );
  return { min: Math.min(Math.min(image.width, image.height) * MIN_SIZE_RATIO, max / 8), max };
}
