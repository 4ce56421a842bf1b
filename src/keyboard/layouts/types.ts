import type { KeyboardMode } from '@/persistence/settings-store';
import type { EnterAction, FieldType } from '../controller/input-field';
import type { EmojiTabId } from '../controller/panel';
import type { LatinState } from '../controller/typing/types';
import type { KeyboardIconName } from './icon-name';

export type KeyPage = 'letters' | 'symbols' | 'moreSymbols' | 'digits';

export type ShiftState = 'off' | 'on' | 'locked';

/** Everything that decides which keys show. */
export type LayoutOptions = {
  page: KeyPage;
  mode: KeyboardMode;
  canChangeMode: boolean;
  latinState: LatinState;
  shiftState: ShiftState;
  fieldType: FieldType;
  enterAction: EnterAction;
  needsNextKeyboardKey: boolean;
};

export type KeyAction =
  /** `shiftedText` replaces `text` if Shift is active when the key is applied. */
  | { type: 'character'; text: string; shiftedText?: string }
  | { type: 'space' }
  | { type: 'backspace' }
  | { type: 'enter' }
  | { type: 'shift' }
  | { type: 'lockCaps' }
  | { type: 'cycleMode' }
  | { type: 'cycleLatinState' }
  | { type: 'showPage'; page: KeyPage }
  | { type: 'showEmoji' }
  | { type: 'showEmojiTab'; tabId: EmojiTabId }
  | { type: 'searchEmoji'; query: string }
  | { type: 'showKeyboardPicker' };

export type KeyLabel =
  | { kind: 'character'; text: string }
  /** The name of a page, as in `?123`. */
  | { kind: 'title'; text: string }
  /** The name of the mode, on the space bar. */
  | { kind: 'caption'; text: string }
  | { kind: 'icon'; icon: KeyboardIconName };

export type KeyDefinition = {
  action: KeyAction;
  label: KeyLabel;
  accessibilityLabel: string;
  style: 'character' | 'function' | 'selected' | 'accent';
  /** In tenths of the row. A `fill` key takes what the other keys of its row leave. */
  width: number | 'fill';
  /** The characters of the long-press popup. The first is selected when it opens. */
  alternates?: readonly string[];
  hint?: string;
  longPressAction?: KeyAction;
};

export type KeyRow = readonly KeyDefinition[];
