import type { KeyboardMode } from '@/persistence/settings-store';
import type { KeyboardIconName } from './icon-name';
import type { KeyAction, KeyDefinition, KeyPage, KeyRow } from './types';

const WIDE_KEY_WIDTH = 1.5;

/** The zero-width non-joiner keeps the letters separate; spaces would overflow the key at 320 dp. */
const URDU_LETTERS_LABEL = 'اب\u200Cپ';

const PAGE_LABELS: Record<KeyPage, { text: string; accessibilityLabel: string }> = {
  letters: { text: 'ABC', accessibilityLabel: 'Letters' },
  symbols: { text: '?123', accessibilityLabel: 'Symbols' },
  moreSymbols: { text: '=\\<', accessibilityLabel: 'More symbols' },
  digits: { text: '123', accessibilityLabel: 'Number pad' },
};

export function createIconKey(
  icon: KeyboardIconName,
  accessibilityLabel: string,
  action: KeyAction,
): KeyDefinition {
  return {
    action,
    label: { kind: 'icon', icon },
    accessibilityLabel,
    style: 'function',
    width: WIDE_KEY_WIDTH,
  };
}

export function createPageKey(page: KeyPage): KeyDefinition {
  const { text, accessibilityLabel } = PAGE_LABELS[page];
  return {
    action: { type: 'showPage', page },
    label: { kind: 'title', text },
    accessibilityLabel,
    style: 'function',
    width: WIDE_KEY_WIDTH,
  };
}

export function createLettersKey(mode: KeyboardMode): KeyDefinition {
  const key = createPageKey('letters');
  return mode === 'urdu' ? { ...key, label: { kind: 'title', text: URDU_LETTERS_LABEL } } : key;
}

export const BACKSPACE_KEY = createIconKey('backspace', 'Backspace', { type: 'backspace' });

export const SPACE_KEY: KeyDefinition = {
  action: { type: 'space' },
  longPressAction: { type: 'showKeyboardPicker' },
  label: { kind: 'caption', text: '' },
  accessibilityLabel: 'Space',
  style: 'character',
  width: 'fill',
};

/** The row below a panel. */
export function getPanelRow(mode: KeyboardMode): KeyRow {
  return [createLettersKey(mode), SPACE_KEY, BACKSPACE_KEY];
}

/** Search and Recent are in this row so that each category tab above is wide enough for a thumb. */
export function getEmojiPanelRow(mode: KeyboardMode, isRecentSelected: boolean): KeyRow {
  const recentKey = createIconKey('recent', 'Recent', { type: 'showEmojiTab', tabId: 'recent' });
  return [
    createLettersKey(mode),
    isRecentSelected ? { ...recentKey, style: 'selected' } : recentKey,
    SPACE_KEY,
    createIconKey('search', 'Search emoji', { type: 'searchEmoji', query: '' }),
    BACKSPACE_KEY,
  ];
}
