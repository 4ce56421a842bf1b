import { normalizeUrdu, removeDiacritics } from '@/keyboard/engine/orthography';

const WORD_OR_EMOJI = /\p{L}+|\p{N}+|\p{Extended_Pictographic}/gu;
const COMBINING_MARKS = /\p{M}/gu;
const URDU_DIGITS = '۰۱۲۳۴۵۶۷۸۹';

/** Characters that an Arabic keyboard lacks, or that change form when the word gets longer. */
const BASE_BY_VARIANT: Record<string, string> = {
  '\u06BE': '\u06C1', // ھ → ہ
  '\u06C3': '\u06C1', // ۃ → ہ
  '\u06D2': '\u06CC', // ے → ی
  '\u06BA': '\u0646', // ں → ن
  ...Object.fromEntries([...URDU_DIGITS].map((digit, value) => [digit, String(value)])),
};
const VARIANTS = new RegExp(`[${Object.keys(BASE_BY_VARIANT).join('')}]`, 'g');

/** Splits `text` into the normalized words that queries and messages are compared by. */
export function extractSearchWords(text: string): string[] {
  // NFKD expands ligatures and detaches madda, hamza and Latin accents.
  const unmarkedText = normalizeUrdu(text).normalize('NFKD').replace(COMBINING_MARKS, '');
  const lowerCaseText = removeDiacritics(normalizeUrdu(unmarkedText)).toLowerCase();
  const baseText = lowerCaseText.replace(VARIANTS, (variant) => BASE_BY_VARIANT[variant]);
  return baseText.match(WORD_OR_EMOJI) ?? [];
}
