import { BIGRAM_STORE, MAX_BIGRAM_COUNT } from './bigram-store';
import { createMemoryStorage } from './storage/memory-storage';

function getNextWords(store, previousWord) {
  return store.findBigrams(previousWord).map((bigram) => bigram.nextWord);
}

test('returns the next word with the highest count first', () => {
  const store = BIGRAM_STORE.createStore(createMemoryStorage());

  for (const nextWord of ['night', 'night', 'luck']) store.learnBigram('good', nextWord);

  expect(getNextWords(store, 'Good')).toEqual(['night', 'luck']);
});

test('keeps a bigram across a restart', () => {
  const storage = createMemoryStorage();

  BIGRAM_STORE.createStore(storage).learnBigram('عید', 'مبارک');

  expect(getNextWords(BIGRAM_STORE.createStore(storage), 'عید')).toEqual(['مبارک']);
});

test('drops the least recently used bigram from storage when it is full', () => {
  const storage = createMemoryStorage();
  const store = BIGRAM_STORE.createStore(storage);

  for (let index = 0; index <= MAX_BIGRAM_COUNT; index++) store.learnBigram(`w${index}`, 'next');

  expect(storage.getAllKeys()).toHaveLength(MAX_BIGRAM_COUNT);
  expect(getNextWords(store, 'w0')).toEqual([]);
});
