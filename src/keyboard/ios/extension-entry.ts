// The entry point of the keyboard extension's bundle, which plugins/with-ios-keyboard.ts builds.
import { createEventHandler } from './keyboard-extension';
import type { ExtensionHost } from './types';

declare const keyboardHost: ExtensionHost;

Object.assign(globalThis, { handleKeyboardEvent: createEventHandler(keyboardHost) });
