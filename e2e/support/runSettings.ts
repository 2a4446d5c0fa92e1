import type { Backend } from '../../dev/node/support/backend.ts';

type RunSettings = { backend: Backend; previewUrl: string };

/** Playwright's workers inherit the environment of the global setup. */
export function writeRunSettings(settings: RunSettings): void {
  process.env.E2E_RUN_SETTINGS = JSON.stringify(settings);
}

export function readRunSettings(): RunSettings {
  const serializedSettings = process.env.E2E_RUN_SETTINGS;
  if (!serializedSettings) {
    throw new Error('E2E_RUN_SETTINGS is unset; run with --config e2e/playwright.config.ts');
  }
  return JSON.parse(serializedSettings);
}
