import { Platform } from 'react-native';
import type { StoreRegistry } from '@/persistence/store-registry';
import { SystemKeyboard } from '../../../modules/system-keyboard';
import type { KeyboardStatusService } from './types';

export function createDeviceKeyboardStatus(_stores: StoreRegistry): KeyboardStatusService {
  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    getStatus: () => SystemKeyboard.getKeyboardStatus(),
    openInputSettings: () => SystemKeyboard.openSystemSettings('input'),
    selectKeyboard: () => SystemKeyboard.showInputMethodPicker(),
  };
}
