import { getCharacterLabel, getCharacterName } from '../../layouts/character-keys';
import { getBounds, getColumnFrame, insetFrame, type Frame } from '../../layouts/frame';
import type { KeyboardGeometry } from '../../layouts/geometry';
import type { Control, Popup } from '../control';
import type { Press } from '../touch-tracker';
import { EMOJI_FONT_SIZE } from './emoji-panel';
import { createCharacterText, KEY_CORNER_RADIUS, KEY_FONT_SIZE } from './keys';
import { createNode, describeButton, type SceneStyle } from './nodes';
import { fitFontSize } from './text-width';
import type { KeyboardTheme } from './themes';
import type { GridCell, SceneNode } from './types';

const POPUP_PADDING = 4;
const POPUP_CORNER_RADIUS = 11;
const MAX_OPTION_WIDTH = 42;
const KEY_PREVIEW_FONT_SIZE = 29;

type PopupOption = Pick<Control, 'action'> & { label: string; accessibilityLabel: string; fontSize: number };
type PopupDefinition = { id: string; options: PopupOption[]; anchorFrame: Frame; isReversed: boolean };

export function createAlternatesPopup({ node, alternates = [] }: Control, style: SceneStyle): Popup {
  const maxWidth = MAX_OPTION_WIDTH - POPUP_PADDING;
  const fontSize = Math.min(
    ...alternates.map((text) => fitFontSize(text, 'system', KEY_FONT_SIZE, maxWidth)),
  );
  const options = alternates.map((text): PopupOption => ({
    action: { type: 'character', text },
    label: getCharacterLabel(text),
    accessibilityLabel: getCharacterName(text),
    fontSize,
  }));
  // The first option is above the key, and the others extend towards the middle of the keyboard.
  const extendsLeft = node.frame.x + node.frame.width / 2 > style.geometry.width / 2;
  const centerOffset = ((extendsLeft ? -1 : 1) * (options.length - 1) * MAX_OPTION_WIDTH) / 2;
  const anchorFrame = { ...node.frame, x: node.frame.x + centerOffset };
  return createPopup({ id: `popup-${node.id}`, options, anchorFrame, isReversed: extendsLeft }, style);
}

export function createSkinTonePopup(
  variants: readonly GridCell[],
  cellFrame: Frame,
  style: SceneStyle,
): Popup {
  const options = variants.map(({ text, accessibilityLabel }): PopupOption => ({
    action: { type: 'insertEmoji', text },
    label: text,
    accessibilityLabel,
    fontSize: EMOJI_FONT_SIZE,
  }));
  return createPopup({ id: 'popup-skin-tones', options, anchorFrame: cellFrame, isReversed: false }, style);
}

/** Dims the keyboard behind a popup that stays open, and closes it when touched. */
export function createPopupBackdrop({ geometry, theme }: SceneStyle): Control {
  const frame = { x: 0, y: 0, width: geometry.width, height: geometry.height };
  const node = createNode('popup-backdrop', frame, {
    backgroundColor: `${theme.background}99`,
    accessibility: describeButton('Close options'),
  });
  return { node, hitFrame: frame, pressedColor: node.backgroundColor, action: { type: 'closePopup' } };
}

/** Draws each pressed control again above its layer, so that the layer itself does not change. */
export function createPressNodes(
  presses: readonly Press[],
  allowsKeyPreview: boolean,
  style: SceneStyle,
): SceneNode[] {
  const pressedNodes = presses.map(({ control }, index): SceneNode => ({
    ...control.node,
    id: `pressed-${index}`,
    backgroundColor: control.pressedColor,
    shadow: 'none',
    accessibility: null,
  }));
  const lastPress = presses.at(-1);
  if (lastPress?.popup) {
    const { popup, selectedOptionIndex } = lastPress;
    const optionNodes = popup.options.map(({ node }, index) =>
      index === selectedOptionIndex ? highlightOption(node, style.theme) : node,
    );
    return [...pressedNodes, popup.background, ...optionNodes];
  }
  return lastPress && allowsKeyPreview
    ? [...pressedNodes, ...createKeyPreview(lastPress.control, style)]
    : pressedNodes;
}

function highlightOption(node: SceneNode, theme: KeyboardTheme): SceneNode {
  const contents = node.contents.map((content) => ({ ...content, color: theme.textOnAccentFill }));
  return { ...node, backgroundColor: theme.accentFill, contents };
}

function createKeyPreview({ node, action }: Control, { geometry, theme }: SceneStyle): SceneNode[] {
  const [label] = node.contents;
  if (action.type !== 'character' || label.kind !== 'text') return [];
  const frame = getFrameAbove(node.frame, node.frame.width + 14, geometry);
  const text = createCharacterText(label.text, getBounds(frame), KEY_PREVIEW_FONT_SIZE, theme.text);
  return [{ ...createPopupBackground('key-preview', frame, theme), contents: [text] }];
}

function createPopup(
  { id, options, anchorFrame, isReversed }: PopupDefinition,
  { geometry, theme }: SceneStyle,
): Popup {
  const width = Math.min(
    options.length * MAX_OPTION_WIDTH + 2 * POPUP_PADDING,
    geometry.width - 2 * POPUP_PADDING,
  );
  const popupFrame = getFrameAbove(anchorFrame, width, geometry);
  const optionsFrame = insetFrame(popupFrame, POPUP_PADDING, POPUP_PADDING);

  return {
    background: createPopupBackground(id, popupFrame, theme),
    options: options.map(({ action, label, accessibilityLabel, fontSize }, index) => {
      const columnIndex = isReversed ? options.length - 1 - index : index;
      const frame = getColumnFrame(optionsFrame, columnIndex, options.length);
      const node = createNode(`${id}-${index}`, frame, {
        cornerRadius: KEY_CORNER_RADIUS,
        contents: [createCharacterText(label, getBounds(frame), fontSize, theme.text)],
        accessibility: describeButton(accessibilityLabel),
      });
      return { node, hitFrame: frame, pressedColor: theme.accentFill, action };
    }),
  };
}

function createPopupBackground(id: string, frame: Frame, theme: KeyboardTheme): SceneNode {
  return createNode(id, frame, {
    backgroundColor: theme.popup,
    cornerRadius: POPUP_CORNER_RADIUS,
    shadow: 'popup',
  });
}

/** Returns a frame one row high, centred above `anchorFrame` as far as the keyboard's bounds allow. */
function getFrameAbove(anchorFrame: Frame, width: number, geometry: KeyboardGeometry): Frame {
  const centeredX = anchorFrame.x + (anchorFrame.width - width) / 2;
  return {
    x: Math.max(POPUP_PADDING, Math.min(centeredX, geometry.width - width - POPUP_PADDING)),
    y: Math.max(0, anchorFrame.y - geometry.rowHeight - POPUP_PADDING),
    width,
    height: geometry.rowHeight,
  };
}
