/**
 * In order: a flag; a keycap; a pictograph with its variation selectors, skin tones, tags and joined
 * pictographs; CRLF; any other code point. Unlike in a Unicode grapheme cluster, an Urdu vowel mark
 * is a character of its own, so that backspace removes it and keeps its letter.
 */
const CHARACTER =
  /[\u{1F1E6}-\u{1F1FF}]{2}|[\d#*]\uFE0F?\u20E3|\p{Extended_Pictographic}(?:\uFE0E|\uFE0F|[\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}]|\u200D\p{Extended_Pictographic})*|\r\n|[^]/gu;

/** In UTF-16 code units. Longer than any emoji, and a multiple of 4 so that a run of flags stays paired. */
const SCAN_LENGTH = 32;

export function splitCharacters(text: string): string[] {
  return text.match(CHARACTER) ?? [];
}

/** Returns the text that one backspace removes from the end of `text`. */
export function getLastCharacter(text: string): string {
  return splitCharacters(text.slice(-SCAN_LENGTH)).at(-1) ?? '';
}

export function getFirstCharacter(text: string): string {
  return splitCharacters(text.slice(0, SCAN_LENGTH)).at(0) ?? '';
}

export function removeLastCharacter(text: string): string {
  return text.slice(0, text.length - getLastCharacter(text).length);
}
