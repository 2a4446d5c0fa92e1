import type { Page } from '@playwright/test';
import { waitForRendering } from './pageLayout.ts';

// Neither the font scale nor the text props reach the DOM, so both go through React's fiber tree.
type ReactFiber = {
  return: ReactFiber | null;
  child: ReactFiber | null;
  sibling: ReactFiber | null;
  stateNode: { current: ReactFiber };
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
  memoizedState: ReactHook | null;
};

type ReactHook = {
  next?: ReactHook | null;
  memoizedState?: { fontScale?: number } | null;
  queue?: { dispatch?: (state: object) => void } | null;
};

/** Makes each mounted `useWindowDimensions()` return `fontScale`; react-native-web returns 1. */
async function overrideWindowFontScale(page: Page, fontScale: number): Promise<void> {
  await page.locator('#root').evaluate((rootElement, scale) => {
    const rootFiber: ReactFiber = Object.entries(rootElement).find(([key]) =>
      key.startsWith('__reactContainer'),
    )?.[1];
    const fibers = [rootFiber.stateNode.current];
    for (const fiber of fibers) {
      fibers.push(...[fiber.child, fiber.sibling].filter((relative) => relative !== null));
      for (let hook: ReactHook | null | undefined = fiber.memoizedState; hook; hook = hook.next) {
        const state = hook.memoizedState;
        if (state?.fontScale === undefined) continue;
        // The object is shared, so a component that mounts later reads the same scale.
        state.fontScale = scale;
        hook.queue?.dispatch?.({ ...state });
      }
    }
  }, fontScale);
}

/** Scales each text element within its `maxFontSizeMultiplier` and `allowFontScaling` props. */
async function scaleTextElements(page: Page, fontScale: number): Promise<void> {
  await page.evaluate((scale) => {
    function findMaxMultiplier(fiber: ReactFiber | null): number {
      if (!fiber) return Infinity;
      if (fiber.memoizedProps?.allowFontScaling === false) return 1;
      return fiber.memoizedProps?.maxFontSizeMultiplier ?? findMaxMultiplier(fiber.return);
    }

    const elements = [
      ...document.querySelectorAll<HTMLElement>('[dir=auto], span, input, textarea'),
    ];
    for (const element of elements) {
      for (const animation of element.getAnimations()) {
        if (animation.id === 'font-scale') animation.cancel();
      }
    }
    // Nested text inherits its size, so every size is read before any is changed.
    const measurements = elements.map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      const fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1];
      return { element, fontSize, lineHeight, factor: Math.min(scale, findMaxMultiplier(fiber)) };
    });
    // A filled animation overrides the size without changing the inline style that React manages.
    for (const { element, fontSize, lineHeight, factor } of measurements) {
      const scaleLength = (length: string) =>
        length === 'normal' ? length : `${parseFloat(length) * factor}px`;
      element.animate(
        { fontSize: scaleLength(fontSize), lineHeight: scaleLength(lineHeight) },
        { id: 'font-scale', fill: 'forwards' },
      );
    }
  }, fontScale);
}

/** Emulates the system font scale, which react-native-web ignores. SVG text keeps its size. */
export async function emulateFontScale(page: Page, fontScale: number): Promise<void> {
  await overrideWindowFontScale(page, fontScale);
  await waitForRendering(page);
  await scaleTextElements(page, fontScale);
  await waitForRendering(page);
}
