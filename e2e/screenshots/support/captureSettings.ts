import { test, type ViewportSize } from '@playwright/test';
import path from 'node:path';

type CaptureSettings = { screenshotDirectory?: string; textScale?: number };

type ScreenshotVariant = { directory: string; viewport: ViewportSize };

function getCaptureSettings(): CaptureSettings {
  return test.info().config.metadata;
}

export function getTextScale(): number {
  return getCaptureSettings().textScale ?? 1;
}

function readExtraWidths(): number[] {
  const text = process.env.SCREENSHOT_EXTRA_WIDTHS;
  const widths = text ? text.split(',').map(Number) : [];
  if (widths.every((width) => width > 0)) return widths;
  throw new Error(`SCREENSHOT_EXTRA_WIDTHS must list positive numbers, received ${text}`);
}

/** Returns `viewport` and each width of SCREENSHOT_EXTRA_WIDTHS, or nothing under `npm test`. */
export function listScreenshotVariants(viewport: ViewportSize): ScreenshotVariant[] {
  const { screenshotDirectory } = getCaptureSettings();
  if (!screenshotDirectory) return [];

  const { dir, base } = path.parse(screenshotDirectory);
  const extraVariants = readExtraWidths().map((width) => ({
    directory: path.join(dir, base.replace(/^\d+/, String(width))),
    viewport: { width, height: width < 375 ? 640 : 844 },
  }));
  return [{ directory: screenshotDirectory, viewport }, ...extraVariants];
}
