import { containsUrduLetter } from '../../engine/orthography';
import { getBounds, insetFrame, type Frame } from '../../layouts/frame';
import type { KeyboardGeometry } from '../../layouts/geometry';
import type { KeyboardIconName } from '../../layouts/icon-name';
import type { Control, ControlAction } from '../control';
import type { KeyboardTheme } from './themes';
import type { Color, SceneFont, SceneIcon, SceneNode, SceneText } from './types';

export type SceneStyle = { geometry: KeyboardGeometry; theme: KeyboardTheme };

export const TRANSPARENT: Color = '#00000000';
const ICON_SIZE = 22;

type TextStyle = Pick<SceneText, 'fontSize' | 'color'> &
  Partial<Pick<SceneText, 'font' | 'align' | 'lineCount'>>;

export function createNode(id: string, frame: Frame, properties: Partial<SceneNode>): SceneNode {
  return {
    id,
    frame,
    backgroundColor: properties.backgroundColor ?? TRANSPARENT,
    cornerRadius: properties.cornerRadius ?? 0,
    shadow: properties.shadow ?? 'none',
    contents: properties.contents ?? [],
    accessibility: properties.accessibility ?? null,
  };
}

export function createText(text: string, frame: Frame, style: TextStyle): SceneText {
  const { fontSize, color, font = 'system', align = 'center', lineCount = 1 } = style;
  return { kind: 'text', frame, text, font, fontSize, color, align, lineCount };
}

/** Centres the icon in `frame`. */
export function createIcon(icon: KeyboardIconName, frame: Frame, color: Color, size = ICON_SIZE): SceneIcon {
  return {
    kind: 'icon',
    frame: insetFrame(frame, (frame.width - size) / 2, (frame.height - size) / 2),
    icon,
    color,
  };
}

export function describeButton(label: string, isSelected = false): SceneNode['accessibility'] {
  return { label, role: 'button', isSelected };
}

export function createLabelNode(id: string, text: string, frame: Frame, style: TextStyle): SceneNode {
  return createNode(id, frame, {
    contents: [createText(text, getBounds(frame), style)],
    accessibility: { label: text, role: 'text', isSelected: false },
  });
}

export function getWordFont(text: string): SceneFont {
  return containsUrduLetter(text) ? 'nastaliq' : 'system';
}

export type ButtonOptions = { id: string; label: string; action: ControlAction; isSelected?: boolean };
export type IconButtonOptions = ButtonOptions & { icon: KeyboardIconName; color?: Color };

export function createIconButton(options: IconButtonOptions, hitFrame: Frame, theme: KeyboardTheme): Control {
  const {
    id,
    icon,
    label,
    action,
    isSelected,
    color = isSelected ? theme.accent : theme.mutedText,
  } = options;
  const diameter = Math.min(hitFrame.width, hitFrame.height - 4, 36);
  const frame = insetFrame(hitFrame, (hitFrame.width - diameter) / 2, (hitFrame.height - diameter) / 2);
  const node = createNode(id, frame, {
    backgroundColor: isSelected ? theme.accentTint : TRANSPARENT,
    cornerRadius: diameter / 2,
    contents: [createIcon(icon, getBounds(frame), color)],
    accessibility: describeButton(label, isSelected),
  });
  return { node, hitFrame, action, pressedColor: theme.pressedKey };
}

export function createPillButton(options: ButtonOptions, hitFrame: Frame, theme: KeyboardTheme): Control {
  const { id, label, action, isSelected } = options;
  const frame = insetFrame(hitFrame, 3, 6);
  const color = isSelected ? theme.textOnAccentFill : theme.text;
  const node = createNode(id, frame, {
    backgroundColor: isSelected ? theme.accentFill : theme.functionKey,
    cornerRadius: frame.height / 2,
    contents: [createText(label, getBounds(frame), { font: 'systemBold', fontSize: 13, color })],
    accessibility: describeButton(label, isSelected),
  });
  return { node, hitFrame, action, pressedColor: isSelected ? theme.pressedAccentFill : theme.pressedKey };
}
