import { openAuthSessionAsync, openBrowserAsync } from 'expo-web-browser';
import { Linking } from 'react-native';
import type { Links } from './Links';

export const systemLinks: Links = {
  openUrl: (url) => Linking.openURL(url),
  openWebPage: async (url) => {
    await openBrowserAsync(url);
  },
  openAuthSession: async (url, returnUrl) => {
    const result = await openAuthSessionAsync(url, returnUrl, { preferEphemeralSession: true });
    return result.type === 'success' ? result.url : null;
  },
  openAppSettings: () => Linking.openSettings(),
};
