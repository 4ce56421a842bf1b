import type { KeyboardMode } from '@/persistence/settings-store';
import type { EnterAction } from '../controller/input-field';
import { createCharacterKey, createUrduPunctuationKey } from './character-keys';
import { createIconKey, createLettersKey, createPageKey, SPACE_KEY } from './function-keys';
import type { KeyDefinition, KeyRow, LayoutOptions } from './types';

const NARROW_KEY_WIDTH = 1.08;

const MODE_NAMES: Record<KeyboardMode, string> = { roman: 'Roman → اردو', urdu: 'اردو', english: 'English' };
const LATIN_STATE_NAMES = { nextWord: 'Latin: one word', locked: 'Latin lock' };

const ENTER_LABELS: Record<EnterAction, string> = {
  newline: 'Enter',
  go: 'Go',
  search: 'Search',
  send: 'Send',
  next: 'Next field',
  previous: 'Previous field',
  done: 'Done typing',
};

const DOMAIN_ENDINGS = ['.com', '.pk', '.org', '.net', '.edu'];

const NEXT_KEYBOARD_KEY: KeyDefinition = {
  ...createIconKey('globe', 'Next keyboard', { type: 'showKeyboardPicker' }),
  width: NARROW_KEY_WIDTH,
};

export function createEnterKey(enterAction: EnterAction): KeyDefinition {
  return { ...createIconKey(enterAction, ENTER_LABELS[enterAction], { type: 'enter' }), style: 'accent' };
}

export function usesUrduPunctuation({ mode, latinState, fieldType }: LayoutOptions): boolean {
  return mode !== 'english' && latinState === 'off' && fieldType !== 'url';
}

export function getBottomRow(options: LayoutOptions): KeyRow {
  const toNarrowKey = (key: KeyDefinition): KeyDefinition => ({
    ...key,
    style: key.style === 'character' ? 'function' : key.style,
    width: NARROW_KEY_WIDTH,
  });
  const isLetterPage = options.page === 'letters';
  const leadingKeys = isLetterPage
    ? [options.canChangeMode ? createModeKey(options) : createCommaKey(options), createShortcutKey(options)]
    : [createCommaKey(options), createPageKey('digits')];
  return [
    isLetterPage ? createPageKey('symbols') : createLettersKey(options.mode),
    ...(options.needsNextKeyboardKey ? [NEXT_KEYBOARD_KEY] : []),
    ...leadingKeys.map(toNarrowKey),
    createSpaceKey(options),
    toNarrowKey(createFullStopKey(options)),
    createEnterKey(options.enterAction),
  ];
}

function createModeKey({ latinState, needsNextKeyboardKey }: LayoutOptions): KeyDefinition {
  // iOS reserves the globe for its own next-keyboard key.
  const unlockedIcon = needsNextKeyboardKey ? 'language' : 'globe';
  const icon = latinState === 'locked' ? 'lock' : unlockedIcon;
  return {
    ...createIconKey(icon, 'Switch language', { type: 'cycleMode' }),
    longPressAction: { type: 'cycleLatinState' },
    style: latinState === 'off' ? 'function' : 'selected',
  };
}

function createShortcutKey({ fieldType }: LayoutOptions): KeyDefinition {
  if (fieldType === 'email') return createCharacterKey('@');
  if (fieldType === 'url') return createCharacterKey('/');
  return createIconKey('smileys', 'Emoji', { type: 'showEmoji' });
}

function createSpaceKey({ mode, latinState }: LayoutOptions): KeyDefinition {
  const text = latinState === 'off' ? MODE_NAMES[mode] : LATIN_STATE_NAMES[latinState];
  return { ...SPACE_KEY, label: { kind: 'caption', text } };
}

function createCommaKey(options: LayoutOptions): KeyDefinition {
  return usesUrduPunctuation(options) ? createUrduPunctuationKey(',', '،') : createCharacterKey(',');
}

function createFullStopKey(options: LayoutOptions): KeyDefinition {
  if (options.fieldType === 'email' || options.fieldType === 'url') {
    return createCharacterKey('.', DOMAIN_ENDINGS);
  }
  return usesUrduPunctuation(options)
    ? { ...createUrduPunctuationKey('.', '۔'), alternates: ['،', '؟', '!', '؛', ':', '-'], hint: '،' }
    : { ...createCharacterKey('.', [',', '?', '!', "'", ':', '-']), hint: ',' };
}
