import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { beforeEach, expect, it, onTestFinished } from 'vitest';
import { COLLECTION_NAMES } from '../src/modules/records/collections.ts';
import { parseCsv } from './support/csv.ts';
import { runJob } from './support/jobs.ts';
import { createProfile } from './support/profiles.ts';
import { createRecord } from './support/records.ts';
import { optInOnDate, readResearchExport } from './support/research.ts';
import { buildSampleRecords } from './support/sampleRecords.ts';
import { startTestServer } from './support/testServer.ts';
import { createUser } from './support/users.ts';

const CONSENT_DATE = '2024-03-01';
const SENTINEL = 'sentinel';

const server = await startTestServer();
const owner = await createUser(server, { name: SENTINEL, email: `${SENTINEL}@example.com` });

async function createParticipant(overrides: object = {}) {
  const profile = await createProfile(owner, { birthDate: '2016-05-06', ...overrides });
  return { ...profile, participantId: await optInOnDate(server, profile, CONSENT_DATE) };
}

async function readRows(fileName: string) {
  return parseCsv((await readResearchExport(server))[fileName]);
}

beforeEach(async () => {
  await server.pool.query('DELETE FROM profiles');
});

it('exports no free text, date or id from any collection', async () => {
  const profile = await createParticipant({ name: SENTINEL });
  const samples = buildSampleRecords({ text: SENTINEL });
  for (const name of COLLECTION_NAMES) await createRecord(profile, name, samples[name]);

  const contents = Object.values(await readResearchExport(server));

  expect(contents.filter((content) => parseCsv(content).length === 0)).toEqual([]);
  expect(contents.join()).not.toMatch(new RegExp(`${SENTINEL}|${profile.id}|${owner.id}`, 'i'));
  expect(contents.join()).not.toMatch(/\d{4}-\d\d-\d\d|\d\d:\d\d/);
});

it('exports the records dated on or after the consent, by day index', async () => {
  const profile = await createParticipant();
  for (const localDate of ['2024-02-29', CONSENT_DATE, '2024-03-03']) {
    await createRecord(profile, 'food-entries', { localDate });
  }

  expect(await readRows('food_entries.csv')).toMatchObject([
    { participant_id: profile.participantId, day_index: '0', phe_mg: '49', tyr_mg: '' },
    { day_index: '2' },
  ]);
});

it('exports no profile that never opted in, withdrew or was deleted', async () => {
  await createProfile(owner);
  await owner.api.delete(`${(await createParticipant()).path}/research-consent`).expect(200);
  await owner.api.delete((await createParticipant()).path).expect(204);

  expect(await readRows('participants.csv')).toEqual([]);
});

it('starts a new window on opting in again', async () => {
  const profile = await createParticipant();
  await createRecord(profile, 'food-entries');
  await owner.api.delete(`${profile.path}/research-consent`).expect(200);

  await owner.api.put(`${profile.path}/research-consent`).expect(200);

  expect(await readRows('participants.csv')).toHaveLength(1);
  expect(await readRows('food_entries.csv')).toEqual([]);
});

it('exports a listed analyte and unit in their standard spelling', async () => {
  await createRecord(await createParticipant(), 'lab-results', { analyte: 'Phe', unit: 'umol/l' });

  expect(await readRows('lab_results.csv')).toMatchObject([
    { analyte: 'phenylalanine', unit: 'µmol/L', value: '900' },
  ]);
});

it('leaves out Google Health rows', async () => {
  const profile = await createParticipant();
  await createRecord(profile, 'daily-activities', { source: 'googleHealth' });
  await createRecord(profile, 'daily-activities', { source: 'appleHealth' });

  expect(await readRows('daily_activities.csv')).toMatchObject([{ source: 'appleHealth' }]);
});

it.each([
  [10, ''],
  [11, '5 to 12'],
])('gives %i participants of one condition and age the band %j', async (count, expectedBand) => {
  await Promise.all(Array.from({ length: count }, () => createParticipant()));
  await createParticipant({ condition: 'MSUD' });

  const rows = await readRows('participants.csv');

  const groups = new Set(rows.map((row) => `${row.condition}:${row.age_band}`));
  expect(groups).toEqual(new Set([`PKU:${expectedBand}`, 'MSUD:']));
});

it('describes every column in the data dictionary', async () => {
  const { 'data_dictionary.csv': dictionary, ...dataFiles } = await readResearchExport(server);

  const columns = Object.entries(dataFiles).flatMap(([file, header]) =>
    header
      .trim()
      .split(',')
      .map((column) => `${file} ${column}`),
  );

  const describedColumns = parseCsv(dictionary).map(({ file, column }) => `${file} ${column}`);
  expect(describedColumns.sort()).toEqual(columns.sort());
});

it('writes to RESEARCH_EXPORT_DIRECTORY as a job', async () => {
  const directory = await mkdtemp(path.join(tmpdir(), 'plumtally-research-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const config = { ...server.config, RESEARCH_EXPORT_DIRECTORY: directory };

  await runJob({ ...server, config }, 'exportResearchData');

  expect(await readdir(directory)).toEqual([expect.stringMatching(/^research-/)]);
});
