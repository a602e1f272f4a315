import { setStringAsync } from 'expo-clipboard';
import { canOpenURL, openURL } from 'expo-linking';
import type { Messenger } from '@/dependencies/messenger';

export const deviceMessenger: Messenger = {
  // A browser also opens wa.me links, so only the app's own scheme shows that it is installed.
  isWhatsAppInstalled: () => canOpenURL('whatsapp://send'),
  async openUrl(url) {
    await openURL(url);
  },
  async copyText(text) {
    await setStringAsync(text);
  },
};
