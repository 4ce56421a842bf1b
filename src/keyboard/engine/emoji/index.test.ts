import emojiData from '@assets/language/emoji.json';
import { createEmojiCatalog } from '.';

const catalog = createEmojiCatalog(() => emojiData);
const allEmoji = catalog.categories.flatMap((category) => category.emoji);
const searchEmoji = (text, urduTerms = []) => catalog.searchEmoji({ text, urduTerms, limit: 8 });

test('lists the categories in display order', () => {
  expect(catalog.categories.map((category) => category.id)).toEqual([
    'smileys',
    'animals',
    'food',
    'activities',
    'travel',
    'objects',
    'symbols',
    'flags',
  ]);
});

test('puts people in the smileys category', () => {
  expect(catalog.categories[0].emoji).toEqual(expect.arrayContaining(['😀', '🧕']));
});

test('holds only fully qualified emoji', () => {
  const fullyQualifiedEmoji = new RegExp('^\\p{RGI_Emoji}$', 'v');
  const emojiWithVariants = [...allEmoji, ...allEmoji.flatMap(catalog.getSkinToneVariants)];

  expect(emojiWithVariants.filter((emoji) => !fullyQualifiedEmoji.test(emoji))).toEqual([]);
});

test('omits emoji newer than Emoji 12', () => {
  expect(allEmoji).not.toContain('🥲');
});

test('returns five skin tones from light to dark', () => {
  expect(catalog.getSkinToneVariants('👍')).toEqual(['👍🏻', '👍🏼', '👍🏽', '👍🏾', '👍🏿']);
});

test('returns the skin tones of an emoji that already has one', () => {
  expect(catalog.getSkinToneVariants('✌🏽')).toEqual(['✌🏻', '✌🏼', '✌🏽', '✌🏾', '✌🏿']);
});

test('returns no skin tones for an object', () => {
  expect(catalog.getSkinToneVariants('🌹')).toEqual([]);
});

test('omits skin tones newer than Emoji 12', () => {
  expect(catalog.getSkinToneVariants('🤝')).toEqual([]);
});

test('names an emoji that has a skin tone', () => {
  expect(catalog.getName('👍🏽')).toBe('thumbs up');
});

test.each([
  ['dil', '❤️'],
  ['dua', '🤲'],
  ['Chai', '☕'],
  ['heart', '❤️'],
  ['pizza', '🍕'],
  ['pakis', '🇵🇰'],
  ['دل', '❤️'],
  ['گلاب', '🌹'],
])('ranks the expected emoji first for %s', (text, expectedEmoji) => {
  expect(searchEmoji(text)[0]).toBe(expectedEmoji);
});

test('ranks an emoji that matches every word first', () => {
  expect(searchEmoji('green hea')[0]).toBe('💚');
});

test('ranks a whole keyword before a prefix', () => {
  const results = catalog.searchEmoji({ text: 'car', limit: 100 });

  expect(results.filter((emoji) => emoji === '🚗' || emoji === '🥕')).toEqual(['🚗', '🥕']);
});

test('finds an emoji through a transliteration of the query', () => {
  expect(searchEmoji('zarafa', ['زرافہ'])).toEqual(['🦒']);
});

test.each(['', '  ', '?!', 'qqqq'])('finds nothing for "%s"', (text) => {
  expect(searchEmoji(text)).toEqual([]);
});

test('returns at most `limit` results', () => {
  expect(searchEmoji('s')).toHaveLength(8);
});
