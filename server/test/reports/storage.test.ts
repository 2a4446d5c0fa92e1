import { randomUUID } from 'node:crypto';
import { unzipSync } from 'fflate';
import { expect, it } from 'vitest';
import { runJob } from '../support/jobs.ts';
import { addMember, createProfile } from '../support/profiles.ts';
import { startTestServer } from '../support/testServer.ts';
import { createUser, TEST_PASSWORD } from '../support/users.ts';
import { listReports, putReport } from './reportRequests.ts';

const server = await startTestServer();
const owner = await createUser(server);

it('serves the PDF at fileUrl to another member', async () => {
  const profile = await createProfile(owner);
  const caregiver = await addMember(server, profile);
  const { body: report } = await putReport(profile).expect(200);

  const response = await caregiver.api.get(report.fileUrl).expect(200);

  expect(response.type).toBe('application/pdf');
  expect(response.body.subarray(0, 5).toString()).toBe('%PDF-');
});

it('refuses the download to a removed member', async () => {
  const profile = await createProfile(owner);
  const caregiver = await addMember(server, profile);
  const { body: report } = await putReport({ ...profile, owner: caregiver }).expect(200);
  await owner.api.delete(`${profile.path}/members/${caregiver.id}`).expect(204);

  expect((await caregiver.api.get(report.fileUrl)).status).toBe(403);
});

it('does not find a report through another profile', async () => {
  const { body: report } = await putReport(await createProfile(owner)).expect(200);
  const otherProfile = await createProfile(owner);

  const response = await owner.api.get(`${otherProfile.path}/reports/${report.id}/file`);

  expect(response.status).toBe(404);
});

it('stores one report for concurrent requests with one id', async () => {
  const profile = await createProfile(owner);
  const id = randomUUID();
  const sendRequest = async () => (await putReport(profile, {}, id).expect(200)).body;

  const [first, second] = await Promise.all([sendRequest(), sendRequest()]);

  expect(second).toEqual(first);
  expect(await listReports(profile)).toEqual([first]);
});

it('returns the stored report for a repeated request', async () => {
  const profile = await createProfile(owner);
  const { body: report } = await putReport(profile).expect(200);

  expect((await putReport(profile, {}, report.id)).body).toEqual(report);
});

it('replaces a report when its id is sent with another range', async () => {
  const profile = await createProfile(owner);
  const { body: report } = await putReport(profile).expect(200);

  await putReport(profile, { to: '2024-03-02' }, report.id).expect(200);

  expect(await listReports(profile)).toMatchObject([{ id: report.id, to: '2024-03-02' }]);
});

it('lists the newest report first', async () => {
  const profile = await createProfile(owner);
  const { body: older } = await putReport(profile);
  const { body: newer } = await putReport(profile);

  expect(await listReports(profile)).toEqual([newer, older]);
});

it('deletes a report with its PDF', async () => {
  const profile = await createProfile(owner);
  const { body: report } = await putReport(profile).expect(200);

  await owner.api.delete(`${profile.path}/reports/${report.id}`).expect(204);

  expect(await listReports(profile)).toEqual([]);
  expect((await owner.api.get(report.fileUrl)).status).toBe(404);
});

it("keeps a report without an author after the author's account is deleted", async () => {
  const profile = await createProfile(owner);
  const caregiver = await addMember(server, profile);
  await putReport({ ...profile, owner: caregiver }).expect(200);

  const confirmation = { password: TEST_PASSWORD, confirmation: 'DELETE' };
  await caregiver.api.delete('/account').send(confirmation).expect(204);

  expect(await listReports(profile)).toMatchObject([{ authorUserId: null }]);
});

it("purges a deleted profile's reports", async () => {
  const profile = await createProfile(owner);
  await putReport(profile).expect(200);
  await owner.api.delete(profile.path).expect(204);

  await runJob(server, 'purgeRows');

  const { rows } = await server.pool.query('SELECT FROM reports WHERE profile_id = $1', [
    profile.id,
  ]);
  expect(rows).toEqual([]);
});

it('lists reports in the data export', async () => {
  const profile = await createProfile(owner);
  const { body: report } = await putReport(profile).expect(200);

  const { body: archive } = await owner.api.get(`${profile.path}/export`).responseType('blob');

  expect(new TextDecoder().decode(unzipSync(archive)['reports.csv'])).toContain(report.fileUrl);
});
