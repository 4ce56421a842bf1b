import { createMemoryStorage } from './storage/memory-storage';
import { MAX_USER_WORD_COUNT, USER_WORD_STORE } from './user-word-store';

function createStore(pairs = [], storage = createMemoryStorage()) {
  const store = USER_WORD_STORE.createStore(storage);
  for (const [roman, urdu] of pairs) store.learnWord(roman, urdu);
  return store;
}

function getTokens(words) {
  return words.map((word) => word.roman);
}

afterEach(() => jest.restoreAllMocks());

test('counts each pick of a word, ignoring the case of its token', () => {
  const store = createStore([['kya', 'کیا']]);

  store.learnWord('Kya', 'کیا');

  expect(store.findWords('KYA')).toMatchObject([{ roman: 'kya', urdu: 'کیا', useCount: 2 }]);
});

test('keeps the words and their order across a restart', () => {
  const storage = createMemoryStorage();
  createStore(Object.entries({ k: 'کہ', sal: 'سال' }), storage).updateLastUsed('k', 'کہ');

  expect(getTokens(createStore([], storage).getWords())).toEqual(['k', 'sal']);
});

test('completes only longer tokens', () => {
  const store = createStore(Object.entries({ sal: 'سال', salam: 'سلام', sab: 'سب' }));

  expect(getTokens(store.findCompletions('sal', 3))).toEqual(['salam']);
});

test('drops the least recently used word when it is full', () => {
  const store = createStore(Array.from({ length: MAX_USER_WORD_COUNT }, (_, index) => [`w${index}`, 'لفظ']));
  store.updateLastUsed('w0', 'لفظ');

  store.learnWord('naya', 'نیا');

  expect(store.getWords()).toHaveLength(MAX_USER_WORD_COUNT);
  expect(store.findWords('w1')).toEqual([]);
});

test('puts a new word first after the clock is set back', () => {
  const store = createStore([['sal', 'سال']]);
  jest.spyOn(Date, 'now').mockReturnValue(0);

  store.learnWord('naya', 'نیا');

  expect(getTokens(store.getWords())).toEqual(['naya', 'sal']);
});

test('restores a deleted word at its former index', () => {
  const store = createStore(Object.entries({ sal: 'سال', salam: 'سلام', sab: 'سب' }));
  const words = store.getWords();

  store.deleteWord(words[1].id);
  store.restoreWord(words[1]);

  expect(store.getWords()).toEqual(words);
});

test('rejects an empty token', () => {
  expect(() => createStore([['', 'سال']])).toThrow();
});
