import type { KeyDefinition } from './types';

/** Screen readers say nothing for a combining mark on its own. */
const MARK_NAMES: Record<string, string | undefined> = {
  '\u064E': 'Zabar',
  '\u0650': 'Zer',
  '\u064F': 'Pesh',
  '\u0651': 'Tashdid',
  '\u0652': 'Jazm',
  '\u064B': 'Do zabar',
  '\u064D': 'Do zer',
  '\u0670': 'Khari zabar',
  '\u0656': 'Khari zer',
  '\u0657': 'Ulta pesh',
  '\u0610': 'Sallallahu alaihi wasallam',
  '\u0611': 'Alaihis salam',
  '\u0612': 'Rahmatullah alaih',
  '\u0613': 'Razi Allahu anhu',
  '\u0614': 'Takhallus',
};

export const DOTTED_CIRCLE = '\u25CC';
const BISMILLAH_LIGATURE = '\uFDFD';

export function getCharacterName(text: string): string {
  return MARK_NAMES[text] ?? text;
}

export function isCombiningMark(text: string): boolean {
  return text in MARK_NAMES;
}

/** Returns `text` as a key shows it: a combining mark needs a base, and the bismillah is too wide. */
export function getCharacterLabel(text: string): string {
  if (text === BISMILLAH_LIGATURE) return 'بسم';
  return isCombiningMark(text) ? DOTTED_CIRCLE + text : text;
}

export function createCharacterKey(text: string, alternates: readonly string[] = []): KeyDefinition {
  return {
    action: { type: 'character', text },
    label: { kind: 'character', text: getCharacterLabel(text) },
    accessibilityLabel: getCharacterName(text),
    style: 'character',
    width: 1,
    alternates,
  };
}

/** The first code point of each entry is the key's character, and the others are its alternates. */
export function createCharacterKeys(entries: readonly string[]): KeyDefinition[] {
  return entries.map(([text, ...alternates]) => createCharacterKey(text, alternates));
}

/**
 * Shows `urduMark` but types `asciiMark`, which the typing controller converts after an Urdu word
 * and keeps inside a number or a URL. The popup offers `urduMark` itself.
 */
export function createUrduPunctuationKey(asciiMark: string, urduMark: string): KeyDefinition {
  return { ...createCharacterKey(urduMark, [urduMark]), action: { type: 'character', text: asciiMark } };
}
