import { openBrowserAsync } from 'expo-web-browser';
import { colors } from '@/styles/colors';

export interface WebBrowserService {
  openUrl(url: string): Promise<void>;
}

export const deviceWebBrowser: WebBrowserService = {
  async openUrl(url) {
    await openBrowserAsync(url, { toolbarColor: colors.surface, controlsColor: colors.accentText });
  },
};
