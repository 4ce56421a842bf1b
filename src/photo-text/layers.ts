import type { UrduFont } from '@/styles/urdu-fonts';
import { countCharacters } from '@/utils/count-characters';
import { clampValue, type Size } from './geometry';
import { MAX_LAYER_CHARACTERS } from './limits';
import { getContrastingColor, LIGHT_TEXT_COLOR } from './palette';
import type { Backdrop, LayerChanges, TextLayer } from './project';
import { chooseWrapWidthEm, estimateBlockSizeEm, getFittedSize, getSizeRange } from './text-fitting';
import { wrapText, type Line } from './text-wrapping';

/** The font size of a short new text, as a share of the image's short edge. */
const DEFAULT_SIZE_RATIO = 0.14;
const DEFAULT_STROKE_WIDTH = 3;
/** Successive new layers are centred at these shares of the image's height, so that they do not overlap. */
const NEW_LAYER_Y_RATIOS = [0.5, 0.8, 0.2];

type NewText = {
  text: string;
  font: UrduFont;
  backdrop: Backdrop;
  existingLayerCount: number;
  createId: () => string;
};

/** Joins consecutive lines into texts that are each within a layer's limit. */
function groupLines(lines: Line[]): string[] {
  const texts = [''];
  for (const line of lines) {
    const extendedText = texts[texts.length - 1] + line.text;
    if (countCharacters(extendedText.trim()) <= MAX_LAYER_CHARACTERS) texts[texts.length - 1] = extendedText;
    else texts.push(line.text);
  }
  return texts.map((text) => text.trim()).filter((text) => text !== '');
}

function getDefaultStyle({
  backgroundColors,
}: Backdrop): Omit<TextLayer, 'id' | 'text' | 'font' | 'sizePt' | 'wrapWidthEm' | 'x' | 'y'> {
  return {
    alignment: 'center',
    color: backgroundColors ? getContrastingColor(backgroundColors[0]) : LIGHT_TEXT_COLOR,
    strokeColor: null,
    strokeWidth: DEFAULT_STROKE_WIDTH,
    shadow: backgroundColors === null,
    opacity: 1,
    rotationDeg: 0,
  };
}

/** Wraps and sizes `text` to fit. A text over a layer's limit becomes stacked layers, and a blank one none. */
export function createLayers({ text, font, backdrop, existingLayerCount, createId }: NewText): TextLayer[] {
  const { width, height } = backdrop;
  const wrapWidthEm = chooseWrapWidthEm(text.trim(), font, backdrop);
  const lines = wrapText(text.trim(), wrapWidthEm);
  const sizePt = Math.min(getFittedSize(lines, font, backdrop), Math.min(width, height) * DEFAULT_SIZE_RATIO);
  const blockHeight = estimateBlockSizeEm(lines, font).height * sizePt;
  const centerY = height * NEW_LAYER_Y_RATIOS[existingLayerCount % NEW_LAYER_Y_RATIOS.length];
  const sharedFields = { ...getDefaultStyle(backdrop), font, sizePt, wrapWidthEm, x: width / 2 };

  let top = clampValue(centerY - blockHeight / 2, 0, height - blockHeight);
  return groupLines(lines).map((layerText) => {
    const layerHeight = estimateBlockSizeEm(wrapText(layerText, wrapWidthEm), font).height * sizePt;
    const y = top + layerHeight / 2;
    top += layerHeight;
    return { ...sharedFields, id: createId(), text: layerText, y };
  });
}

/** Shrinks `edited` if its new text or font would extend further past the image than `original` did. */
function refitLayer(original: TextLayer, edited: TextLayer, image: Size): TextLayer {
  const wrapWidthEm =
    edited.text === original.text ? original.wrapWidthEm : chooseWrapWidthEm(edited.text, edited.font, image);
  const originalFit = getFittedSize(wrapText(original.text, original.wrapWidthEm), original.font, image);
  const editedFit = getFittedSize(wrapText(edited.text, wrapWidthEm), edited.font, image);
  const overflowFactor = Math.max(1, original.sizePt / originalFit);
  return { ...edited, wrapWidthEm, sizePt: Math.min(edited.sizePt, editedFit * overflowFactor) };
}

/** The result has its centre on the image and a size that can be exported. */
export function applyLayerChanges(layer: TextLayer, changes: LayerChanges, image: Size): TextLayer {
  let changed = { ...layer, ...changes };
  if (changed.text !== layer.text || changed.font !== layer.font) changed = refitLayer(layer, changed, image);
  return {
    ...changed,
    x: clampValue(changed.x, 0, image.width),
    y: clampValue(changed.y, 0, image.height),
    sizePt: Math.min(changed.sizePt, getSizeRange(changed, image).max),
  };
}
