import { NEWS_STORE } from './news-store';
import { createMemoryStorage } from './storage/memory-storage';

const HOUR_MS = 3_600_000;

let store;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-05T08:00:00Z') });
  store = NEWS_STORE.createStore(createMemoryStorage());
});

/** A higher story number is a later publication time. */
function saveStories(storyNumbers) {
  const fetchedAt = new Date().toISOString();
  const items = storyNumbers.map((number) => ({
    id: String(number),
    category: 'sports',
    title: 'خبر',
    link: `https://example.com/${number}`,
    source: 'Example',
    publishedAt: new Date(number * HOUR_MS).toISOString(),
    fetchedAt,
  }));
  store.saveFeed('sports', { fetchedAt, items });
}

function getStoryNumbers() {
  return store.getFeed('sports').items.map((item) => Number(item.id));
}

test('orders items newest first', () => {
  saveStories([1, 3, 2]);

  expect(getStoryNumbers()).toEqual([3, 2, 1]);
});

test('keeps one item per id across fetches', () => {
  saveStories([1, 2]);
  saveStories([2, 3]);

  expect(getStoryNumbers()).toEqual([3, 2, 1]);
});

test('drops the oldest item past 100', () => {
  saveStories(Array.from({ length: 101 }, (_, index) => index));

  expect(getStoryNumbers()).toEqual(Array.from({ length: 100 }, (_, index) => 100 - index));
});

test('expires a feed after 48 hours', () => {
  saveStories([1]);

  jest.advanceTimersByTime(48 * HOUR_MS);

  expect(store.getFeed('sports')).toBeUndefined();
});

test('drops expired items on the next save', () => {
  saveStories([1]);
  jest.advanceTimersByTime(48 * HOUR_MS);

  saveStories([2]);

  expect(getStoryNumbers()).toEqual([2]);
});
