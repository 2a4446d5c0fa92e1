import type { Page } from '@playwright/test';

/** Resolves when fonts are loaded, React has rendered and finite animations have ended. */
export async function waitForRendering(page: Page): Promise<void> {
  await page.evaluate(async () => {
    await document.fonts.ready;
    for (let frameIndex = 0; frameIndex < 3; frameIndex += 1) {
      await new Promise(requestAnimationFrame);
    }
    const finiteAnimations = document
      .getAnimations()
      .filter((animation) => animation.effect?.getComputedTiming().endTime !== Infinity);
    await Promise.allSettled(finiteAnimations.map((animation) => animation.finished));
  });
}

/** Returns the largest height, in pixels, that a vertical scroll view hides. */
export function measureScrollOverflow(page: Page): Promise<number> {
  return page.evaluate(() =>
    Math.max(
      0,
      ...[...document.querySelectorAll('div')]
        .filter((element) => ['auto', 'scroll'].includes(getComputedStyle(element).overflowY))
        .map((element) => element.scrollHeight - element.clientHeight),
    ),
  );
}

/**
 * Emulates the system font scale, which react-native-web ignores. As on a phone, icons and SVG
 * text keep their size; unlike on a phone, `maxFontSizeMultiplier` has no effect.
 */
export async function scaleText(page: Page, textScale: number): Promise<void> {
  await page.evaluate((scale) => {
    const elements = [
      ...document.querySelectorAll<HTMLElement>('[dir=auto], span, input, textarea'),
    ];
    for (const { dataset, style } of elements) {
      dataset.unscaledStyle ??= JSON.stringify({
        fontSize: style.fontSize,
        lineHeight: style.lineHeight,
      });
      Object.assign(style, JSON.parse(dataset.unscaledStyle));
    }
    // Nested text inherits its size, so every size is read before any is changed.
    const measurements = elements.map((element) => {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
      return { style: element.style, fontFamily, fontSize, lineHeight };
    });
    for (const { style, fontFamily, fontSize, lineHeight } of measurements) {
      if (/ionicons/i.test(fontFamily)) continue;
      style.fontSize = `${parseFloat(fontSize) * scale}px`;
      if (lineHeight !== 'normal') style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
  }, textScale);
  await waitForRendering(page);
}
