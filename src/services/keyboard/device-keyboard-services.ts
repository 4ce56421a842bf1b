import { createEngineProvider } from '@/keyboard/controller/typing';
import type { StoreRegistry } from '@/persistence/store-registry';
import { setKeepScreenOn } from './keep-screen-on';
import { createKeyFeedbackPlayer } from './key-feedback';
import { readBundledLanguageFile } from './read-bundled-language-file';
import type { KeyboardServices } from './types';

export function createDeviceKeyboardServices(stores: StoreRegistry): KeyboardServices {
  return {
    engines: createEngineProvider(readBundledLanguageFile, stores),
    readLanguageFile: readBundledLanguageFile,
    playKeyFeedback: createKeyFeedbackPlayer(),
    setKeepScreenOn,
  };
}
