import { expect, type BrowserContext, type BrowserContextOptions } from '@playwright/test';
import type { ApiUser } from '../../dev/node/api/users.ts';
import { backendTest } from './backendTest.ts';
import { launchPhone, type Phone } from './phone.ts';
import { buildPreviewBundle } from './previewServer.ts';
import { readRunSettings } from './runSettings.ts';
import { createSignedInStorage } from './signedInStorage.ts';

const BUNDLE_TIMEOUT_MS = 1_200_000;

type PhoneOptions = BrowserContextOptions & {
  /** Opens the app signed in as this user, in a session of its own. */
  user?: ApiUser;
  /** Opens the app on this profile of `user`. */
  profile?: { id: string };
  /** The phone's clock starts at this time and keeps running. */
  now?: Date;
  apiUrl?: string;
  /** Matches a logged error that the test causes on purpose. */
  expectedError?: RegExp;
};

type PhoneFixtures = {
  /** Each call is a separate phone with empty storage. An uncaught or logged error on it fails the test. */
  openPhone: (options?: PhoneOptions) => Promise<Phone>;
};

export const test = backendTest.extend<PhoneFixtures, { previewUrl: string }>({
  previewUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, use) => {
      const { previewUrl } = readRunSettings();
      await buildPreviewBundle(previewUrl);
      await use(previewUrl);
    },
    { scope: 'worker', timeout: BUNDLE_TIMEOUT_MS },
  ],

  openPhone: async ({ browser, backend, previewUrl }, use) => {
    const contexts: BrowserContext[] = [];
    const pageErrors: string[] = [];

    await use(async (options = {}) => {
      const {
        user,
        profile,
        now,
        apiUrl = backend.apiUrl,
        expectedError,
        ...contextOptions
      } = options;
      const localStorage = user ? await createSignedInStorage(apiUrl, user, profile?.id) : [];
      const storageState = { cookies: [], origins: [{ origin: previewUrl, localStorage }] };
      const context = await browser.newContext({ storageState, ...contextOptions });
      contexts.push(context);
      context.on('weberror', (webError) => {
        pageErrors.push(webError.error().stack ?? String(webError.error()));
      });
      // React reports an error that a boundary caught to the console only.
      context.on('console', (message) => {
        const text = message.text();
        const isExpected = text.startsWith('Failed to load resource') || expectedError?.test(text);
        if (message.type() === 'error' && !isExpected) pageErrors.push(text);
      });
      if (now) await context.clock.install({ time: now });
      const appUrl = new URL(`/index.html?${new URLSearchParams({ apiUrl })}`, previewUrl);
      return launchPhone(context, appUrl);
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors, 'errors in the app').toEqual([]);
  },
});

export { expect };
