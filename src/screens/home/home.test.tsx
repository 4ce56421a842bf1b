import { screen } from '@testing-library/react-native';
import { SETTINGS_STORE } from '@/persistence/settings-store';
import { createKeyboardStatusMock } from '@tests/support/keyboard-status';
import { createTestServices, pressButton, renderApp } from '@tests/support/render-app';

function renderHome({ keyboardStatus = createKeyboardStatusMock('active'), settings = {} } = {}) {
  const services = createTestServices({ keyboardStatus });
  services.stores.getStore(SETTINGS_STORE).updateSettings(settings);
  return renderApp('/', services);
}

test('opens the wizard on the first launch', async () => {
  const app = await renderHome({ settings: { setupCompleted: false } });

  expect(app.getPathname()).toBe('/setup');
});

test.each([
  ['notEnabled', 'Keyboard is not enabled'],
  ['enabled', 'Keyboard is enabled, not selected'],
  ['active', 'Keyboard is active'],
])('shows the %s status', async (status, expectedText) => {
  await renderHome({ keyboardStatus: createKeyboardStatusMock(status) });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('opens the input settings while the keyboard is not enabled', async () => {
  const keyboardStatus = createKeyboardStatusMock('notEnabled');
  await renderHome({ keyboardStatus });

  await pressButton('Enable the keyboard');

  expect(keyboardStatus.openInputSettings).toHaveBeenCalled();
});

test('opens the input picker while the keyboard is not selected', async () => {
  const keyboardStatus = createKeyboardStatusMock('enabled');
  await renderHome({ keyboardStatus });

  await pressButton('Select Takhti');

  expect(keyboardStatus.selectKeyboard).toHaveBeenCalled();
});

test('opens the wizard for a status step on iOS', async () => {
  const app = await renderHome({ keyboardStatus: createKeyboardStatusMock('enabled', 'ios') });

  await pressButton('Select Takhti');

  expect(app.getPathname()).toBe('/setup');
});

test('does not invite Urdu typing while the keyboard is disabled', async () => {
  await renderHome({ settings: { conversionEnabled: false } });

  expect(screen.queryByLabelText('Try the keyboard')).toBeNull();
});

test('turns a disabled keyboard back on', async () => {
  await renderHome({ settings: { conversionEnabled: false } });

  await pressButton('Turn on Urdu typing');

  expect(screen.getByText('Keyboard is active')).toBeOnTheScreen();
});

test('hides Remove ads after a purchase', async () => {
  await renderHome({ settings: { adsRemoved: true } });

  expect(screen.queryByText('Remove ads')).toBeNull();
});
