import { Platform } from 'react-native';
import { KEYBOARD_SELECTION_STORE } from '@/persistence/keyboard-selection-store';
import type { StoreRegistry } from '@/persistence/store-registry';
import { SystemKeyboard } from '../../../modules/system-keyboard';
import type { KeyboardStatusService } from './types';

const androidKeyboardStatus: KeyboardStatusService = {
  platform: 'android',
  getStatus: () => SystemKeyboard.getKeyboardStatus(),
  openInputSettings: () => SystemKeyboard.openSystemSettings('input'),
  selectKeyboard: () => SystemKeyboard.showInputMethodPicker(),
};

function createIosKeyboardStatus(stores: StoreRegistry): KeyboardStatusService {
  const selectionStore = stores.getStore(KEYBOARD_SELECTION_STORE);
  return {
    platform: 'ios',
    async getStatus() {
      const status = await SystemKeyboard.getKeyboardStatus();
      // A keyboard that is enabled again has to be selected again.
      if (status === 'notEnabled') selectionStore.clearConfirmation();
      return selectionStore.isSelectionConfirmed() ? 'active' : status;
    },
    openInputSettings: () => SystemKeyboard.openSystemSettings('input'),
    selectKeyboard: async () => selectionStore.confirmSelection(),
  };
}

export function createDeviceKeyboardStatus(stores: StoreRegistry): KeyboardStatusService {
  return Platform.OS === 'ios' ? createIosKeyboardStatus(stores) : androidKeyboardStatus;
}
