import { containsUrduLetter, normalizeUrdu, removeDiacritics } from './orthography';

test('replaces confusable Arabic letters', () => {
  expect(normalizeUrdu('\u0643\u064A\u0627 \u0647\u06D2')).toBe('کیا ہے');
});

test('replaces Arabic digits with Urdu digits', () => {
  expect(normalizeUrdu('\u0664\u0667')).toBe('\u06F4\u06F7');
});

test('composes a decomposed hamza on yeh', () => {
  expect(normalizeUrdu('\u064A\u0654')).toBe('\u0626');
});

test('does not expand a ligature', () => {
  expect(normalizeUrdu('ﷺ')).toBe('ﷺ');
});

test('removes vowel marks', () => {
  expect(removeDiacritics('مثلاً')).toBe('مثلا');
});

test('does not count Urdu punctuation as a letter', () => {
  expect(containsUrduLetter('ok؟')).toBe(false);
});
