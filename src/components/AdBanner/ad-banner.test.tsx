import { screen } from '@testing-library/react-native';
import { KeyboardVisibilityContext } from '@/contexts/keyboard-visibility-context';
import { SETTINGS_STORE } from '@/persistence/settings-store';
import { createTestServices, pressButton, renderApp } from '@tests/support/render-app';

let services;

beforeEach(() => {
  services = createTestServices();
});

function queryBanner() {
  return screen.queryByRole('button', { name: /^Ad: / });
}

test('opens the feature that a bundled banner advertises', async () => {
  const app = await renderApp('/', services);

  await pressButton('Ad: Say it often? Save it');

  expect(app.getPathname()).toBe('/message/edit');
});

test('renders nothing until the banner has loaded', async () => {
  services.purchases.ads = { loadBanner: () => new Promise(() => {}) };

  await renderApp('/', services);

  expect(queryBanner()).toBeNull();
});

test('renders nothing if the banner fails to load', async () => {
  services.purchases.ads = { loadBanner: () => Promise.reject(new Error('No fill')) };

  await renderApp('/', services);

  expect(queryBanner()).toBeNull();
});

test('requests no banner after the ads are removed', async () => {
  const loadBanner = jest.spyOn(services.purchases.ads, 'loadBanner');
  services.stores.getStore(SETTINGS_STORE).updateSettings({ adsRemoved: true });

  await renderApp('/', services);

  expect(loadBanner).not.toHaveBeenCalled();
});

test('renders nothing while a keyboard is open', async () => {
  services.AppFrame = function FrameWithOpenKeyboard({ children }) {
    return <KeyboardVisibilityContext value>{children}</KeyboardVisibilityContext>;
  };

  await renderApp('/', services);

  expect(queryBanner()).toBeNull();
});
