import type { KeyboardMode } from '@/persistence/settings-store';
import { createCharacterKey, isCombiningMark } from './character-keys';
import { BACKSPACE_KEY, createIconKey } from './function-keys';
import type { KeyDefinition, KeyRow, ShiftState } from './types';

/** Each entry is a letter followed by its accented forms, which only English mode offers. */
const LATIN_ROWS = [
  ['q', 'w', 'eéèêëē', 'r', 't', 'y', 'uúùûüū', 'iíìîïī', 'oóòôöõ', 'p'],
  ['aáàâäãā', 'sß', 'd', 'f', 'g', 'h', 'j', 'k', 'l'],
  ['z', 'x', 'cç', 'v', 'b', 'nñ', 'm'],
];

type UrduKey = { letter: string; shifted: string; others?: string };

/** The CRULP phonetic layout. Where it has no second letter, Shift gives a mark. */
const URDU_ROWS: readonly (readonly UrduKey[])[] = [
  [
    { letter: 'ق', shifted: '\u0652' },
    { letter: 'و', shifted: 'ؤ' },
    { letter: 'ع', shifted: '\u0611' },
    { letter: 'ر', shifted: 'ڑ', others: '\u0613\u0612' },
    { letter: 'ت', shifted: 'ٹ', others: '\u0614' },
    { letter: 'ے', shifted: 'ۓ' },
    { letter: 'ء', shifted: 'ئ' },
    { letter: 'ی', shifted: '\u0650', others: '\u0670\u0656\u064D' },
    { letter: 'ہ', shifted: 'ۃ', others: 'ۂ' },
    { letter: 'پ', shifted: '\u064F', others: '\u0657' },
  ],
  [
    { letter: 'ا', shifted: 'آ', others: '\u064E\u064B\u0670' },
    { letter: 'س', shifted: 'ص', others: '\u0610\uFDFA' },
    { letter: 'د', shifted: 'ڈ' },
    { letter: 'ف', shifted: '\u064B' },
    { letter: 'گ', shifted: 'غ' },
    { letter: 'ح', shifted: 'ھ', others: '\u0612' },
    { letter: 'ج', shifted: 'ض', others: '\uFDFB' },
    { letter: 'ک', shifted: 'خ' },
    { letter: 'ل', shifted: '\u0651' },
  ],
  [
    { letter: 'ز', shifted: 'ذ', others: '\u064E\u0650' },
    { letter: 'ش', shifted: 'ژ', others: '\u0651' },
    { letter: 'چ', shifted: 'ث' },
    { letter: 'ط', shifted: 'ظ' },
    { letter: 'ب', shifted: '\u064E', others: '\uFDFD' },
    { letter: 'ن', shifted: 'ں' },
    { letter: 'م', shifted: '\u0670', others: '\uFDFA' },
  ],
];

/** By column of the top row. */
const ASCII_DIGITS = '1234567890';
const URDU_DIGITS = '۱۲۳۴۵۶۷۸۹۰';

const SHIFT_KEYS: Record<ShiftState, KeyDefinition> = {
  off: createIconKey('shift', 'Shift', { type: 'shift' }),
  on: { ...createIconKey('shiftActive', 'Shift', { type: 'shift' }), style: 'selected' },
  locked: { ...createIconKey('capsLock', 'Caps lock', { type: 'shift' }), style: 'selected' },
};

/** Returns the three rows above the space bar. */
export function getLetterRows(mode: KeyboardMode, shiftState: ShiftState): KeyRow[] {
  const isShifted = shiftState !== 'off';
  const [topRow, middleRow, lowerRow] =
    mode === 'urdu' ? getUrduRows(isShifted) : getLatinRows(isShifted, mode);
  const shiftKey: KeyDefinition = { ...SHIFT_KEYS[shiftState], longPressAction: { type: 'lockCaps' } };
  return [topRow, middleRow, [shiftKey, ...lowerRow, BACKSPACE_KEY]];
}

function getLatinRows(isShifted: boolean, mode: KeyboardMode): KeyRow[] {
  return LATIN_ROWS.map((row, rowIndex) =>
    row.map(([letter, ...accentedLetters], columnIndex): KeyDefinition => {
      const digits = rowIndex === 0 ? getDigits(columnIndex, mode) : [];
      const alternates = mode === 'english' ? [...digits, ...accentedLetters] : digits;
      const applyShift = (text: string): string => (isShifted ? text.toUpperCase() : text);
      return {
        ...createCharacterKey(applyShift(letter), alternates.map(applyShift)),
        action: { type: 'character', text: letter, shiftedText: letter.toUpperCase() },
        hint: digits[0],
      };
    }),
  );
}

function getUrduRows(isShifted: boolean): KeyRow[] {
  return URDU_ROWS.map((row, rowIndex) =>
    row.map(({ letter, shifted, others = '' }, columnIndex): KeyDefinition => {
      const [text, secondText] = isShifted ? [shifted, letter] : [letter, shifted];
      const digits = rowIndex === 0 ? getDigits(columnIndex, 'urdu') : [];
      return {
        ...createCharacterKey(text, [secondText, ...others, ...digits]),
        action: { type: 'character', text: letter, shiftedText: shifted },
        // A mark is illegible at the size of a hint, and as a label it would overlap the hint.
        hint: isCombiningMark(shifted) ? undefined : secondText,
      };
    }),
  );
}

function getDigits(columnIndex: number, mode: KeyboardMode): string[] {
  const asciiDigit = ASCII_DIGITS[columnIndex];
  return mode === 'english' ? [asciiDigit] : [asciiDigit, URDU_DIGITS[columnIndex]];
}
