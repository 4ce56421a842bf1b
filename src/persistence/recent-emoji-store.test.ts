import { RECENT_EMOJI_STORE } from './recent-emoji-store';
import { createMemoryStorage } from './storage/memory-storage';

test('keeps the 30 most recently used emoji', () => {
  const store = RECENT_EMOJI_STORE.createStore(createMemoryStorage());
  const emojiList = Array.from({ length: 31 }, (_, index) => String.fromCodePoint(0x1f600 + index));

  emojiList.forEach(store.recordEmojiUse);

  expect(store.getRecentEmoji()).toEqual(emojiList.slice(1).reverse());
});

test('lists a reused emoji once and first, also after a restart', () => {
  const storage = createMemoryStorage();

  ['😀', '❤️', '😀'].forEach(RECENT_EMOJI_STORE.createStore(storage).recordEmojiUse);

  expect(RECENT_EMOJI_STORE.createStore(storage).getRecentEmoji()).toEqual(['😀', '❤️']);
});
