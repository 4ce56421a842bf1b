export { createKeyboardController } from './keyboard-controller';
export type { KeyboardController, KeyboardHost } from './types';
