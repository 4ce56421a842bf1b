/** Arabic code points that look like Urdu ones but break search and joining, with their Urdu forms. */
const URDU_FORM_BY_CONFUSABLE: Record<string, string> = {
  '\u064A': '\u06CC', // ي → ی
  '\u0649': '\u06CC', // ى → ی
  '\u0643': '\u06A9', // ك → ک
  '\u0647': '\u06C1', // ه → ہ
  '\u06C0': '\u06C2', // ۀ → ۂ
  '\u0629': '\u06C3', // ة → ۃ
};
const CONFUSABLE_LETTERS = /[\u064A\u0649\u0643\u0647\u06C0\u0629]/g;
const ARABIC_DIGITS = /[\u0660-\u0669]/g;
const URDU_DIGIT_OFFSET = 0x06f0 - 0x0660;
/** Honorific signs, vowel marks, tatweel, and joining and direction controls. */
const DIACRITICS = /[\u0610-\u061A\u064B-\u065F\u0670\u0640\u200C-\u200F]/g;
const URDU_LETTER = /[\u0621-\u063A\u0641-\u064A\u0671-\u06D3]/;

/** Returns `text` in NFC with Urdu letters and digits. Not for Arabic quotations. */
export function normalizeUrdu(text: string): string {
  // Composing first keeps a decomposed ئ intact; composing last joins ہ with a following hamza.
  return text
    .normalize('NFC')
    .replace(CONFUSABLE_LETTERS, (letter) => URDU_FORM_BY_CONFUSABLE[letter])
    .replace(ARABIC_DIGITS, (digit) => String.fromCharCode(digit.charCodeAt(0) + URDU_DIGIT_OFFSET))
    .normalize('NFC');
}

export function removeDiacritics(text: string): string {
  return text.replace(DIACRITICS, '');
}

export function containsUrduLetter(text: string): boolean {
  return URDU_LETTER.test(text);
}
