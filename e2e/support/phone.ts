import type { BrowserContext, Locator, Page } from '@playwright/test';

const APP_START_TIMEOUT_MS = 120_000;

export const DEV_PANEL_SELECTOR = '#dev-panel';

export type Phone = {
  page: Page;
  /** Cuts the network, as airplane mode does. */
  goOffline: () => Promise<void>;
  goOnline: () => Promise<void>;
  /** Ends the app and launches it again with its stored data, online or offline. */
  restartApp: () => Promise<void>;
  /** Opens the dev panel for the duration of `action`. */
  withDevPanel: (action: (panel: Locator) => Promise<unknown>) => Promise<void>;
  setDevSwitch: (name: string | RegExp, isOn: boolean) => Promise<void>;
};

/** Launches the app at `appUrl` in `context`, which holds one phone's storage. */
export async function launchPhone(context: BrowserContext, appUrl: URL): Promise<Phone> {
  const page = await context.newPage();
  const appFilePattern = `${appUrl.origin}/**`;

  async function launchApp(): Promise<void> {
    await page.goto(appUrl.href);
    const appControl = page.locator(`#root :is([role], input):not(${DEV_PANEL_SELECTOR} *)`);
    await appControl.first().waitFor({ state: 'attached', timeout: APP_START_TIMEOUT_MS });
  }

  async function withDevPanel(action: (panel: Locator) => Promise<unknown>): Promise<void> {
    const toggleButton = page.getByRole('button', { name: 'Dev panel' });
    await toggleButton.dispatchEvent('click');
    await action(page.locator(DEV_PANEL_SELECTOR));
    await toggleButton.dispatchEvent('click');
  }

  await launchApp();
  return {
    page,
    async goOffline() {
      // An installed app has its code and fonts without a network.
      await context.route(appFilePattern, async (route) =>
        route.fulfill({ response: await route.fetch() }),
      );
      // Chromium treats a page served by a route as public, and would block its loopback requests.
      await context.grantPermissions(['local-network-access']);
      await context.setOffline(true);
    },
    async goOnline() {
      await context.setOffline(false);
    },
    async restartApp() {
      // Unloading first ends the SQLite worker, which holds an exclusive lock on its files.
      await page.goto('about:blank');
      await launchApp();
    },
    withDevPanel,
    setDevSwitch: (name, isOn) =>
      withDevPanel((panel) => panel.getByRole('switch', { name }).setChecked(isOn)),
  };
}
