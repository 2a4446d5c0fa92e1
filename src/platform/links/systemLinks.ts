import { openBrowserAsync } from 'expo-web-browser';
import { Linking } from 'react-native';
import type { Links } from './Links';

export const systemLinks: Links = {
  openUrl: (url) => Linking.openURL(url),
  openWebPage: async (url) => {
    await openBrowserAsync(url);
  },
  openAppSettings: () => Linking.openSettings(),
};
