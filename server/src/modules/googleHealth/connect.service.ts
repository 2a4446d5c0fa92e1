import { randomUUID } from 'node:crypto';
import type { Pool } from 'pg';
import { withTransaction } from '../../db/transaction.ts';
import { HttpError } from '../../http/HttpError.ts';
import { generateToken, hashToken } from '../auth/tokens.ts';
import { lockProfileAsMember, type ProfileMember } from '../profiles/profileAccess.ts';
import { upsertRecord } from '../records/recordWrites.repository.ts';
import { consumeAuthorization, saveAuthorization } from './authorizations.repository.ts';
import { hasErrorReason } from './client/GoogleHealthError.ts';
import { openHealthApi } from './client/healthApi.ts';
import {
  createAuthorizationRequest,
  exchangeCode,
  revokeToken,
  type Grant,
} from './client/oauth.ts';
import { identitySchema } from './client/responseSchemas.ts';
import { insertConnection, type Connection } from './connections.repository.ts';
import { disconnectVendor } from './disconnection.ts';
import type { GoogleHealthSettings } from './googleHealthSettings.ts';
import { encryptToken } from './tokenEncryption.ts';

/** Returns the URL of Google's consent page. */
export async function startAuthorization(
  pool: Pool,
  settings: GoogleHealthSettings,
  member: ProfileMember,
): Promise<string> {
  const state = generateToken();
  const { url, codeVerifier } = await createAuthorizationRequest(settings, state);
  await saveAuthorization(pool, member, { state, codeVerifier });
  return url;
}

/** Revokes and refuses a grant that gives no access to data. */
async function readHealthUserId(settings: GoogleHealthSettings, grant: Grant): Promise<string> {
  if (grant.grantedMetrics.length === 0) {
    await revokeToken(settings, grant.refreshToken);
    throw new HttpError('vendor_permission_missing', 'code grants none of the requested scopes');
  }
  try {
    const api = await openHealthApi(settings, grant.refreshToken);
    return (await api({ path: 'identity' }, identitySchema)).healthUserId;
  } catch (error) {
    if (!hasErrorReason(error, 'ACCOUNT_NOT_LINKED')) throw error;
    await revokeToken(settings, grant.refreshToken);
    throw new HttpError('vendor_account_missing', 'The Google account has no health profile');
  }
}

function replaceConnection(pool: Pool, connection: Connection): Promise<void> {
  const { profileId, userId, deviceLinkId } = connection;
  return withTransaction(pool, async (client) => {
    await lockProfileAsMember(client, connection);
    await disconnectVendor(client, connection);
    if (!(await insertConnection(client, connection))) {
      throw new HttpError(
        'vendor_account_in_use',
        'The Google account is linked to another profile',
      );
    }
    await upsertRecord(
      client,
      { profileId, userId, collection: 'device-links', id: deviceLinkId },
      {
        kind: 'vendor',
        provider: 'googleHealth',
        status: 'connected',
        lastSyncAt: null,
        missingMetrics: [],
      },
    );
  });
}

/** Exchanges `code` and links the Google account to the profile, in place of any previous one. */
export async function completeAuthorization(
  pool: Pool,
  settings: GoogleHealthSettings,
  { profileId, userId }: ProfileMember,
  { state, code }: { state: string; code: string },
): Promise<void> {
  const codeVerifier = await consumeAuthorization(pool, { profileId, userId }, state);
  if (!codeVerifier) {
    throw new HttpError('vendor_authorization_invalid', 'state is unknown, used or expired');
  }
  const grant = await exchangeCode(settings, { code, codeVerifier }).catch((error: unknown) => {
    if (!hasErrorReason(error, 'invalid_grant')) throw error;
    throw new HttpError('vendor_authorization_invalid', 'code was refused by Google');
  });
  const healthUserId = await readHealthUserId(settings, grant);

  await replaceConnection(pool, {
    profileId,
    userId,
    deviceLinkId: randomUUID(),
    accountHash: hashToken(healthUserId).toString('hex'),
    encryptedRefreshToken: await encryptToken(grant.refreshToken, settings.tokenKey),
    grantedMetrics: grant.grantedMetrics,
  });
}
