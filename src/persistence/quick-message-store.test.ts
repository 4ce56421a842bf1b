import { QUICK_MESSAGE_STORE } from './quick-message-store';
import { createMemoryStorage } from './storage/memory-storage';

let storage;
let store;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-05T08:00:00Z') });
  storage = createMemoryStorage();
  store = QUICK_MESSAGE_STORE.createStore(storage);
});

function saveMessagesInOrder(...ids) {
  for (const id of ids) {
    store.saveMessage(id, 'سلام');
    jest.advanceTimersByTime(1000);
  }
}

function getUserMessageIds() {
  return store.getMessages('mine').map((message) => message.id);
}

test('lists user messages newest first', () => {
  saveMessagesInOrder('a', 'b');

  expect(getUserMessageIds()).toEqual(['b', 'a']);
});

test('reads a saved message after a restart', () => {
  store.saveMessage('a', 'سلام');

  expect(QUICK_MESSAGE_STORE.createStore(storage).getMessage('a')?.text).toBe('سلام');
});

test('keeps createdAt when the text changes', () => {
  saveMessagesInOrder('a');

  store.saveMessage('a', 'آداب');

  expect(store.getMessage('a')).toMatchObject({
    text: 'آداب',
    createdAt: '2027-01-05T08:00:00.000Z',
    updatedAt: '2027-01-05T08:00:01.000Z',
  });
});

test('stores Arabic code points unchanged', () => {
  store.saveMessage('a', 'بَارَكَ اللَّهُ فِيكَ');

  expect(store.getMessage('a').text).toBe('بَارَكَ اللَّهُ فِيكَ');
});

test.each(['ب', '🌙'])('accepts 1,000 of %s', (character) => {
  store.saveMessage('a', character.repeat(1000));

  expect(getUserMessageIds()).toEqual(['a']);
});

test.each([
  ['empty text', ''],
  ['white space', ' \n '],
  ['invisible characters', '\u200F \u200C'],
  ['1,001 characters', 'ب'.repeat(1001)],
])('rejects %s', (_description, text) => {
  expect(() => store.saveMessage('a', text)).toThrow();
});

test('refuses to change a built-in message', () => {
  expect(() => store.saveMessage('short-1', 'سلام')).toThrow('read-only');
});

test('refuses to delete a built-in message', () => {
  expect(() => store.deleteMessage('short-1')).toThrow('read-only');
});

test('restores a deleted message at its previous index', () => {
  saveMessagesInOrder('a', 'b', 'c');

  store.restoreMessage(store.deleteMessage('b'));

  expect(getUserMessageIds()).toEqual(['c', 'b', 'a']);
});

test('replaces all user messages', () => {
  saveMessagesInOrder('a', 'b');
  const replacement = { ...store.getMessage('a'), id: 'c' };

  store.replaceUserMessages([replacement]);

  expect(store.getUserMessages()).toEqual([replacement]);
});

test('gives a subscriber the changed list', () => {
  const observedIds = [getUserMessageIds()];
  store.subscribe(() => observedIds.push(getUserMessageIds()));

  store.saveMessage('a', 'سلام');

  expect(observedIds).toEqual([[], ['a']]);
});
