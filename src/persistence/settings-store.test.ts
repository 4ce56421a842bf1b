import { DEFAULT_SETTINGS, SETTINGS_STORE } from './settings-store';
import { createMemoryStorage } from './storage/memory-storage';

test('returns the defaults on a fresh install', () => {
  expect(SETTINGS_STORE.createStore(createMemoryStorage()).getSettings()).toEqual(DEFAULT_SETTINGS);
});

test('keeps a changed setting across a restart', () => {
  const storage = createMemoryStorage();

  SETTINGS_STORE.createStore(storage).updateSettings({ defaultMode: 'english' });

  expect(SETTINGS_STORE.createStore(storage).getSettings().defaultMode).toBe('english');
});

test('keeps the other settings when one is invalid', () => {
  const storage = createMemoryStorage({
    'v1:defaultMode': '{"defaultMode":"greek"}',
    'v1:adsRemoved': '{"adsRemoved":true}',
  });

  expect(SETTINGS_STORE.createStore(storage).getSettings()).toEqual({
    ...DEFAULT_SETTINGS,
    adsRemoved: true,
  });
});
