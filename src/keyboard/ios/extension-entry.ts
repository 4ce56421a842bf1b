// The entry point of the keyboard extension's bundle, which plugins/with-ios-keyboard.ts builds.
import { KeyboardExtension } from './keyboard-extension';
import type { ExtensionEvent, ExtensionHost } from './types';

declare const keyboardHost: ExtensionHost;

const extension = new KeyboardExtension(keyboardHost);

Object.assign(globalThis, {
  handleKeyboardEvent: (event: ExtensionEvent) => void extension.handleEvent(event),
});
