import type { Page } from '@playwright/test';
import { putRecord } from '../../dev/node/api/records.ts';
import type { ApiUser } from '../../dev/node/api/users.ts';
import { toInstant } from '../../domain/dates/localDate.ts';
import type { DoseEntry } from '../../domain/medications/doseEntry.ts';
import type { IdentifiedMedication, Medication } from '../../domain/medications/medication.ts';
import {
  buildDoseEntry,
  buildMedication,
  buildRevision,
} from '../../domain/medications/testing/medicationFactories.ts';
import { getDateDaysAgo } from '../today/todayPage.ts';

/** Saves 100 mg of sapropterin, which has been due at `times` on each of the last 40 days. */
export function putMedication(
  member: ApiUser,
  profileId: string,
  { times = ['08:30', '12:30'], ...overrides }: Partial<Medication> & { times?: string[] } = {},
) {
  const startDate = getDateDaysAgo(40);
  const revision = buildRevision({
    effectiveFrom: startDate,
    dose: overrides.dose ?? '100 mg',
    timing: { kind: 'daily', times },
    changedAt: toInstant(startDate, '07:00'),
    changedByUserId: member.user.id,
  });
  const { id, ...fields } = buildMedication({ startDate, revisions: [revision], ...overrides });
  return putRecord(member, profileId, 'medications', fields);
}

/** Records today's 08:30 dose as given at 08:35, unless `overrides` says otherwise. */
export function putDose(
  member: ApiUser,
  medication: IdentifiedMedication & { profileId: string },
  { time = '08:35', ...overrides }: Partial<DoseEntry> & { time?: string } = {},
) {
  const { localDate = getDateDaysAgo(0) } = overrides;
  const entry = buildDoseEntry({
    medicationId: medication.id,
    medicationName: medication.name,
    dose: medication.dose,
    localDate,
    at: toInstant(localDate, time),
    ...overrides,
  });
  return putRecord(member, medication.profileId, 'dose-entries', entry);
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name });
}

export async function openDoses(page: Page): Promise<void> {
  await getButton(page, /^Medication/).click();
}

export async function openRecords(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Records' }).click();
}

export async function openMedication(page: Page, name = 'Sapropterin'): Promise<void> {
  await openRecords(page);
  await getButton(page, new RegExp(`^${name}.*(Since|Changed)`)).click();
}
