import type { StoreRegistry } from '@/persistence/store-registry';
import { createDeviceKeyboardServices } from '@/services/keyboard/device-keyboard-services';
import type { KeyboardServices } from '@/services/keyboard/types';

/** The real services without vibration, which a browser refuses until the first completed tap. */
export function createFakeKeyboardServices(stores: StoreRegistry): KeyboardServices {
  const services = createDeviceKeyboardServices(stores);
  return {
    ...services,
    playKeyFeedback: (feedback) => services.playKeyFeedback({ ...feedback, hasVibration: false }),
  };
}
