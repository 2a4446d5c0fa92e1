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

/** Returns the largest height, in pixels, that a scroll view of the front screen hides. */
export function measureScrollOverflow(page: Page): Promise<number> {
  return page.evaluate(() =>
    Math.max(
      0,
      ...[...document.querySelectorAll('div')]
        .filter((element) => !element.closest('[aria-hidden=true]'))
        .filter((element) => ['auto', 'scroll'].includes(getComputedStyle(element).overflowY))
        .map((element) => element.scrollHeight - element.clientHeight),
    ),
  );
}
