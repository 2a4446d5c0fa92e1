import { expect, it } from 'vitest';
import { buildLabResult } from '../../../domain/labs/testing/buildLabResult.ts';
import { DEFAULT_PROFILE_UNITS } from '../../../domain/profiles/profile.ts';
import { createProfile } from '../support/profiles.ts';
import { createRecord } from '../support/records.ts';
import { startTestServer } from '../support/testServer.ts';
import { createUser } from '../support/users.ts';
import { logEntry, readReportText } from './reportRequests.ts';

const server = await startTestServer();
const owner = await createUser(server);

it('averages only the complete, unmarked days', async () => {
  const profile = await createProfile(owner);
  await logEntry(profile, '2024-03-01', { phe_mg: 200 });
  await logEntry(profile, '2024-03-02', { phe_mg: 251 });
  await logEntry(profile, '2024-03-03', { phe_mg: 10 });
  await logEntry(profile, '2024-03-03', {});
  await logEntry(profile, '2024-03-04', { phe_mg: 20 });
  await createRecord(profile, 'day-statuses', { localDate: '2024-03-04', status: 'sick' });

  expect(await readReportText(profile)).toContain('Phenylalanine no limit 225.5 mg 2');
});

it('gives the average per kg', async () => {
  const profile = await createProfile(owner);
  const weight = { analyte: 'weight', value: 20, unit: 'kg', takenAt: '2024-03-10' };
  await createRecord(profile, 'lab-results', buildLabResult(weight));
  await logEntry(profile, '2024-03-01', { phe_mg: 250 });

  expect(await readReportText(profile)).toContain('250.0 mg 12.5 mg/kg');
});

it('averages uncounted foods apart', async () => {
  const profile = await createProfile(owner);
  await logEntry(profile, '2024-03-01', { phe_mg: 250 });
  await logEntry(profile, '2024-03-01', { phe_mg: 30 }, { isCounted: false });

  expect(await readReportText(profile)).toContain('250.0 mg 30.0 mg 1');
});

it('does not print 0 g of protein equivalent when no formula is logged', async () => {
  const profile = await createProfile(owner);
  await logEntry(profile, '2024-03-01', { protein_g: 6 });

  expect(await readReportText(profile)).toContain('Protein equivalent no limit no formula logged');
});

it.each([
  ['an unknown total', [{}], 'unknown'],
  ['an incomplete total', [{}, { phe_mg: 40 }], '≥40.0'],
])('marks %s', async (_, entries, expectedTotal) => {
  const profile = await createProfile(owner);
  for (const amounts of entries) await logEntry(profile, '2024-03-05', amounts);

  expect(await readReportText(profile)).toContain(`Mar 5, 2024 Undetermined ${expectedTotal} `);
});

it.each([
  [false, '25.0*'],
  [true, '≤25.0*'],
])('marks an estimate with isUpperBound %s', async (isUpperBound, expectedTotal) => {
  const profile = await createProfile(owner);
  const estimates = { phe_mg: { factor: 50, isUpperBound } };
  await logEntry(profile, '2024-03-05', { phe_mg: 25 }, { estimates });

  expect(await readReportText(profile)).toContain(`Mar 5, 2024 Undetermined ${expectedTotal} `);
});

it('assesses each day against the limit in force on it', async () => {
  const profile = await createProfile(owner);
  for (const [effectiveFrom, max] of [
    ['2024-01-01', 200],
    ['2024-03-10', 300],
  ] as const) {
    const limits = { phe_mg: { min: null, max } };
    await createRecord(profile, 'limit-sets', { effectiveFrom, limits });
  }
  await logEntry(profile, '2024-03-09', { phe_mg: 250 });
  await logEntry(profile, '2024-03-10', { phe_mg: 250 });

  const text = await readReportText(profile);

  expect(text).toContain('max 300 mg max 200 mg until Mar 9, 2024');
  expect(text).toContain('Mar 9, 2024 Over limit ▲250.0');
  expect(text).toContain('Mar 10, 2024 Within limit 250.0');
});

it('does not report the days before the first record as days without a limit', async () => {
  const profile = await createProfile(owner);
  await createRecord(profile, 'limit-sets', { effectiveFrom: '2024-03-10' });
  await logEntry(profile, '2024-03-10', { phe_mg: 250 });

  expect(await readReportText(profile)).not.toMatch(/no limit until|No limits/);
});

it('lists a protein limit on food plus formula under total protein', async () => {
  const profile = await createProfile(owner, { condition: 'UCD' });
  const limits = { protein_g: { min: null, max: 24 } };
  await createRecord(profile, 'limit-sets', {
    effectiveFrom: '2024-01-01',
    limits,
    proteinBasis: 'foodPlusFormula',
  });
  await logEntry(profile, '2024-03-05', { protein_g: 6 });
  await logEntry(profile, '2024-03-05', { protein_g: 0, protein_equivalent_g: 20 });

  const text = await readReportText(profile);

  expect(text).toContain('Intact protein no limit 6.0 g');
  expect(text).toContain('Total protein max 24 g 26.0 g');
  expect(text).toContain('Over limit 6.0 20.0 ▲26.0');
});

it("uses the profile's exchanges", async () => {
  const units = { ...DEFAULT_PROFILE_UNITS, exchangeSizesMg: { phe_mg: 50 } };
  const profile = await createProfile(owner, { units });
  await createRecord(profile, 'limit-sets', { effectiveFrom: '2024-01-01' });
  await logEntry(profile, '2024-03-05', { phe_mg: 225 });

  expect(await readReportText(profile)).toContain(
    'Phenylalanine max 6 exch. of 50 mg 4.5 exch. of 50 mg 225.0 mg',
  );
});

it('clips the three days before a lab sample to the range', async () => {
  const profile = await createProfile(owner);
  await createRecord(profile, 'lab-results', buildLabResult({ takenAt: '2024-03-03' }));
  await logEntry(profile, '2024-02-29', { phe_mg: 777 });
  await logEntry(profile, '2024-03-02', { phe_mg: 222 });

  const text = await readReportText(profile);

  expect(text).toContain('Before this period Nothing logged 222.0 mg');
  expect(text).not.toContain('777');
});
