import { describe, expect, it } from 'vitest';
import { loadConfig } from '../../src/config/config.ts';
import { readGoogleHealthSettings } from '../../src/modules/googleHealth/googleHealthSettings.ts';
import { createProfile } from '../support/profiles.ts';
import { startTestServer } from '../support/testServer.ts';
import { createUser } from '../support/users.ts';

const server = await startTestServer();

describe('without GOOGLE_HEALTH_CLIENT_ID', () => {
  it('reports that the vendor is not configured', async () => {
    const response = await (await createUser(server)).api.get('/google-health');

    expect(response.body).toEqual({ isConfigured: false });
  });

  it('refuses to start the OAuth flow', async () => {
    const { owner, path } = await createProfile(await createUser(server));

    const response = await owner.api.post(`${path}/google-health/authorizations`);

    expect([response.status, response.body.code]).toEqual([409, 'vendor_not_configured']);
  });
});

it('names the variable that an incomplete configuration lacks', () => {
  const config = loadConfig({ GOOGLE_HEALTH_CLIENT_ID: 'client' });

  expect(() => readGoogleHealthSettings(config)).toThrow('GOOGLE_HEALTH_CLIENT_SECRET');
});
