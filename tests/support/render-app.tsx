import { fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { ServicesContext } from '@/contexts/services-context';
import { SETTINGS_STORE } from '@/persistence/settings-store';
import { createDeviceServices } from '@/services/device-services';

/** Returns the production services with empty stores, a completed setup and no network. */
export function createTestServices(overrides = {}) {
  const services = createDeviceServices();
  services.apiClient.defaults.adapter = () => Promise.reject(new Error('Network Error'));
  services.stores.getStore(SETTINGS_STORE).updateSettings({ setupCompleted: true });
  return { ...services, ...overrides };
}

/** Mounts the real route tree at `initialUrl`. `renderRouter` switches Jest to fake timers. */
export function renderApp(initialUrl, services = createTestServices()) {
  return renderRouter('./src/app', {
    initialUrl,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
}

export async function pressButton(name) {
  await fireEvent.press(screen.getByRole('button', { name }));
}
