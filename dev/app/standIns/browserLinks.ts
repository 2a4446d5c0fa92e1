import { showToast } from '../../../src/components/overlays/toastStore';
import type { Links } from '../../../src/platform/links/Links';

const POPUP_POLL_INTERVAL_MS = 300;

// A browser cannot follow the app's URL scheme, so the double's popup posts the redirect URL.
function openAuthSession(url: string): Promise<string | null> {
  return new Promise((resolve) => {
    const popup = window.open(`${url}&display=popup`, '_blank', 'popup,width=420,height=640');
    const closeTimer = setInterval(() => {
      if (!popup || popup.closed) finishSession(null);
    }, POPUP_POLL_INTERVAL_MS);

    function handleMessage(event: MessageEvent<string>): void {
      if (event.source === popup) finishSession(event.data);
    }

    function finishSession(redirectUrl: string | null): void {
      clearInterval(closeTimer);
      window.removeEventListener('message', handleMessage);
      popup?.close();
      resolve(redirectUrl);
    }

    window.addEventListener('message', handleMessage);
  });
}

/** Names what the phone would open, except for web pages, which open in a tab. */
export const browserLinks: Links = {
  openUrl: async (url) => showToast({ message: `A phone opens ${url}` }),
  openWebPage: async (url) => {
    window.open(url, '_blank', 'noopener');
  },
  openAuthSession,
  openAppSettings: async () => showToast({ message: 'A phone opens its settings for Plumtally' }),
};
