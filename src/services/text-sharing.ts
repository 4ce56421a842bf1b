import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';

export interface TextSharingService {
  copyText(text: string): Promise<void>;
  shareText(text: string): Promise<void>;
}

export const deviceTextSharing: TextSharingService = {
  async copyText(text) {
    await setStringAsync(text);
  },
  async shareText(text) {
    await Share.share({ message: text });
  },
};
