import { QUICK_MESSAGE_STORE } from '@/persistence/quick-message-store';
import { DEFAULT_SETTINGS, SETTINGS_STORE } from '@/persistence/settings-store';
import { createMemoryStorage } from '@/persistence/storage/memory-storage';
import { createStoreRegistry } from '@/persistence/store-registry';
import { USER_WORD_STORE } from '@/persistence/user-word-store';
import { FakeExtensionHost } from '@tests/native/support/fake-extension-host';
import { ExtensionStores } from './extension-stores';
import { mirrorSharedState, SHARED_STATE_FILE_NAME } from './shared-state';

let host;
let appStores;

beforeEach(() => {
  host = new FakeExtensionHost();
  appStores = createStoreRegistry(() => createMemoryStorage());
  mirrorSharedState(appStores, {
    async writeSharedFile(fileName, text) {
      host.files.appGroup[fileName] = text;
    },
  });
});

/** Simulates the first appearance of the keyboard in a new process. */
function launchExtension({ inaccessibleFileName } = {}) {
  host.inaccessibleFileNames = new Set([inaccessibleFileName]);
  const extensionStores = new ExtensionStores(host);
  extensionStores.loadSharedState();
  return extensionStores;
}

const updateAppSettings = (changes) => appStores.getStore(SETTINGS_STORE).updateSettings(changes);
const getSettings = ({ registry }) => registry.getStore(SETTINGS_STORE).getSettings();
const learnWord = ({ registry }) => registry.getStore(USER_WORD_STORE).learnWord('kya', 'کیہ');
const countLearnedWords = ({ registry }) => registry.getStore(USER_WORD_STORE).getWords().length;

test('a running extension receives a changed setting when it next appears', () => {
  const extensionStores = launchExtension();
  updateAppSettings({ defaultMode: 'urdu' });

  extensionStores.loadSharedState();

  expect(getSettings(extensionStores).defaultMode).toBe('urdu');
});

test("the extension receives the user's quick messages", () => {
  appStores.getStore(QUICK_MESSAGE_STORE).saveMessage('message-1', 'راستے میں ہوں');

  const messages = launchExtension().registry.getStore(QUICK_MESSAGE_STORE).getUserMessages();

  expect(messages).toMatchObject([{ text: 'راستے میں ہوں' }]);
});

test.each([
  ['missing', ''],
  ['malformed', '{"settings":'],
])('a %s shared state leaves the default settings', (_name, stateJson) => {
  host.files.appGroup[SHARED_STATE_FILE_NAME] = stateJson;

  expect(getSettings(launchExtension())).toEqual(DEFAULT_SETTINGS);
});

test('a setting that an earlier release did not write keeps its default', () => {
  host.files.appGroup[SHARED_STATE_FILE_NAME] = '{"settings":{"keySound":true},"userMessages":[]}';

  expect(getSettings(launchExtension())).toEqual({ ...DEFAULT_SETTINGS, keySound: true });
});

test('a learned word survives when the extension is killed', () => {
  learnWord(launchExtension());

  expect(countLearnedWords(launchExtension())).toBe(1);
});

test('a new reset count clears the learned words', () => {
  learnWord(launchExtension());

  updateAppSettings({ learnedDataResetCount: 1 });

  expect(countLearnedWords(launchExtension())).toBe(0);
});

test('a reset count is applied only once', () => {
  updateAppSettings({ learnedDataResetCount: 1 });
  learnWord(launchExtension());

  expect(countLearnedWords(launchExtension())).toBe(1);
});

test.each([SHARED_STATE_FILE_NAME, 'applied-reset-count.txt'])(
  'an unreadable %s does not repeat a reset',
  (inaccessibleFileName) => {
    updateAppSettings({ learnedDataResetCount: 1 });
    learnWord(launchExtension());

    launchExtension({ inaccessibleFileName });

    expect(countLearnedWords(launchExtension())).toBe(1);
  },
);

test('a reset that could not be saved is repeated by the next process', () => {
  learnWord(launchExtension());
  updateAppSettings({ learnedDataResetCount: 1 });

  launchExtension({ inaccessibleFileName: 'user-words.jsonl' });

  expect(countLearnedWords(launchExtension())).toBe(0);
});
