import type { StoreRegistry } from '@/persistence/store-registry';
import type { KeyboardServices } from './types';

export function createDeviceKeyboardServices(_stores: StoreRegistry): KeyboardServices {
  return {};
}
