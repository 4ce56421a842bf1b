export { createKeyboardController } from './keyboard-controller';
export type { KeyboardScene } from './scene/types';
export type { KeyboardController, KeyboardHost } from './types';
