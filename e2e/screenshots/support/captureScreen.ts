import { expect, test, type Page } from '@playwright/test';
import path from 'node:path';
import { DEV_PANEL_SELECTOR } from '../../support/phone.ts';
import { listAccessibilityViolations } from './accessibility.ts';
import { measureScrollOverflow, scaleText, waitForRendering } from './pageLayout.ts';

const MAX_PICTURE_HEIGHT = 3000;

type CaptureSettings = { screenshotDirectory?: string; textScale?: number };

type CaptureOptions = {
  /** Makes the phone tall enough to show everything that scrolls. */
  isFullHeight?: boolean;
};

async function savePicture(page: Page, filePath: string, options: CaptureOptions): Promise<void> {
  const viewport = page.viewportSize();
  const isResized = options.isFullHeight && viewport;
  if (isResized) {
    const contentHeight = viewport.height + (await measureScrollOverflow(page));
    await page.setViewportSize({
      ...viewport,
      height: Math.min(contentHeight, MAX_PICTURE_HEIGHT),
    });
    await waitForRendering(page);
  }
  await page.screenshot({ path: filePath, style: `${DEV_PANEL_SELECTOR} { display: none }` });
  if (isResized) await page.setViewportSize(viewport);
}

/**
 * Runs axe on what the page shows, in both themes, and fails the test on a violation. Under
 * `screenshots:capture` it also saves `<name>-light.png` and `<name>-dark.png`.
 */
export async function captureScreen(
  page: Page,
  name: string,
  options: CaptureOptions = {},
): Promise<void> {
  const { screenshotDirectory, textScale = 1 }: CaptureSettings = test.info().config.metadata;

  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await waitForRendering(page);
    if (textScale !== 1) await scaleText(page, textScale);
    if (screenshotDirectory) {
      await savePicture(
        page,
        path.join(screenshotDirectory, `${name}-${colorScheme}.png`),
        options,
      );
    }
    const violations = await listAccessibilityViolations(page, colorScheme);
    expect.soft(violations, `accessibility violations on ${name} (${colorScheme})`).toEqual([]);
  }
}
