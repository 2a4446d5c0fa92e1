import { unzipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { runJob, runPendingJobs } from '../support/jobs.ts';
import { addMember } from '../support/profiles.ts';
import { createRecord } from '../support/records.ts';
import { TEST_PASSWORD, type TestUser } from '../support/users.ts';
import {
  connectAccount,
  deleteConnection,
  getActivities,
  listLinks,
  postImport,
  startVendorServer,
} from './vendor.ts';

const { server, createWearer, createConnectedWearer } = await startVendorServer();
/** Matches the double's tokens and codes. */
const SECRET_PATTERN = /(refresh|access|code)-[0-9a-f]{8}/;

async function deleteAccount(user: TestUser) {
  const confirmation = { password: TEST_PASSWORD, confirmation: 'DELETE' };
  await user.api.delete('/account').send(confirmation).expect(204);
}

async function createWearerConnectedByCaregiver() {
  const wearer = await createWearer();
  const caregiver = await addMember(server, wearer.profile);
  await connectAccount(wearer, {}, caregiver);
  return { ...wearer, caregiver };
}

describe('revocation', () => {
  it('follows a disconnection', async () => {
    const { profile, account } = await createConnectedWearer();

    await deleteConnection(profile).expect(204);

    await runPendingJobs(server);
    expect(account.refreshTokens).toEqual([]);
  });

  it("follows the profile's deletion, also when the purge runs first", async () => {
    const { profile, account } = await createConnectedWearer();

    await profile.owner.api.delete(profile.path).expect(204);
    await server.pool.query('DELETE FROM profiles WHERE id = $1', [profile.id]);

    await runPendingJobs(server);
    expect(account.refreshTokens).toEqual([]);
  });

  it("follows the deletion of the owner's account", async () => {
    const { profile, account } = await createConnectedWearer();

    await deleteAccount(profile.owner);

    await runPendingJobs(server);
    expect(account.refreshTokens).toEqual([]);
  });

  it('follows the removal of the member who connected', async () => {
    const { profile, account, caregiver } = await createWearerConnectedByCaregiver();

    await profile.owner.api.delete(`${profile.path}/members/${caregiver.id}`).expect(204);

    await runPendingJobs(server);
    expect(account.refreshTokens).toEqual([]);
    expect(await listLinks(profile)).toMatchObject([{ status: 'revoked' }]);
  });

  it('follows the account deletion of the member who connected', async () => {
    const { account, caregiver } = await createWearerConnectedByCaregiver();

    await deleteAccount(caregiver);

    await runPendingJobs(server);
    expect(account.refreshTokens).toEqual([]);
  });

  it('does not follow the removal of another member', async () => {
    const { profile, account } = await createConnectedWearer();
    const caregiver = await addMember(server, profile);

    await profile.owner.api.delete(`${profile.path}/members/${caregiver.id}`).expect(204);

    await runPendingJobs(server);
    expect(account.refreshTokens).toHaveLength(1);
    expect(await listLinks(profile)).toMatchObject([{ status: 'connected' }]);
  });

  it('follows a deletion through the generic record route, at the next import', async () => {
    const { profile, account } = await createConnectedWearer();
    const [link] = await listLinks(profile);
    await profile.owner.api.delete(`${profile.path}/device-links/${link.id}`).expect(200);

    await runJob(server, 'importGoogleHealthActivity', { profileId: profile.id });

    await runPendingJobs(server);
    expect(account.refreshTokens).toEqual([]);
    expect(await listLinks(profile)).toEqual([]);
  });
});

describe('a disconnection', () => {
  it('deletes the link', async () => {
    const { profile } = await createConnectedWearer();

    await deleteConnection(profile).expect(204);

    expect(await listLinks(profile)).toEqual([]);
  });

  it('keeps the imported days', async () => {
    const { profile } = await createConnectedWearer();

    await deleteConnection(profile).expect(204);

    expect(await getActivities(profile)).not.toEqual({});
  });
});

it("marks a departing member's phone link revoked", async () => {
  const { profile } = await createWearer();
  const caregiver = await addMember(server, profile);
  const fields = { kind: 'healthStore', status: 'connected' } as const;
  await createRecord({ ...profile, owner: caregiver }, 'device-links', fields);

  await caregiver.api.delete(`${profile.path}/members/${caregiver.id}`).expect(204);

  expect(await listLinks(profile)).toMatchObject([{ status: 'revoked' }]);
});

describe('a token', () => {
  it('is stored only encrypted, in the job queue too', async () => {
    await createConnectedWearer();
    await deleteConnection((await createConnectedWearer()).profile).expect(204);

    const { rows } = await server.pool.query(
      `SELECT stored::text FROM google_health_connections AS stored
       UNION ALL SELECT payload::text FROM graphile_worker._private_jobs`,
    );

    expect(JSON.stringify(rows)).toContain('encryptedRefreshToken');
    expect(JSON.stringify(rows)).not.toMatch(SECRET_PATTERN);
  });

  it('is absent from the export, which holds the imported days', async () => {
    const { profile } = await createConnectedWearer();
    const { rows } = await server.pool.query(
      'SELECT encrypted_refresh_token AS token FROM google_health_connections WHERE profile_id = $1',
      [profile.id],
    );

    const response = await profile.owner.api.get(`${profile.path}/export`).responseType('blob');

    const text = Buffer.concat(Object.values(unzipSync(response.body))).toString();
    expect(text).toContain('googleHealth');
    expect(text).not.toMatch(SECRET_PATTERN);
    expect(text).not.toContain(rows[0].token);
  });

  it('is absent from the log, also after a failure', async () => {
    const { profile, account } = await createConnectedWearer();
    account.failureStatuses = [500];
    await postImport(profile).expect(503);
    await deleteConnection(profile).expect(204);
    await runPendingJobs(server);

    expect(server.logLines.join()).toContain('failed with HTTP 500');
    expect(server.logLines.join()).not.toMatch(SECRET_PATTERN);
  });
});
