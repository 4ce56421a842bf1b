import { normalizeUrdu, removeDiacritics } from '@/keyboard/engine/orthography';

/** Removes the differences that a search ignores: letter case, diacritics and confusable Arabic letters. */
export function normalizeSearchText(text: string): string {
  return removeDiacritics(normalizeUrdu(text)).toLowerCase().trim();
}
