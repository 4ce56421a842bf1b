import { Standardizer } from './standardizer';

function standardizeWord(word, counts, overrides = {}) {
  const standardizer = new Standardizer({
    markedWordCounts: new Map(),
    textCounts: new Map(Object.entries(counts)),
    standardByVariant: new Map(),
    protectedWords: new Set(),
    ...overrides,
  });
  return standardizer.standardizeWord(word).join(' ');
}

test('splits a word that mostly occurs with a space', () => {
  expect(standardizeWord('کردیا', { کردیا: 10, 'کر دیا': 50 })).toBe('کر دیا');
});

test('needs more evidence to split after a joining letter', () => {
  expect(standardizeWord('سینے', { سینے: 10, 'سی نے': 50 })).toBe('سینے');
});

test('does not split a protected word', () => {
  expect(standardizeWord('جوان', { جوان: 10, 'جو ان': 50 }, { protectedWords: new Set(['جوان']) })).toBe(
    'جوان',
  );
});

test('restores the letters of a joined future suffix', () => {
  expect(standardizeWord('کرینگے', { کرینگے: 10, 'کریں گے': 50 })).toBe('کریں گے');
});

test('prefers yeh to hamza even where hamza is more frequent', () => {
  expect(standardizeWord('لئے', { لئے: 50, لیے: 30 })).toBe('لیے');
});

test('adds a diacritic that the word usually has', () => {
  expect(standardizeWord('مثلا', { مثلا: 10 }, { markedWordCounts: new Map([['مثلاً', 8]]) })).toBe('مثلاً');
});
