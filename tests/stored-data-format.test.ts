import { BIGRAM_STORE } from '@/persistence/bigram-store';
import { KEYBOARD_SELECTION_STORE } from '@/persistence/keyboard-selection-store';
import { NEWS_STORE } from '@/persistence/news-store';
import { PHOTO_PROJECT_STORE } from '@/persistence/photo-project-store';
import { PURCHASE_STORE } from '@/persistence/purchase-store';
import { QUICK_MESSAGE_STORE } from '@/persistence/quick-message-store';
import { RECENT_EMOJI_STORE } from '@/persistence/recent-emoji-store';
import { SETTINGS_STORE } from '@/persistence/settings-store';
import { USER_WORD_STORE } from '@/persistence/user-word-store';
import { VOICE_RESULT_STORE } from '@/persistence/voice-result-store';
import storedData from './fixtures/stored-data-v1.json';
import { openFixtureStores } from './support/stored-data';

function getFixtureRecords({ storageId }) {
  return Object.values(storedData[storageId]);
}

// The news cache expires, so the clock is set to the fixture's date.
beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-05T09:00:00Z') }));

describe.each(['valid', 'partly corrupted'])('%s data of format version 1', (variant) => {
  test.each([
    ['learned words', USER_WORD_STORE, (store) => store.getWords()],
    ['bigrams', BIGRAM_STORE, (store) => store.getBigrams()],
    ['quick messages', QUICK_MESSAGE_STORE, (store) => store.getUserMessages()],
    ['voice results', VOICE_RESULT_STORE, (store) => store.getResults()],
    ['news cache', NEWS_STORE, (store) => [store.getFeed('sports')]],
    ['photo projects', PHOTO_PROJECT_STORE, (store) => store.getProjects()],
    ['purchases', PURCHASE_STORE, (store) => store.getRecords()],
  ])('reads the %s', (_description, definition, readRecords) => {
    const store = openFixtureStores(variant).getStore(definition);

    expect(readRecords(store)).toEqual(getFixtureRecords(definition));
  });

  test('reads the settings', () => {
    const store = openFixtureStores(variant).getStore(SETTINGS_STORE);

    expect(store.getSettings()).toMatchObject(Object.assign({}, ...getFixtureRecords(SETTINGS_STORE)));
  });

  test('reads the recent emoji', () => {
    expect(openFixtureStores(variant).getStore(RECENT_EMOJI_STORE).getRecentEmoji()).toEqual(['🤲🏽']);
  });

  test('reads the keyboard selection', () => {
    expect(openFixtureStores(variant).getStore(KEYBOARD_SELECTION_STORE).isSelectionConfirmed()).toBe(true);
  });
});
