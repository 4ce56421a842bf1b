import type { MessageCategory } from '@/persistence/quick-message-store';
import { containsPoint, type Frame, type Point } from '../layouts/frame';
import type { KeyAction } from '../layouts/types';
import type { EmojiTabId } from './panel';
import type { Color, SceneNode } from './scene/types';

export type PanelAction =
  | { type: 'showEmoji' }
  | { type: 'showEmojiTab'; tabId: EmojiTabId }
  | { type: 'searchEmoji'; query: string }
  | { type: 'showEmojiResults'; query: string }
  | { type: 'showMessages'; category: MessageCategory }
  | { type: 'showMoreCandidates' }
  | { type: 'confirmForgetCandidate'; text: string }
  | { type: 'startVoiceInput' }
  | { type: 'openSettings' }
  | { type: 'closePanel' };

export type ControlAction =
  | KeyAction
  | PanelAction
  | { type: 'pickCandidate'; text: string }
  | { type: 'forgetCandidate'; text: string }
  | { type: 'commitPreview' }
  | { type: 'insertEmoji'; text: string }
  | { type: 'insertPhrase'; text: string }
  | { type: 'hideKeyboard' }
  | { type: 'closePopup' };

/** A node together with what touching it does. Only the node reaches the view. */
export type Control = {
  node: SceneNode;
  hitFrame: Frame;
  pressedColor: Color;
  action: ControlAction;
  longPressAction?: ControlAction;
  /** The characters of the long-press popup. */
  alternates?: readonly string[];
};

export type SceneElement = Control | { node: SceneNode };

export type Popup = { background: SceneNode; options: readonly Control[] };

export function isControl(element: SceneElement): element is Control {
  return 'action' in element;
}

export function findControlAt(controls: readonly Control[], point: Point): Control | undefined {
  return controls.find(({ hitFrame }) => containsPoint(hitFrame, point));
}
