import { defineConfig } from '@playwright/test';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../../dev/node/support/paths.ts';
import testConfig from '../playwright.config.ts';

const width = Number(process.env.SCREENSHOT_WIDTH ?? 390);
const textScale = Number(process.env.SCREENSHOT_TEXT_SCALE ?? 1);
if (!(width > 0 && textScale > 0)) {
  throw new Error(
    `SCREENSHOT_WIDTH and SCREENSHOT_TEXT_SCALE must be positive, received ${width} and ${textScale}`,
  );
}

const variantName = textScale === 1 ? `${width}` : `${width}-text-${textScale * 100}`;

export default defineConfig(testConfig, {
  testMatch: '*.screens.ts',
  metadata: {
    screenshotDirectory: path.join(ROOT_DIRECTORY, 'screenshots', variantName),
    textScale,
  },
  use: { viewport: { width, height: width < 375 ? 640 : 844 }, deviceScaleFactor: 2 },
});
