import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';
import { SystemKeyboard } from '../../../modules/system-keyboard';

const KEEP_AWAKE_TAG = 'keep-screen-on';

export function setKeepScreenOn(isEnabled: boolean): void {
  if (Platform.OS === 'android') {
    // expo-keep-awake needs an Activity, which the keyboard does not have in another app.
    void SystemKeyboard.setKeepScreenOn(isEnabled);
  } else if (isEnabled) {
    void activateKeepAwakeAsync(KEEP_AWAKE_TAG);
  } else {
    void deactivateKeepAwake(KEEP_AWAKE_TAG);
  }
}
