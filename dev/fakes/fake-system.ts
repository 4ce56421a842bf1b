import { router } from 'expo-router';
import type { SystemService } from '@/services/system/types';
import { deviceTextSharing, type TextSharingService } from '@/services/text-sharing';
import type { WebBrowserService } from '@/services/web-browser';
import { setSystemDialog } from './system-dialog';

export const fakeSystem: SystemService = {
  openAppSettings: async () =>
    setSystemDialog({ title: 'App settings', message: 'Change permissions in the dev menu.' }),
  openVoiceSettings: async () =>
    setSystemDialog({ title: 'Voice input settings', message: 'Change the recognizer in the dev menu.' }),
  openAppRoute: async (path) => router.navigate(path),
  isAppInForeground: async () => document.visibilityState === 'visible',
};

export const fakeTextSharing: TextSharingService = {
  copyText: deviceTextSharing.copyText,
  shareText: async (text) => setSystemDialog({ title: 'Share sheet', message: text }),
};

export const fakeWebBrowser: WebBrowserService = {
  openUrl: async (url) => setSystemDialog({ title: 'In-app browser', message: url }),
};
