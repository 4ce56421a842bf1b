import { createCharacterKey, createCharacterKeys, createUrduPunctuationKey } from './character-keys';
import { BACKSPACE_KEY, createPageKey, SPACE_KEY } from './function-keys';
import type { KeyDefinition, KeyRow } from './types';

const DIGIT_ROW = ['1۱¹½¼', '2۲²', '3۳³¾', '4۴', '5۵', '6۶', '7۷', '8۸', '9۹', '0۰'];

/** The `(` key types the opening bracket in every mode. Right-to-left text mirrors its glyph. */
const SYMBOL_ROW = ['@', '#', '₨$£€₹', '_', '&', '-–—·', '+±', '([{<', ')]}>', '/'];
const QUOTE_KEYS = ['*★', '"“”«»', "'‘’", ':'];
const LATIN_PUNCTUATION_KEYS = [';؛', '!', '?؟'];

const MORE_SYMBOL_ROWS = [
  ['~', '`', '|', '•', '√', 'π', '÷', '×', '<≤«', '>≥»'],
  ['£', '$¢', '€', '¥', '^', '°', '=≠≈', '{', '}', '\\'],
  ['%٪', '©', '®', '™', '✓', '[', ']'],
];

export function getSymbolRows(usesUrduPunctuation: boolean): KeyRow[] {
  const punctuationKeys = usesUrduPunctuation
    ? [createUrduPunctuationKey(';', '؛'), createCharacterKey('!'), createUrduPunctuationKey('?', '؟')]
    : createCharacterKeys(LATIN_PUNCTUATION_KEYS);
  return [
    createCharacterKeys(DIGIT_ROW),
    createCharacterKeys(SYMBOL_ROW),
    [createPageKey('moreSymbols'), ...createCharacterKeys(QUOTE_KEYS), ...punctuationKeys, BACKSPACE_KEY],
  ];
}

export function getMoreSymbolRows(): KeyRow[] {
  const [topRow, middleRow, lowerRow] = MORE_SYMBOL_ROWS.map(createCharacterKeys);
  return [topRow, middleRow, [createPageKey('symbols'), ...lowerRow, BACKSPACE_KEY]];
}

/** Returns all four rows of the number pad, which has what numbers, phone numbers, dates and times need. */
export function getDigitRows(enterKey: KeyDefinition, lettersKey: KeyDefinition | null): KeyRow[] {
  const createDigitKeys = (digits: string): KeyRow =>
    [...digits].map((digit) => ({ ...createCharacterKey(digit), width: 'fill' }));
  const createSignKey = ([text, ...alternates]: string): KeyDefinition => ({
    ...createCharacterKey(text, alternates),
    hint: alternates[0],
    style: 'function',
    width: BACKSPACE_KEY.width,
  });
  const spaceKey: KeyDefinition = {
    ...SPACE_KEY,
    label: { kind: 'caption', text: 'space' },
    style: 'function',
    width: BACKSPACE_KEY.width,
  };
  return [
    [createSignKey('+()'), ...createDigitKeys('123'), createSignKey('-')],
    [createSignKey('/:'), ...createDigitKeys('456'), spaceKey],
    [createSignKey('*%'), ...createDigitKeys('789'), BACKSPACE_KEY],
    [lettersKey ?? createSignKey('#'), ...createDigitKeys(',0.'), enterKey],
  ];
}
