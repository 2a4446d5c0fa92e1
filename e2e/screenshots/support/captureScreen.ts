import { expect, type Page, type ViewportSize } from '@playwright/test';
import path from 'node:path';
import { DEV_PANEL_SELECTOR } from '../../support/phone.ts';
import { listAccessibilityViolations } from './accessibility.ts';
import { getTextScale, listScreenshotVariants } from './captureSettings.ts';
import { emulateFontScale } from './fontScale.ts';
import { measureScrollOverflow, waitForRendering } from './pageLayout.ts';

const MAX_PICTURE_HEIGHT = 3000;

type CaptureOptions = {
  /** Makes the phone tall enough to show everything that scrolls. */
  isFullHeight?: boolean;
};

async function waitForLayout(page: Page): Promise<void> {
  const textScale = getTextScale();
  await waitForRendering(page);
  if (textScale !== 1) await emulateFontScale(page, textScale);
}

async function resizeViewport(page: Page, viewport: ViewportSize): Promise<void> {
  await page.setViewportSize(viewport);
  await waitForLayout(page);
}

async function savePictures(page: Page, fileName: string, options: CaptureOptions): Promise<void> {
  const initialViewport = page.viewportSize();
  if (!initialViewport) return;
  const variants = listScreenshotVariants(initialViewport);
  if (variants.length === 0) return;

  for (const { directory, viewport } of variants) {
    await resizeViewport(page, viewport);
    if (options.isFullHeight) {
      const contentHeight = viewport.height + (await measureScrollOverflow(page));
      const height = Math.min(contentHeight, MAX_PICTURE_HEIGHT);
      await resizeViewport(page, { ...viewport, height });
    }
    await page.screenshot({
      path: path.join(directory, fileName),
      style: `${DEV_PANEL_SELECTOR} { display: none }`,
    });
  }
  await resizeViewport(page, initialViewport);
}

/**
 * Runs axe on what the page shows, in both themes, and fails the test on a violation. Under
 * `screenshots:capture` it also saves `<name>-light.png` and `<name>-dark.png` at each width.
 */
export async function captureScreen(
  page: Page,
  name: string,
  options: CaptureOptions = {},
): Promise<void> {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await waitForLayout(page);
    await savePictures(page, `${name}-${colorScheme}.png`, options);
    const violations = await listAccessibilityViolations(page, colorScheme);
    expect.soft(violations, `accessibility violations on ${name} (${colorScheme})`).toEqual([]);
  }
}
