import { expect, it } from 'vitest';
import { listDates } from '../../../domain/dates/localDate.ts';
import { buildLabResult } from '../../../domain/labs/testing/buildLabResult.ts';
import {
  buildDoseEntry,
  buildMedication,
} from '../../../domain/medications/testing/medicationFactories.ts';
import { COLLECTION_NAMES } from '../../src/modules/records/collections.ts';
import { createProfile, type TestProfile } from '../support/profiles.ts';
import { createRecord } from '../support/records.ts';
import { buildSampleRecords } from '../support/sampleRecords.ts';
import { startTestServer } from '../support/testServer.ts';
import { createUser } from '../support/users.ts';
import {
  copyRecord,
  logEntry,
  MARCH_REPORT,
  readReportPages,
  readReportText,
} from './reportRequests.ts';

const server = await startTestServer();
const owner = await createUser(server);

async function createSampleRecords(profile: TestProfile, text: string, date: string) {
  const records = buildSampleRecords({ text, date });
  for (const name of COLLECTION_NAMES) await createRecord(profile, name, records[name]);
}

it('puts the patient, limits, day counts, labs and medications on page one', async () => {
  const profile = await createProfile(owner, { name: 'Patient', birthDate: '2016-02-03' });
  await createSampleRecords(profile, 'Sample', '2024-03-05');

  const [firstPage] = await readReportPages(profile);

  expect(firstPage).toMatch(/Patient .*Phenylketonuria .*\(8 years\) .*Mar 1, 2024 – Mar 30, 2024/);
  expect(firstPage).toMatch(/max 300 mg .*29 Nothing logged .*>900 Sample ▲ High/);
  expect(firstPage).toContain('Sample · Mon and Thu at 08:30 Started Mar 5, 2024');
});

it('does not count the doses of a medication without dose entries as missed', async () => {
  const profile = await createProfile(owner);
  const { medications } = buildSampleRecords({ text: 'Sample', date: '2024-03-05' });
  await createRecord(profile, 'medications', medications);

  expect(await readReportText(profile)).toContain('Started Mar 5, 2024 none recorded');
});

it('lists a dose that was given in another amount', async () => {
  const profile = await createProfile(owner);
  const fields = buildMedication({ startDate: '2024-01-01', revisions: [] });
  const { id: medicationId } = await createRecord(profile, 'medications', fields);
  const timing = { localDate: '2024-03-05', at: '2024-03-05T08:30:00.000Z' };
  const entry = buildDoseEntry({ medicationId, ...timing, dose: '200 mg', note: 'Fever' });
  await createRecord(profile, 'dose-entries', entry);

  expect(await readReportText(profile)).toContain('1 dose given in another amount · 200 mg Fever');
});

it('does not call the doses of a schedule that is only text "as needed"', async () => {
  const profile = await createProfile(owner);
  const fields = buildMedication({ startDate: '2024-01-01', revisions: [] });
  const { id: medicationId } = await createRecord(profile, 'medications', fields);
  const timing = { localDate: '2024-03-05', at: '2024-03-05T08:30:00.000Z', scheduledTime: null };
  await createRecord(profile, 'dose-entries', buildDoseEntry({ medicationId, ...timing }));

  expect(await readReportText(profile)).toContain('1 unscheduled');
});

it('prints no record from after the range', async () => {
  const profile = await createProfile(owner);
  await createSampleRecords(profile, 'Later', '2024-03-31');

  expect(await readReportText(profile)).not.toMatch(/Later|300|900|4,200|Mar 31, 2024/);
});

it('prints no entry, result or stopped medication from before the range', async () => {
  const profile = await createProfile(owner);
  const records = buildSampleRecords({ text: 'Earlier', date: '2024-02-29' });
  for (const name of [
    'food-entries',
    'lab-results',
    'dose-entries',
    'mood-symptom-entries',
  ] as const) {
    await createRecord(profile, name, records[name]);
  }
  await createRecord(profile, 'medications', { ...records.medications, stopDate: '2024-02-29' });

  expect(await readReportText(profile)).not.toMatch(/Earlier|900|Feb 29, 2024/);
});

it('prints only the chosen sections', async () => {
  const profile = await createProfile(owner);
  await createSampleRecords(profile, 'Private', '2024-03-05');

  const text = await readReportText(profile, { sections: ['activity'] });

  expect(text).toContain('4,200 steps');
  expect(text).not.toMatch(/Private|Phenylalanine/);
});

it('says which sections are empty', async () => {
  const text = await readReportText(await createProfile(owner));

  expect(text).toMatch(
    /No food .*No lab results .*No medications .*No diagnoses .*No mood .*No activity/,
  );
});

it('prints a converted lab result beside the reported value', async () => {
  const profile = await createProfile(owner);
  const result = buildLabResult({ value: 6, unit: 'mg/dL', takenAt: '2024-03-05' });
  await createRecord(profile, 'lab-results', result);

  expect(await readReportText(profile)).toMatch(/363\.2 .mol\/L from 6 mg\/dL/);
});

async function readDiaryPages() {
  const profile = await createProfile(owner);
  for (const date of listDates(MARCH_REPORT)) await logEntry(profile, date, { phe_mg: 50 });
  return readReportPages(profile, { sections: ['foodDiary'] });
}

it('numbers the pages', async () => {
  const [firstPage, secondPage] = await readDiaryPages();

  expect(firstPage).toContain('Page 1 of 2');
  expect(secondPage).toContain('Page 2 of 2');
});

it('repeats the table header on the next page', async () => {
  const [, secondPage] = await readDiaryPages();

  expect(secondPage).toContain('Food diary (continued) Time and meal Food and amount Phe mg');
});

it('numbers the pages of a very long report without their count', async () => {
  const profile = await createProfile(owner);
  const { id } = await logEntry(profile, '2024-03-05', { phe_mg: 50 });
  await copyRecord(server, 'food_entries', id, 2500);

  const pages = await readReportPages(profile, { sections: ['foodDiary'] });

  expect(pages.at(-1)).toMatch(new RegExp(`Page ${pages.length}$`));
});

it.each([
  [{ timeZone: 'Europe/Berlin', utcOffsetMinutes: 120 }, '00:30'],
  [{ timeZone: 'GMT+01:00', utcOffsetMinutes: 60 }, '00:30'],
  [{}, '23:30'],
])("prints an entry on the phone's date, at its time in %o", async (zone, expectedTime) => {
  const profile = await createProfile(owner);
  await logEntry(profile, '2024-03-05', {}, { loggedAt: '2024-03-04T23:30:00.000Z' });

  const text = await readReportText(profile, { ...zone, sections: ['foodDiary'] });

  expect(text).toMatch(new RegExp(`Tue, Mar 5, 2024 .* ${expectedTime} \\w+ Rice`));
});
