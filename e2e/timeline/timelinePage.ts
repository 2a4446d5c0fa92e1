import type { Page } from '@playwright/test';
import { logFood } from '../../dev/node/api/foodEntries.ts';
import { putRecord } from '../../dev/node/api/records.ts';
import type { ApiUser } from '../../dev/node/api/users.ts';
import { toInstant } from '../../domain/dates/localDate.ts';
import { putDose, putMedication } from '../medications/medicationsPage.ts';
import { getDateDaysAgo, putPheMaximum } from '../today/todayPage.ts';

export async function openTimeline(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Timeline' }).click();
}

/** Saves a record of every Timeline collection, over two days. `caregiver` gives the dose. */
export async function putTimelineRecords(owner: ApiUser, caregiver: ApiUser, profileId: string) {
  const today = getDateDaysAgo(0);
  const yesterday = getDateDaysAgo(1);
  await logFood(owner, profileId, { query: 'bananas raw', grams: 120 });
  await putDose(caregiver, await putMedication(owner, profileId));
  await putRecord(owner, profileId, 'mood-symptom-entries', {
    at: toInstant(today, '10:15'),
    localDate: today,
    mood: 2,
    symptoms: [{ code: 'headache', severity: 2 }],
    note: 'After swimming',
  });
  await putRecord(owner, profileId, 'lab-results', {
    analyte: 'phenylalanine',
    value: 410,
    comparator: null,
    unit: 'µmol/L',
    takenAt: yesterday,
    rangeLow: 120,
    rangeHigh: 360,
    specimen: null,
    note: '',
  });
  await putPheMaximum(owner, profileId, 250, { effectiveFrom: getDateDaysAgo(90) });
  await putPheMaximum(owner, profileId, 300, { effectiveFrom: yesterday });
}
