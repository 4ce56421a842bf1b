import * as fc from 'fast-check';
import { splitText } from './split-text';

test('keeps text of exactly maxLength whole', () => {
  expect(splitText('ایک۔ دو', 7)).toEqual(['ایک۔ دو']);
});

test('prefers a sentence end to a later clause end', () => {
  expect(splitText('ایک۔ دو، تین چار', 12)).toEqual(['ایک۔', 'دو، تین چار']);
});

test('splits unpunctuated text between words', () => {
  expect(splitText('ایک دو تین چار', 8)).toEqual(['ایک دو', 'تین چار']);
});

test('does not split at a decimal point', () => {
  expect(splitText('کل 2.5 کلو آٹا', 10)).toEqual(['کل 2.5 کلو', 'آٹا']);
});

test('fits any text into parts without losing a character', () => {
  const texts = fc.string({ unit: fc.constantFrom(...'ابپ۔، \n'), maxLength: 80, size: 'max' });

  fc.assert(
    fc.property(texts, fc.integer({ min: 1, max: 20 }), (text, maxLength) => {
      const parts = splitText(text, maxLength);

      expect(parts.filter((part) => part.trim() === '' || part.length > maxLength)).toEqual([]);
      expect(parts.join('').replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
    }),
  );
});
