import { createApiClient } from '@/api/client';
import { KeyboardAvoidingFrame } from '@/components/KeyboardAvoidingFrame';
import { startKeyboardHost } from '@/keyboard/start-keyboard-host';
import { openMmkvStorage } from '@/persistence/storage/mmkv-storage';
import { createStoreRegistry } from '@/persistence/store-registry';
import { createDeviceKeyboardStatus } from './keyboard-status/device-keyboard-status';
import { createDeviceKeyboardServices } from './keyboard/device-keyboard-services';
import { createDevicePhotoServices } from './photos/device-photo-services';
import { createDevicePurchaseServices } from './purchases/device-purchase-services';
import type { Services } from './services';
import { deviceSystem } from './system/device-system';
import { deviceTextSharing } from './text-sharing';
import { createDeviceVoiceServices } from './voice/device-voice-services';
import { deviceWebBrowser } from './web-browser';

export function createDeviceServices(): Services {
  const stores = createStoreRegistry(openMmkvStorage);
  return {
    stores,
    apiClient: createApiClient(process.env.EXPO_PUBLIC_API_URL),
    system: deviceSystem,
    textSharing: deviceTextSharing,
    webBrowser: deviceWebBrowser,
    keyboardStatus: createDeviceKeyboardStatus(stores),
    keyboard: createDeviceKeyboardServices(stores),
    photos: createDevicePhotoServices(),
    purchases: createDevicePurchaseServices(),
    voice: createDeviceVoiceServices(),
    startKeyboardHost,
    AppFrame: KeyboardAvoidingFrame,
  };
}
