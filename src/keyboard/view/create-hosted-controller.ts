import type { Services } from '@/services/services';
import { createKeyboardController, type KeyboardController, type KeyboardHost } from '../controller';

/** Creates a controller for a `KeyboardView` in the app's process, which shares its engines and stores. */
export function createHostedController(
  services: Services,
  hostOverrides: Partial<KeyboardHost>,
): KeyboardController {
  const { engines, readLanguageFile, playKeyFeedback } = services.keyboard;
  const host: KeyboardHost = {
    scheduleTimer(callback, delayMs) {
      const timeoutId = setTimeout(callback, delayMs);
      return () => clearTimeout(timeoutId);
    },
    playKeyFeedback,
    supportsVoice: true,
    openSettings: () => void services.system.openAppRoute('/settings'),
    ...hostOverrides,
  };
  return createKeyboardController({ stores: services.stores, engines, readLanguageFile, host });
}
