import { getMessageFont } from '@/utils/message-font';
import { BUILT_IN_MESSAGES, BUILT_IN_MESSAGES_BY_CATEGORY } from '.';
import { DUAS } from './duas';

/** Escaped, because ي ى ك ه ة cannot be told from their Urdu forms by eye. */
const URDU_LINE =
  /^[ءآابپتٹثجچحخدڈذرڑزژسشصضطظعغفقگلمنںوؤئے\u06A9\u06BE\u06C1-\u06C3\u06CC\u0670\d ،۔؟!:()]+$/;
const ARABIC_LINE = /^[\u0621-\u063A\u0641-\u0652\u0670 ،]+$/;
const REFERENCE_LINE = /\n\(.+، (آیت|حدیث) \d+\)$/;

const texts = BUILT_IN_MESSAGES.map((message) => message.text);
const arabicLines = DUAS.map((dua) => dua.arabic ?? '');
const urduLines = texts.flatMap((text) => text.split('\n')).filter((line) => !arabicLines.includes(line));

test.each([
  ['short', 60],
  ['greeting', 80],
  ['islamic', 40],
])('category %s has at least %i messages', (category, minimumCount) => {
  expect(BUILT_IN_MESSAGES_BY_CATEGORY[category].length).toBeGreaterThanOrEqual(minimumCount);
});

test('no two messages have the same letters', () => {
  const letterSequences = texts.map((text) => text.replace(/\P{L}/gu, ''));

  expect(letterSequences.filter((letters, index) => letterSequences.indexOf(letters) !== index)).toEqual([]);
});

test('every message fits the 500 characters of a photo layer', () => {
  expect(texts.filter((text) => text.length === 0 || text.length > 500)).toEqual([]);
});

test('no message has a misplaced space', () => {
  expect(texts.filter((text) => /^ | $| [ ،۔؟!]/m.test(text))).toEqual([]);
});

test('Urdu lines use only Urdu code points', () => {
  expect(urduLines.filter((line) => !URDU_LINE.test(line))).toEqual([]);
});

test('every dua has Arabic in Arabic code points', () => {
  expect(arabicLines.filter((line) => !ARABIC_LINE.test(line))).toEqual([]);
});

test('every Islamic message ends with its reference', () => {
  expect(BUILT_IN_MESSAGES_BY_CATEGORY.islamic.filter(({ text }) => !REFERENCE_LINE.test(text))).toEqual([]);
});

test('Arabic lines are set in Naskh', () => {
  expect(arabicLines.filter((line) => getMessageFont(line) !== 'naskh')).toEqual([]);
});

test('Urdu lines are set in Nastaliq', () => {
  expect(urduLines.filter((line) => getMessageFont(line) !== 'nastaliq')).toEqual([]);
});
