import * as fc from 'fast-check';
import { estimateWidthEm, wrapText } from './text-wrapping';

function getLineTexts(text, wrapWidthEm) {
  return wrapText(text, wrapWidthEm).map((line) => line.text.trimEnd());
}

test('breaks between words', () => {
  expect(getLineTexts('عید مبارک عید مبارک', 4)).toEqual(['عید مبارک', 'عید مبارک']);
});

test('keeps typed line breaks and empty lines', () => {
  expect(getLineTexts('عید\n\nمبارک', 30)).toEqual(['عید', '', 'مبارک']);
});

test('breaks a long run that has no spaces', () => {
  expect(getLineTexts('a'.repeat(96), 15)).toHaveLength(4);
});

test.each(['🇵🇰', '❤️', '🤲🏽', '👨‍👩‍👧'])('does not break a long run inside %s', (emoji) => {
  const lines = getLineTexts(`مبارک${emoji.repeat(30)}`, 8);

  expect(lines.map((line) => line.replaceAll(emoji, ''))).toEqual(['مبارک', '']);
});

test('loses no character of any text', () => {
  fc.assert(
    fc.property(fc.array(fc.oneof(fc.string({ unit: 'grapheme' }), fc.constantFrom(' ', '\n'))), (parts) => {
      const text = parts.join('');

      expect(
        wrapText(text, 8)
          .map((line) => line.text)
          .join(''),
      ).toBe(text);
    }),
  );
});

test('gives vowel marks little width', () => {
  expect(estimateWidthEm('بِسْمِ') - estimateWidthEm('بسم')).toBeLessThan(0.25);
});
