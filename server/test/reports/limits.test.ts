import { expect, it } from 'vitest';
import { createProfile } from '../support/profiles.ts';
import { createRecord } from '../support/records.ts';
import { startTestServer } from '../support/testServer.ts';
import { createUser } from '../support/users.ts';
import { copyRecord, putReport } from './reportRequests.ts';

const server = await startTestServer({ REPORT_LIMIT_PER_HOUR: '2' });

async function createOwnedProfile() {
  return createProfile(await createUser(server));
}

it.each([
  ['a reversed range', { from: '2024-03-31' }, 'from'],
  ['a range over two years', { from: '2022-03-28' }, 'from'],
  ['a future date', { from: '2199-01-01', to: '2199-01-02' }, 'to'],
  ['a date that does not exist', { from: '2024-02-30' }, 'from'],
  ['no sections', { sections: [] }, 'sections'],
  ['an unknown section', { sections: ['weather'] }, 'sections.0'],
])('returns 400 for %s', async (_, overrides, field) => {
  const response = await putReport(await createOwnedProfile(), overrides);

  expect(response.status).toBe(400);
  expect(Object.keys(response.body.fields)).toContain(field);
});

it('accepts a range of exactly two years', async () => {
  const response = await putReport(await createOwnedProfile(), { from: '2022-03-30' });

  expect(response.status).toBe(200);
});

it('returns 429 past the hourly limit', async () => {
  const profile = await createOwnedProfile();
  await putReport(profile).expect(200);
  await putReport(profile).expect(200);

  expect((await putReport(profile)).status).toBe(429);
});

it('answers a replay past the hourly limit', async () => {
  const profile = await createOwnedProfile();
  const { body: report } = await putReport(profile).expect(200);
  await putReport(profile).expect(200);

  expect((await putReport(profile, {}, report.id)).status).toBe(200);
});

it('returns 409 when the profile has 50 reports', async () => {
  const profile = await createOwnedProfile();
  await server.pool.query(
    `INSERT INTO reports (profile_id, id, from_date, to_date, sections, content)
     SELECT $1, gen_random_uuid(), '2024-03-01', '2024-03-30', '{labs}', ''
     FROM generate_series(1, 50)`,
    [profile.id],
  );

  const response = await putReport(profile);

  expect([response.status, response.body.code]).toEqual([409, 'report_limit_reached']);
});

it('returns 422 when the range holds over 20,000 records', async () => {
  const profile = await createOwnedProfile();
  const { id } = await createRecord(profile, 'lab-results');
  await copyRecord(server, 'lab_results', id, 20_000);

  const response = await putReport(profile);

  expect([response.status, response.body.code]).toEqual([422, 'report_too_large']);
});
