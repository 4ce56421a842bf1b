import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { QUICK_MESSAGE_STORE } from '@/persistence/quick-message-store';
import { createTestServices, pressButton, renderApp } from '@tests/support/render-app';

/** Opens a message from Home, on a store that throws whenever that screen renders. */
async function openFailingScreen() {
  const services = createTestServices();
  jest.spyOn(services.stores.getStore(QUICK_MESSAGE_STORE), 'getMessage').mockImplementation(() => {
    throw new Error('The store is unreadable.');
  });
  await renderApp('/', services);
  await act(() => router.navigate('/message/greeting-1'));
}

beforeEach(() => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

afterEach(() => {
  jest.restoreAllMocks();
});

test('replaces a screen that throws', async () => {
  await openFailingScreen();

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

test('returns to Home from a screen that keeps throwing', async () => {
  await openFailingScreen();

  await pressButton('Try again');

  expect(screen.getByRole('heading', { name: 'Takhti' })).toBeOnTheScreen();
});
