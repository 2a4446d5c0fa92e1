import { showToast } from '../../../src/components/overlays/toastStore';
import type { Links } from '../../../src/platform/links/Links';

/** Names what the phone would open, except for web pages, which open in a tab. */
export const browserLinks: Links = {
  openUrl: async (url) => showToast({ message: `A phone opens ${url}` }),
  openWebPage: async (url) => {
    window.open(url, '_blank', 'noopener');
  },
  openAppSettings: async () => showToast({ message: 'A phone opens its settings for Plumtally' }),
};
