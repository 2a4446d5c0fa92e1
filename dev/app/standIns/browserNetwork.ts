import type { Connectivity } from '../../../src/platform/connectivity/Connectivity';
import { defineDevSwitch } from '../devPanel/devControls';

const offlineSwitch = defineDevSwitch('Offline');

function isOnline(): boolean {
  return navigator.onLine && !offlineSwitch.getValue();
}

export const browserConnectivity: Connectivity = {
  subscribe(listener) {
    const notifyListener = () => listener(isOnline());
    const unsubscribeFromSwitch = offlineSwitch.subscribe(notifyListener);
    window.addEventListener('online', notifyListener);
    window.addEventListener('offline', notifyListener);
    notifyListener();

    return () => {
      unsubscribeFromSwitch();
      window.removeEventListener('online', notifyListener);
      window.removeEventListener('offline', notifyListener);
    };
  },
};

/** The browser's `fetch`, which fails as in airplane mode while the switch is on. */
export async function fetchInBrowser(url: string, init: RequestInit): Promise<Response> {
  if (!isOnline()) throw new TypeError('Network request failed');
  return fetch(url, init);
}
