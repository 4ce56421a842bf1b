import { typeText } from '@tests/support/typing-keyboard';
import { searchUserWords } from './search-user-words';

function searchTexts(urduTexts, query) {
  const words = urduTexts.map((urdu) => ({ roman: 'x', urdu }));
  return searchUserWords(words, query).map(({ urdu }) => urdu);
}

test.each([
  ['sana', 'ثناء'],
  ['namaz', 'نماز'],
  ['khan sahab', 'خان صاحب'],
])('keeps the match after every key of "%s" that Takhti converts', async (keys, expectedText) => {
  const queries = await Promise.all([...keys].map((_, index) => typeText(keys.slice(0, index + 1))));

  expect(queries.filter((query) => searchTexts([expectedText], query).length === 0)).toEqual([]);
});

test('lists a word that contains the query before one with the same consonants', () => {
  expect(searchTexts(['نماز', 'انعام', 'گمنام'], 'نام')).toEqual(['گمنام', 'نماز']);
});

test('matches only the last word of the query by its consonants', () => {
  expect(searchTexts(['نماز پڑھو', 'نام پڑھو'], 'نام پڑھو')).toEqual(['نام پڑھو']);
});
