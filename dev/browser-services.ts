import { openMmkvStorage } from '@/persistence/storage/mmkv-storage';
import { createStoreRegistry } from '@/persistence/store-registry';
import type { Services } from '@/services/services';
import { FakeAppFrame } from './fakes/FakeAppFrame';
import { fakeKeyboardStatus } from './fakes/fake-keyboard-status';
import { fakeSystem, fakeTextSharing, fakeWebBrowser } from './fakes/fake-system';
import { createFakeKeyboardServices } from './fakes/keyboard';
import { createFakePhotoServices } from './fakes/photos';

export type PlatformServices = Omit<Services, 'apiClient' | 'purchases' | 'voice'>;

/** Simulates the phone's operating system in a browser. */
export function createBrowserServices(): PlatformServices {
  const stores = createStoreRegistry(openMmkvStorage);
  return {
    stores,
    system: fakeSystem,
    textSharing: fakeTextSharing,
    webBrowser: fakeWebBrowser,
    keyboardStatus: fakeKeyboardStatus,
    keyboard: createFakeKeyboardServices(stores),
    photos: createFakePhotoServices(),
    // FakeAppFrame hosts the keyboard.
    startKeyboardHost: () => {},
    AppFrame: FakeAppFrame,
  };
}
