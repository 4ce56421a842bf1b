import { createEngineProvider } from '@/keyboard/controller/typing';
import type { StoreRegistry } from '@/persistence/store-registry';
import { createClickPlayer } from '@/services/keyboard/click-sound';
import { readBundledLanguageFile } from '@/services/keyboard/read-bundled-language-file';
import type { KeyboardServices } from '@/services/keyboard/types';

/** The real engines and the bundled click, without vibration or control of the display timeout. */
export function createFakeKeyboardServices(stores: StoreRegistry): KeyboardServices {
  const playClick = createClickPlayer();
  return {
    engines: createEngineProvider(readBundledLanguageFile, stores),
    readLanguageFile: readBundledLanguageFile,
    playKeyFeedback({ hasSound }) {
      if (hasSound) void playClick();
    },
    setKeepScreenOn: () => {},
  };
}
