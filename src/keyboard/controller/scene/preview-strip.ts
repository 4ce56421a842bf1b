import { getBounds, insetFrame, type Frame } from '../../layouts/frame';
import type { Control, SceneElement } from '../control';
import type { TypingState } from '../typing/types';
import {
  createIcon,
  createIconButton,
  createNode,
  createText,
  describeButton,
  getWordFont,
  type IconButtonOptions,
  type SceneStyle,
} from './nodes';
import { estimateTextWidth, fitFontSize } from './text-width';
import type { SceneNode } from './types';

const TOOLBAR_BUTTON_WIDTH = 44;
const STRIP_PADDING = 8;
const CHIP_HEIGHT = 26;
const ARROW_WIDTH = 26;
const PREVIEW_FONT_SIZE = 14;
/** Keeps a tall word such as کھینچیں below the keyboard's top edge. */
const NASTALIQ_OFFSET_Y = 3;
/** The share of the preview's width that the typed keys can take. */
const MAX_CHIP_SHARE = 0.58;

type Preview = NonNullable<TypingState['preview']>;

export function createToolbar(
  allowsVoice: boolean,
  canHide: boolean,
  { geometry, theme }: SceneStyle,
): Control[] {
  const buttons: IconButtonOptions[] = [
    {
      id: 'messages',
      icon: 'messages',
      label: 'Quick messages',
      action: { type: 'showMessages', category: 'short' },
    },
    { id: 'settings', icon: 'settings', label: 'Keyboard settings', action: { type: 'openSettings' } },
  ];
  if (allowsVoice) {
    const action = { type: 'startVoiceInput' } as const;
    buttons.push({ id: 'voice', icon: 'microphone', label: 'Voice input', action, color: theme.accent });
  }
  if (canHide) {
    buttons.push({
      id: 'hide',
      icon: 'chevronDown',
      label: 'Hide keyboard',
      action: { type: 'hideKeyboard' },
    });
  }
  const toolbarX = geometry.width - buttons.length * TOOLBAR_BUTTON_WIDTH;
  return buttons.map((button, index) => {
    const x = toolbarX + index * TOOLBAR_BUTTON_WIDTH;
    return createIconButton(button, { ...geometry.stripFrame, x, width: TOOLBAR_BUTTON_WIDTH }, theme);
  });
}

/** A long preview takes the room of the toolbar buttons that it reaches. */
export function createPreviewStrip(
  preview: Preview | null,
  toolbar: readonly Control[],
  style: SceneStyle,
): readonly SceneElement[] {
  if (!preview) return toolbar;
  const { isLandscape, candidatesFrame, stripFrame } = style.geometry;
  const maxRight = isLandscape ? candidatesFrame.x : stripFrame.width - STRIP_PADDING;
  const chip = createTypedKeysChip(preview.typedKeys, maxRight * MAX_CHIP_SHARE, style);
  const node = createConversionNode(preview.convertedText, chip.node.frame, maxRight, style);
  const right = node.frame.x + node.frame.width;
  return [chip, { node }, ...toolbar.filter((button) => button.node.frame.x >= right)];
}

function createTypedKeysChip(typedKeys: string, maxWidth: number, { geometry, theme }: SceneStyle): Control {
  const fontSize = fitFontSize(typedKeys, 'system', PREVIEW_FONT_SIZE, maxWidth - STRIP_PADDING);
  const width = Math.min(maxWidth, estimateTextWidth(typedKeys, 'system', fontSize) + 2 * STRIP_PADDING);
  const { height } = geometry.stripFrame;
  const frame = insetFrame({ x: STRIP_PADDING, y: 0, width, height }, 0, (height - CHIP_HEIGHT) / 2);
  const node = createNode('preview-typed', frame, {
    backgroundColor: theme.functionKey,
    cornerRadius: 8,
    contents: [createText(typedKeys, getBounds(frame), { fontSize, color: theme.text })],
    accessibility: describeButton(`Keep ${typedKeys}`),
  });
  const hitFrame = { x: 0, y: 0, width: STRIP_PADDING + width + ARROW_WIDTH, height };
  return { node, hitFrame, pressedColor: theme.pressedKey, action: { type: 'commitPreview' } };
}

function createConversionNode(
  text: string,
  chipFrame: Frame,
  maxRight: number,
  style: SceneStyle,
): SceneNode {
  const { geometry, theme } = style;
  const { height } = geometry.stripFrame;
  const x = chipFrame.x + chipFrame.width;
  const font = getWordFont(text);
  const y = font === 'nastaliq' ? NASTALIQ_OFFSET_Y : 0;
  const textFrame = { x: ARROW_WIDTH, y, width: maxRight - x - ARROW_WIDTH, height };
  const fontSize = fitFontSize(text, font, PREVIEW_FONT_SIZE, textFrame.width);
  const width = ARROW_WIDTH + Math.min(textFrame.width, estimateTextWidth(text, font, fontSize));
  return createNode(
    'preview-converted',
    { x, y: 0, width, height },
    {
      contents: [
        createIcon('go', { x: 0, y: 0, width: ARROW_WIDTH, height }, theme.mutedText, 14),
        createText(text, textFrame, { font, fontSize, color: theme.text, align: 'left' }),
      ],
      accessibility: { label: `Preview ${text}`, role: 'text', isSelected: false },
    },
  );
}
