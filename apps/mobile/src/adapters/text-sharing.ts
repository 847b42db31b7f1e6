import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';
import type { TextSharing } from '../dependencies/text-sharing.ts';

export const textSharing: TextSharing = {
  async copyText(text) {
    await setStringAsync(text);
  },
  async shareText(text) {
    await Share.share({ message: text });
  },
};
