import { BUILT_IN_MESSAGES } from '@/constants/built-in-messages';
import { typeText } from '@tests/support/typing-keyboard';
import { createMessageSearch } from '.';
import { createMemoryDependencies } from '../../tools/replay-keys/memory-dependencies';

const UNRELATED_TEXT = 'فون چارج کر لو';
const { engines } = createMemoryDependencies();

function searchTexts(texts, query) {
  const search = createMessageSearch(
    texts.map((text) => ({ text })),
    engines,
  );
  return search.searchMessages(query).map((message) => message.text);
}

test.each([
  ['a Roman word', 'eid', 'عید مبارک'],
  ['a Roman word in capitals', 'SUBAH', 'صبح بخیر'],
  ['Roman words in any order', 'mubarak salgirah', 'سالگرہ بہت مبارک'],
  ['a half-typed Roman word', 'salgi', 'سالگرہ مبارک'],
  ['a half-typed word that the keyboard has converted', 'سالگی', 'سالگرہ مبارک'],
  ['a half-typed last word', 'eid mu', 'عید مبارک'],
  ['one Roman word for several Urdu ones', 'inshallah', 'ان شاء اللہ'],
  ['a Roman phrase', 'assalam o alaikum', 'السلام علیکم'],
  ['a compound written as two words', 'مبارکباد', 'دلی مبارک باد'],
  ['mixed scripts', 'عید mubarak', 'عید مبارک'],
  ['a query with diacritics', 'عِید', 'عید مبارک'],
  ['a query with confusable Arabic letters', 'ش\u0643ر\u064A\u0647', 'بہت شکریہ'],
  ['a query in presentation forms', '\uFECB\uFBFF\uFEAA', 'عید مبارک'],
  ['vocalized Arabic from Urdu letters', 'انا للہ', 'إِنَّا لِلَّهِ'],
  ['a word between punctuation', 'عید', 'سلام،عید!'],
  ['a word after a line break', 'عید', 'سلام\nعید'],
  ['Latin text', 'zoom meet', 'کل Zoom Meeting ہے'],
  ['Urdu digits from ASCII ones', '14', '۱۴ اگست'],
  ['an emoji', '🌙', 'چاند🌙'],
])('finds %s', (_description, query, expectedText) => {
  expect(searchTexts([UNRELATED_TEXT, expectedText], query)).toEqual([expectedText]);
});

test.each([
  ['namaz', 'نماز'],
  ['subah', 'صبح'],
  ['khandan', 'خاندان'],
  ['intezar', 'انتظار'],
])('keeps the match after every key of "%s"', (word, expectedText) => {
  const texts = ['نام', 'سب', 'کھا', 'خان', expectedText];
  const queries = [...word].map((_, index) => word.slice(0, index + 1));

  expect(queries.filter((query) => !searchTexts(texts, query).includes(expectedText))).toEqual([]);
});

test.each([
  ['namaz', 'نماز'],
  ['subah', 'صبح'],
  ['salgirah', 'سالگرہ'],
  ['khandan', 'خاندان'],
  ['shukriya', 'شکریہ'],
  ['jumma', 'جمعہ'],
])('keeps the match after every key of "%s" that Takhti converts', async (word, expectedText) => {
  const texts = ['نام', 'سب سے', 'خان', 'سال', expectedText];
  const queries = await Promise.all([...word].map((_, index) => typeText(word.slice(0, index + 1))));

  expect(queries.filter((query) => !searchTexts(texts, query).includes(expectedText))).toEqual([]);
});

test('ranks an Urdu word above a word with the same consonants', () => {
  expect(searchTexts(['نماز', 'نام'], 'نام')).toEqual(['نام', 'نماز']);
});

test('does not match a complete Urdu word by its first letter', () => {
  expect(searchTexts(['دل سے', 'دعا کرو'], 'دعا')).toEqual(['دعا کرو']);
});

test('matches only the last Urdu word by its consonants', () => {
  expect(searchTexts(['نماز پڑھو', 'نام پڑھو'], 'نام پڑھو')).toEqual(['نام پڑھو']);
});

test('ranks the typed word above a word that it only starts to spell', () => {
  expect(searchTexts(['نماز', 'نام'], 'nam')).toEqual(['نام', 'نماز']);
});

test('requires every word of the query', () => {
  expect(searchTexts(['عید کب ہے', 'جمعہ مبارک'], 'eid mubarak')).toEqual([]);
});

test('does not match inside a word', () => {
  expect(searchTexts(['سعید بھائی'], 'eid')).toEqual([]);
});

test('does not match a shorter word that resembles the query', () => {
  expect(searchTexts(['سب ٹھیک', 'صبر کرو'], 'sabr')).toEqual(['صبر کرو']);
});

test('ranks a whole word above a prefix', () => {
  expect(searchTexts(['عیدی دو', 'عید مبارک'], 'eid')).toEqual(['عید مبارک', 'عیدی دو']);
});

test.each(['', '  ', '(?*'])('returns every message for the query "%s"', (query) => {
  expect(searchTexts([UNRELATED_TEXT], query)).toEqual([UNRELATED_TEXT]);
});

test('finds nothing for a word longer than the engine converts', () => {
  expect(searchTexts([UNRELATED_TEXT], 'a'.repeat(500))).toEqual([]);
});

test('finds built-in messages by their English topic', () => {
  const matches = createMessageSearch(BUILT_IN_MESSAGES, engines).searchMessages('condolence');

  expect(matches).toEqual(BUILT_IN_MESSAGES.filter(({ topic }) => topic === 'Condolence'));
});

test('finds every built-in message by its pasted text', () => {
  const { searchMessages } = createMessageSearch(BUILT_IN_MESSAGES, engines);

  expect(BUILT_IN_MESSAGES.filter((message) => !searchMessages(message.text).includes(message))).toEqual([]);
});

test('stops preloading when the budget is spent', () => {
  expect(createMessageSearch(BUILT_IN_MESSAGES, engines).preload(0)).toBe(false);
});

test('completes a partly preloaded index on the first query', () => {
  const search = createMessageSearch(BUILT_IN_MESSAGES, engines);
  const expectedMatches = createMessageSearch(BUILT_IN_MESSAGES, engines).searchMessages('eid');

  search.preload(1);

  expect(search.searchMessages('eid')).toEqual(expectedMatches);
});
