import { estimateVerbFormFrequencies } from './verb-forms';

function listForms(words, offensiveWords = []) {
  const wordFrequencies = new Map(words.map((word) => [word, 1]));
  return [...estimateVerbFormFrequencies(wordFrequencies, new Set(offensiveWords)).keys()];
}

test('inflects a stem that ends in a consonant', () => {
  expect(listForms(['نکلنا', 'نکلنے', 'نکلتے'])).toContain('نکلوں');
});

test('inflects a stem that ends in a vowel', () => {
  expect(listForms(['سلانا', 'سلانے', 'سلاتے'])).toContain('سلاؤں');
});

test('inflects a causative of which one form is known', () => {
  expect(listForms(['دھلنا', 'دھلنے', 'دھلتے', 'دھلوایا'])).toContain('دھلوانے');
});

test('does not inflect an adjective that ends like an infinitive', () => {
  expect(listForms(['پرانا', 'پرانے', 'پرانی'])).toEqual([]);
});

test('does not inflect a verb that has an offensive form', () => {
  expect(listForms(['نکلنا', 'نکلنے', 'نکلتے'], ['نکلنا'])).toEqual([]);
});
