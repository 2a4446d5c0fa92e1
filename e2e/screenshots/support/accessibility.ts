import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { DEV_PANEL_SELECTOR } from '../../support/phone.ts';

const WCAG_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

// A phone scrolls by touch and by screen reader gestures, neither of which needs keyboard focus.
const BROWSER_ONLY_RULES = ['scrollable-region-focusable'];

/** Returns one line per element and rule. The themes differ only in color, so dark checks that. */
export async function listAccessibilityViolations(
  page: Page,
  colorScheme: 'light' | 'dark',
): Promise<string[]> {
  // Legacy mode avoids opening a second page, which only cross-origin frames need.
  const axe = new AxeBuilder({ page }).setLegacyMode().exclude(DEV_PANEL_SELECTOR);
  if (colorScheme === 'dark') axe.withRules('color-contrast');
  else axe.withTags(WCAG_AA_TAGS).disableRules(BROWSER_ONLY_RULES);

  const { violations } = await axe.analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => {
      const element = html.replace(/ (class|style)="[^"]*"/g, '');
      return `${id}: ${element} ${failureSummary?.replace(/\s+/g, ' ')}`;
    }),
  );
}
