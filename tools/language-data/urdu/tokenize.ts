import { normalizeUrdu } from '@/keyboard/engine/orthography';

/** Stands for a number or a foreign word, so that no bigram joins the words around it. */
export const FOREIGN_WORD = '<foreign>';

/** Every mark except do zabar and khari zabar, which belong to standard spellings (مثلاً, اعلیٰ). */
const OPTIONAL_MARKS = /[\u0610-\u061A\u064C-\u065F\u0640\u200D-\u200F]/g;
const URDU_WORD = /^(?:[ءآؤئابپتٹثجچحخدڈذرڑزژسشصضطظعغفقکگلمنںوہھیےۃ][\u064B\u0670]?)+$/;
const TOKEN = /[\p{L}\p{M}\p{N}]+/gu;
const SENTENCE_END = /[۔؟!?]/;

export function tokenizeUrdu(text: string): string[] {
  const normalizedText = normalizeUrdu(text.normalize('NFKC'))
    .replace(OPTIONAL_MARKS, '')
    .replaceAll('لل\u0670ہ', 'للہ')
    .replaceAll('ۂ', 'ہ')
    .replaceAll('ۓ', 'ئے')
    .replace(/[أإ]/g, 'ا');
  return (normalizedText.match(TOKEN) ?? []).map((token) => (URDU_WORD.test(token) ? token : FOREIGN_WORD));
}

export function tokenizeSentences(text: string): string[][] {
  return text
    .split(SENTENCE_END)
    .map(tokenizeUrdu)
    .filter((words) => words.length > 0);
}
