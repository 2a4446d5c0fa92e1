import type { Locator, Page } from '@playwright/test';
import { putRecord } from '../../dev/node/api/records.ts';
import type { ApiCaller } from '../../dev/node/api/sendRequest.ts';
import type { LabResult } from '../../domain/labs/labResult.ts';
import { buildLabResult } from '../../domain/labs/testing/buildLabResult.ts';
import { pickDate } from '../support/pickers.ts';
import { getDateDaysAgo } from '../today/todayPage.ts';

/** Saves phenylalanine 240 µmol/L, range 120 to 360, unless `overrides` says otherwise. */
export function putLabResult(
  member: ApiCaller,
  profileId: string,
  daysAgo: number,
  overrides: Partial<LabResult> = {},
) {
  return putRecord(
    member,
    profileId,
    'lab-results',
    buildLabResult({ takenAt: getDateDaysAgo(daysAgo), ...overrides }),
  );
}

export async function openRecordsPane(page: Page, name: 'Labs' | 'Diagnoses'): Promise<void> {
  await page.getByRole('tab', { name: 'Records' }).click();
  await page.getByRole('radio', { name }).click();
}

export function getMeasurementCard(page: Page, analyte: string): Locator {
  return page.getByRole('group', { name: analyte, exact: true });
}

export async function chooseUnit(page: Page, analyte: string, unit: string): Promise<void> {
  await getMeasurementCard(page, analyte)
    .getByRole('button', { name: /^Unit:/ })
    .click();
  await page.getByRole('dialog').getByRole('button', { name: unit, exact: true }).click();
}

/** Opens the form for a new result whose sample was taken `daysAgo` days ago. */
export async function startLabResult(page: Page, daysAgo: number): Promise<void> {
  await openRecordsPane(page, 'Labs');
  await page.getByRole('button', { name: 'Add lab result' }).click();
  await pickDate(page, 'Sample taken', getDateDaysAgo(daysAgo));
}
