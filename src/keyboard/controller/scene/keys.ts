import { DOTTED_CIRCLE } from '../../layouts/character-keys';
import { getBounds, type Frame } from '../../layouts/frame';
import { positionKeys, type PositionedKey } from '../../layouts/geometry';
import type { KeyDefinition, KeyLabel, KeyRow } from '../../layouts/types';
import type { Control } from '../control';
import { createIcon, createNode, createText, describeButton, type SceneStyle } from './nodes';
import { fitFontSize } from './text-width';
import type { KeyboardTheme } from './themes';
import type { Color, SceneContent, SceneText } from './types';

export const KEY_CORNER_RADIUS = 7;
export const KEY_FONT_SIZE = 22;

const HINT_SIZE = 14;
const ARABIC_SCRIPT = /[\u0600-\u06FF\uFB50-\uFDFF]/;
/** By a label's first character. Naskh punctuation and marks are small, and ﷺ and ﷻ are several letters wide. */
const NASKH_SCALES: Record<string, number | undefined> = {
  [DOTTED_CIRCLE]: 1.45,
  '۔': 1.3,
  '،': 1.4,
  '؛': 1.3,
  '\uFDFA': 0.9,
  '\uFDFB': 0.9,
};

type KeyColors = { background: Color; pressed: Color; label: Color };

export function createKeyControls(rows: readonly KeyRow[], { geometry, theme }: SceneStyle): Control[] {
  return positionKeys(rows, geometry).map((positionedKey) => createKeyControl(positionedKey, theme));
}

export function createCharacterText(text: string, frame: Frame, fontSize: number, color: Color): SceneText {
  if (ARABIC_SCRIPT.test(text)) {
    return createText(text, frame, {
      font: 'naskh',
      fontSize: fontSize * (NASKH_SCALES[text[0]] ?? 1),
      color,
    });
  }
  return createText(text, frame, { fontSize, color });
}

function createKeyControl({ id, key, frame, hitFrame }: PositionedKey, theme: KeyboardTheme): Control {
  const colors = getKeyColors(key.style, theme);
  const contents = [createLabel(key.label, getBounds(frame), colors.label, theme)];
  if (key.hint) {
    const hintFrame = { x: frame.width - HINT_SIZE, y: 1, width: HINT_SIZE, height: HINT_SIZE };
    contents.push(createCharacterText(key.hint, hintFrame, 10, theme.mutedText));
  }
  const node = createNode(id, frame, {
    backgroundColor: colors.background,
    cornerRadius: KEY_CORNER_RADIUS,
    shadow: 'key',
    contents,
    accessibility: describeButton(key.accessibilityLabel, key.style === 'selected'),
  });
  const { action, longPressAction, alternates } = key;
  return { node, hitFrame, pressedColor: colors.pressed, action, longPressAction, alternates };
}

function createLabel(label: KeyLabel, bounds: Frame, color: Color, theme: KeyboardTheme): SceneContent {
  switch (label.kind) {
    case 'icon':
      return createIcon(label.icon, bounds, color);
    case 'character':
      return createCharacterText(label.text, bounds, KEY_FONT_SIZE, color);
    case 'title': {
      const fontSize = fitFontSize(label.text, 'systemBold', 14, bounds.width - 4);
      return createText(label.text, bounds, { font: 'systemBold', fontSize, color });
    }
    case 'caption': {
      const fontSize = fitFontSize(label.text, 'system', 13, bounds.width);
      return createText(label.text, bounds, { fontSize, color: theme.mutedText });
    }
  }
}

function getKeyColors(style: KeyDefinition['style'], theme: KeyboardTheme): KeyColors {
  switch (style) {
    case 'character':
      return { background: theme.key, pressed: theme.pressedKey, label: theme.text };
    case 'function':
      return { background: theme.functionKey, pressed: theme.pressedKey, label: theme.text };
    case 'selected':
      return { background: theme.accent, pressed: theme.accentFill, label: theme.background };
    case 'accent':
      return {
        background: theme.accentFill,
        pressed: theme.pressedAccentFill,
        label: theme.textOnAccentFill,
      };
  }
}
