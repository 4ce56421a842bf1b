import { removeLastCharacter } from './characters';

test.each([
  ['a joined family', '👨‍👩‍👧‍👦'],
  ['a joined emoji with a skin tone', '👩🏽‍⚕️'],
  ['an emoji with a variation selector', '❤️'],
  ['a keycap', '1️⃣'],
  ['a flag', '🇵🇰'],
  ['a subdivision flag', '🏴\u{E0067}\u{E0062}\u{E0065}\u{E006E}\u{E0067}\u{E007F}'],
])('removes %s as one character from a run of them', (_description, emoji) => {
  expect(removeLastCharacter(emoji.repeat(20))).toBe(emoji.repeat(19));
});

test('removes a vowel mark and keeps its letter', () => {
  expect(removeLastCharacter('مثلاً')).toBe('مثلا');
});

test('returns an empty text unchanged', () => {
  expect(removeLastCharacter('')).toBe('');
});
