import type { StoreRegistry } from '@/persistence/store-registry';
import type { KeyboardServices } from '@/services/keyboard/types';

export function createFakeKeyboardServices(_stores: StoreRegistry): KeyboardServices {
  return {};
}
