import { createURL } from 'expo-linking';
import { SystemKeyboard } from '../../../modules/system-keyboard';
import type { SystemService } from './types';

export const deviceSystem: SystemService = {
  openAppSettings: () => SystemKeyboard.openSystemSettings('app'),
  openVoiceSettings: () => SystemKeyboard.openSystemSettings('voice'),
  openAppRoute: (path) => SystemKeyboard.openAppUrl(createURL(path)),
  isAppInForeground: () => SystemKeyboard.isActivityResumed(),
};
