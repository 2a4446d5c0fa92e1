import type { Locator, Page } from '@playwright/test';
import type { ApiCaller } from '../../dev/node/api/sendRequest.ts';
import { putRecord } from '../../dev/node/api/records.ts';
import { addDays, toLocalDate } from '../../domain/dates/localDate.ts';
import type { LimitSet } from '../../domain/profiles/limitSet.ts';

export function getDateDaysAgo(dayCount: number): string {
  return addDays(toLocalDate(new Date()), -dayCount);
}

export function putLimits(
  member: ApiCaller,
  profileId: string,
  limits: LimitSet['limits'],
  overrides: Partial<LimitSet> = {},
) {
  return putRecord(member, profileId, 'limit-sets', {
    effectiveFrom: '2020-01-01',
    limits,
    proteinBasis: null,
    ...overrides,
  });
}

export function putPheMaximum(
  member: ApiCaller,
  profileId: string,
  max: number,
  overrides?: Partial<LimitSet>,
) {
  return putLimits(member, profileId, { phe_mg: { min: null, max } }, overrides);
}

export function getSummaryCard(page: Page): Locator {
  return page.getByTestId('summary-card');
}

export function getMealCard(page: Page, mealName: string): Locator {
  return page.getByRole('group', { name: mealName, exact: true });
}

/** Returns a day of the week strip, counted back from its last day. */
export function getWeekDay(page: Page, daysBeforeLast: number): Locator {
  return page
    .getByRole('radiogroup', { name: 'Days' })
    .getByRole('radio')
    .nth(6 - daysBeforeLast);
}

export async function chooseDay(page: Page, date: string): Promise<void> {
  await page.getByRole('button', { name: 'Choose a day' }).click();
  await page.getByLabel('Date', { exact: true }).fill(date);
  await page.getByRole('button', { name: 'Done' }).click();
}

export async function markDay(page: Page, statusName: string): Promise<void> {
  await page.getByRole('button', { name: 'Mark this day' }).click();
  await page.getByRole('dialog').getByRole('button', { name: statusName }).click();
  await page.getByRole('button', { name: `Mark this day ${statusName}` }).waitFor();
}
