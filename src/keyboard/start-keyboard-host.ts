import { Platform } from 'react-native';
import type { Services } from '@/services/services';
import { SystemKeyboard } from '../../modules/system-keyboard';
import { registerKeyboardRoot } from './android/register-keyboard-root';
import { mirrorSharedState } from './ios/shared-state';

export function startKeyboardHost(services: Services): void {
  if (Platform.OS === 'android') {
    registerKeyboardRoot(services, SystemKeyboard);
  } else {
    void SystemKeyboard.excludeStoresFromBackup();
    mirrorSharedState(services.stores, SystemKeyboard);
  }
}
