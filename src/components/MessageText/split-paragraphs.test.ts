import { BUILT_IN_MESSAGES_BY_CATEGORY } from '@/constants/built-in-messages';
import { splitParagraphs } from './split-paragraphs';

const [dua] = BUILT_IN_MESSAGES_BY_CATEGORY.islamic;

test('splits a dua into its Arabic, meaning and reference', () => {
  expect(splitParagraphs(dua).map(({ kind }) => kind)).toEqual(['arabic', 'urdu', 'reference']);
});

test('keeps consecutive Urdu lines in one paragraph', () => {
  expect(splitParagraphs({ text: 'سلام\n\nکیا حال ہے' })).toEqual([
    { kind: 'urdu', text: 'سلام\n\nکیا حال ہے' },
  ]);
});

test('treats a line with occasional vowel marks as Urdu', () => {
  expect(splitParagraphs({ text: 'اُس نے فوراً شُکریہ کہا' })[0].kind).toBe('urdu');
});
