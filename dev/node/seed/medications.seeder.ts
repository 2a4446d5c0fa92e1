import type { LocalDate } from '../../../domain/dates/dateTypes.ts';
import { addDays, listDates, toInstant } from '../../../domain/dates/localDate.ts';
import { listDueDoses, type DueDose } from '../../../domain/medications/dayDoses.ts';
import type { DoseTiming, Medication } from '../../../domain/medications/medication.ts';
import { applyMedicationDraft } from '../../../domain/medications/medicationEdits.ts';
import type { Condition } from '../../../domain/profiles/conditions.ts';
import type { ApiProfile } from '../api/profiles.ts';
import {
  getDemoRecordId,
  getSeededFraction,
  SICK_DAYS_AGO,
  type DemoRecord,
  type SeedContext,
} from './seedContext.ts';

/** One save of the editor. The doses are sample text, and no advice. */
type DemoEdit = { daysAgo: number; dose: string; times: string[]; active?: boolean };

const DEMO_MEDICATIONS: Record<Condition, Record<string, DemoEdit[]>> = {
  PKU: {
    Sapropterin: [
      { daysAgo: 130, dose: '4 tablets', times: ['08:00'] },
      { daysAgo: 20, dose: '5 tablets', times: ['08:00'] },
    ],
    'Vitamin D': [{ daysAgo: 100, dose: '1 drop', times: ['08:00'] }],
    Tyrosine: [{ daysAgo: 60, dose: '1 sachet', times: ['18:00'] }],
    Amoxicillin: [
      { daysAgo: 75, dose: '5 ml', times: ['08:00', '20:00'] },
      { daysAgo: 68, dose: '5 ml', times: ['08:00', '20:00'], active: false },
    ],
  },
  MSUD: { Valine: [{ daysAgo: 90, dose: '1 sachet', times: ['08:00'] }] },
  HCU: { Betaine: [{ daysAgo: 90, dose: '1 scoop', times: ['08:00', '20:00'] }] },
  TYR: { Nitisinone: [{ daysAgo: 90, dose: '1 capsule', times: ['08:00'] }] },
  OA: { Levocarnitine: [{ daysAgo: 90, dose: '5 ml', times: ['08:00', '20:00'] }] },
  UCD: { Citrulline: [{ daysAgo: 90, dose: '1 sachet', times: ['08:00'] }] },
};

const SHARED_PROFILE_DAY_COUNT = 30;
const OTHER_PROFILE_DAY_COUNT = 7;
const MAX_DELAY_MS = 20 * 60_000;

function buildMedication(
  { today, owner }: SeedContext,
  name: string,
  edits: DemoEdit[],
): Medication | undefined {
  return edits.reduce<Medication | undefined>((medication, edit) => {
    const { daysAgo, dose, times, active = true } = edit;
    const date = addDays(today, -daysAgo);
    const timing: DoseTiming = { kind: 'daily', times };
    const schedule = `Every day at ${times.join(' and ')}`;
    const dates = { startDate: medication?.startDate ?? date, stopDate: null };
    return applyMedicationDraft(
      medication,
      { name, dose, timing, schedule, active, note: '', ...dates },
      { today: date, now: toInstant(date, '07:00'), userId: owner.user.id },
    );
  }, undefined);
}

function buildDoseRecord(dose: DueDose, today: LocalDate): DemoRecord<'dose-entries'> {
  const { medicationName, localDate, scheduledTime } = dose;
  const key = `${medicationName}/${localDate}/${scheduledTime}`;
  const delayMs = getSeededFraction(key) * MAX_DELAY_MS;
  const at = new Date(Date.parse(toInstant(localDate, scheduledTime)) + delayMs).toISOString();
  const isSkipped = localDate === addDays(today, -SICK_DAYS_AGO) && scheduledTime === '18:00';
  return { key, fields: { ...dose, status: isSkipped ? 'skipped' : 'given', at, note: '' } };
}

async function seedMedications(context: SeedContext, profile: ApiProfile): Promise<void> {
  const { today, now, caregiver, putRecords } = context;
  const isShared = profile === context.profiles.PKU;
  const dayCount = isShared ? SHARED_PROFILE_DAY_COUNT : OTHER_PROFILE_DAY_COUNT;
  const dates = listDates({ from: addDays(today, -dayCount), to: today });

  for (const [name, edits] of Object.entries(DEMO_MEDICATIONS[profile.condition])) {
    const fields = buildMedication(context, name, edits);
    if (!fields) continue;
    await putRecords(profile, 'medications', [{ key: name, fields }]);

    const medication = { ...fields, id: getDemoRecordId(profile, 'medications', name) };
    const doseRecords = dates
      .flatMap((date) => listDueDoses(medication, date))
      .map((dose) => buildDoseRecord(dose, today))
      .filter((record) => record.fields.at <= now)
      .map((record) => {
        const isByCaregiver = isShared && getSeededFraction(`author/${record.key}`) < 0.4;
        return { ...record, author: isByCaregiver ? caregiver : undefined };
      });
    await putRecords(profile, 'dose-entries', doseRecords);
  }
}

export async function seedRecords(context: SeedContext): Promise<void> {
  const profiles = Object.values(context.profiles);
  await Promise.all(profiles.map((profile) => seedMedications(context, profile)));
}
