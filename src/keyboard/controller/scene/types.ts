import type { UrduFont } from '@/styles/urdu-fonts';
import type { Frame } from '../../layouts/frame';
import type { KeyboardIconName } from '../../layouts/icon-name';
import type { KeyboardThemeName } from './themes';

/** `#RRGGBB` or `#RRGGBBAA`. */
export type Color = string;

export type SceneFont = 'system' | 'systemBold' | UrduFont;

/** Centred vertically in `frame`, which does not clip it. Text past `lineCount` ends in an ellipsis. */
export type SceneText = {
  kind: 'text';
  frame: Frame;
  text: string;
  font: SceneFont;
  /** Final: a view does not apply the system's font scale. */
  fontSize: number;
  color: Color;
  align: 'left' | 'center' | 'right';
  lineCount: number;
};

/** Fills `frame`, which is square. */
export type SceneIcon = { kind: 'icon'; frame: Frame; icon: KeyboardIconName; color: Color };

export type SceneContent = SceneText | SceneIcon;

/** A rounded rectangle. Its frame is relative to the keyboard, and its contents' frames to the node. */
export type SceneNode = {
  /** Unique within the scene. */
  id: string;
  frame: Frame;
  backgroundColor: Color;
  cornerRadius: number;
  /** `key` is a sharp line below the node; `popup` is a blurred shadow. */
  shadow: 'none' | 'key' | 'popup';
  contents: readonly SceneContent[];
  /** Null for a decoration, which screen readers skip. */
  accessibility: { label: string; role: 'button' | 'text'; isSelected: boolean } | null;
};

export type SceneLayer = readonly SceneNode[];

export type GridCell = { text: string; font: SceneFont; accessibilityLabel: string };

/** A vertically scrolling list of equal cells, filled left to right. It handles its own touches. */
export type SceneGrid = {
  /** A view scrolls back to the top when this changes. */
  id: string;
  frame: Frame;
  columnCount: number;
  rowHeight: number;
  /** Drawn in each cell, relative to the cell, with the cell's text and font in its one text content. */
  cellTemplate: SceneNode;
  pressedColor: Color;
  cells: readonly GridCell[];
};

/**
 * Everything that a view draws, as JSON. From back to front: `header`, `keys`, `grid`, `overlay`.
 * Each of the four is the same object until it changes, and a keystroke changes only `header` and
 * `overlay`. Nothing extends past the keyboard's bounds.
 */
export type KeyboardScene = {
  width: number;
  height: number;
  themeName: KeyboardThemeName;
  backgroundColor: Color;
  /** The preview strip and the candidates, or a panel's tabs. */
  header: SceneLayer;
  keys: SceneLayer;
  grid: SceneGrid | null;
  /** Pressed keys, key previews and popups. */
  overlay: SceneLayer;
  /** While true, touches on the grid go to `handleTouch`, and screen readers see only the overlay. */
  isOverlayModal: boolean;
  /** Where iOS puts a transparent button that switches keyboards. `keys` draws its key. */
  nextKeyboardKeyFrame: Frame | null;
  /** While set, the layers are empty and the view shows its voice input instead. */
  voiceSession: { id: number; isIncognito: boolean } | null;
};
