import { fireEvent, screen } from '@testing-library/react-native';
import { SETTINGS_STORE } from '@/persistence/settings-store';
import { USER_WORD_STORE } from '@/persistence/user-word-store';
import { createTestServices, pressButton, renderApp } from '@tests/support/render-app';

let services;
let settingsStore;
let userWordStore;

beforeEach(() => {
  services = createTestServices();
  settingsStore = services.stores.getStore(SETTINGS_STORE);
  userWordStore = services.stores.getStore(USER_WORD_STORE);
});

test.each([
  ['Urdu letter layout', { urduLayoutEnabled: false }],
  ['English autocorrect', { englishAutocorrect: false }],
  ['Disable keyboard', { conversionEnabled: false }],
  ['Key sound', { keySound: true }],
  ['Vibration', { vibrate: false }],
  ['Learn from my typing', { learningEnabled: false }],
])('stores a change of "%s"', async (name, expectedSettings) => {
  await renderApp('/settings', services);

  await fireEvent.press(screen.getByRole('switch', { name }));

  expect(settingsStore.getSettings()).toMatchObject(expectedSettings);
});

test.each([
  ['Default mode', 'English', { defaultMode: 'english' }],
  ['Keyboard theme', 'Dark', { keyboardTheme: 'dark' }],
])('stores the option selected for "%s"', async (rowName, optionName, expectedSettings) => {
  await renderApp('/settings', services);

  await pressButton(rowName);
  await fireEvent.press(screen.getByRole('radio', { name: optionName }));

  expect(settingsStore.getSettings()).toMatchObject(expectedSettings);
});

test('resets an Urdu default mode when its layout is disabled', async () => {
  settingsStore.updateSettings({ defaultMode: 'urdu' });
  await renderApp('/settings', services);

  await fireEvent.press(screen.getByRole('switch', { name: 'Urdu letter layout' }));

  expect(settingsStore.getSettings().defaultMode).toBe('roman');
});

test('clears the learned words after confirmation', async () => {
  userWordStore.learnWord('kya', 'کِیا');
  await renderApp('/settings', services);

  await pressButton('Clear learned words');
  await pressButton('Clear');

  expect(userWordStore.getWords()).toEqual([]);
});

test('keeps the learned words when clearing is cancelled', async () => {
  userWordStore.learnWord('kya', 'کِیا');
  await renderApp('/settings', services);

  await pressButton('Clear learned words');
  await pressButton('Cancel');

  expect(userWordStore.getWords()).toHaveLength(1);
});

test('increments the reset count that the iOS extension observes', async () => {
  await renderApp('/settings', services);

  await pressButton('Clear learned words');
  await pressButton('Clear');

  expect(settingsStore.getSettings().learnedDataResetCount).toBe(1);
});

test('hides the learned words list on iOS', async () => {
  await renderApp('/settings', {
    ...services,
    keyboardStatus: { ...services.keyboardStatus, platform: 'ios' },
  });

  expect(screen.queryByText('Learned words')).toBeNull();
});
