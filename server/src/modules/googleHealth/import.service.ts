import type { Pool, PoolClient } from 'pg';
import {
  getImportRange,
  planActivityImport,
  type ActivityReadings,
} from '../../../../domain/activity/activityImport.ts';
import type { DeviceLink } from '../../../../domain/activity/deviceLink.ts';
import type { DateRange } from '../../../../domain/dates/dateTypes.ts';
import { getLatestCurrentDate } from '../../../../domain/dates/futureDates.ts';
import { addDays } from '../../../../domain/dates/localDate.ts';
import type { Queryable } from '../../db/pool.ts';
import { withTransaction } from '../../db/transaction.ts';
import { lockProfile } from '../profiles/profiles.repository.ts';
import { findRecordsByIds, listRecords } from '../records/recordReads.repository.ts';
import { getNaturalRecordId } from '../records/records.service.ts';
import { upsertRecord } from '../records/recordWrites.repository.ts';
import { hasErrorReason } from './client/GoogleHealthError.ts';
import { openHealthApi } from './client/healthApi.ts';
import { readActivity } from './client/readActivity.ts';
import { findConnection, type Connection } from './connections.repository.ts';
import { revokeVendorAccess } from './disconnection.ts';
import type { GoogleHealthSettings } from './googleHealthSettings.ts';
import { decryptToken } from './tokenEncryption.ts';

async function findLink(
  database: Queryable,
  { profileId, deviceLinkId }: Connection,
): Promise<DeviceLink | undefined> {
  return (await findRecordsByIds(database, profileId, 'device-links', [deviceLinkId]))[0];
}

/** The wearer's time zone is unknown, so the range covers both dates that can be their today. */
function getVendorImportRange(link: DeviceLink): DateRange {
  const latestDate = getLatestCurrentDate(new Date());
  return { from: getImportRange(link, addDays(latestDate, -1)).from, to: latestDate };
}

/** Returns null if the user has withdrawn all access at Google. */
async function readConnection(
  settings: GoogleHealthSettings,
  { encryptedRefreshToken, grantedMetrics }: Connection,
  range: DateRange,
): Promise<ActivityReadings | null> {
  try {
    const refreshToken = await decryptToken(encryptedRefreshToken, settings.tokenKey);
    const api = await openHealthApi(settings, refreshToken);
    const readings = await readActivity(api, grantedMetrics, range);
    return Object.keys(readings).length > 0 ? readings : null;
  } catch (error) {
    if (hasErrorReason(error, 'invalid_grant')) return null;
    throw error;
  }
}

async function saveReadings(
  client: PoolClient,
  profileId: string,
  range: DateRange,
  readings: ActivityReadings,
): Promise<Partial<DeviceLink>> {
  const collection = 'daily-activities';
  const { changedActivities, missingMetrics } = planActivityImport({
    source: 'googleHealth',
    range,
    readings,
    storedActivities: await listRecords(client, profileId, collection, range),
  });
  for (const activity of changedActivities) {
    const id = getNaturalRecordId(collection, activity);
    if (id) await upsertRecord(client, { profileId, collection, id, userId: null }, activity);
  }
  return { status: 'connected', lastSyncAt: new Date().toISOString(), missingMetrics };
}

/** Does nothing if `connection` was ended or replaced while Google was being read. */
function updateLink(
  pool: Pool,
  connection: Connection,
  applyResult: (client: PoolClient) => Promise<Partial<DeviceLink>>,
): Promise<void> {
  const { profileId, deviceLinkId: id } = connection;
  return withTransaction(pool, async (client) => {
    await lockProfile(client, profileId);
    if ((await findConnection(client, profileId))?.deviceLinkId !== id) return;
    const link = await findLink(client, connection);
    // A client deleted the link through the generic record route.
    if (!link) return revokeVendorAccess(client, profileId);

    const fields = { ...link, ...(await applyResult(client)) };
    await upsertRecord(client, { profileId, collection: 'device-links', id, userId: null }, fields);
  });
}

/** Returns false if the profile has no connection. A failure marks the link and is rethrown. */
export async function importVendorActivity(
  pool: Pool,
  settings: GoogleHealthSettings,
  profileId: string,
): Promise<boolean> {
  const connection = await findConnection(pool, profileId);
  if (!connection) return false;

  async function revokeLink(client: PoolClient): Promise<Partial<DeviceLink>> {
    await revokeVendorAccess(client, profileId);
    return { status: 'revoked' };
  }

  const link = await findLink(pool, connection);
  if (!link) {
    await updateLink(pool, connection, revokeLink);
    return false;
  }

  const range = getVendorImportRange(link);
  const readings = await readConnection(settings, connection, range).catch(async (error) => {
    await updateLink(pool, connection, async () => ({ status: 'error' }));
    throw error;
  });
  await updateLink(pool, connection, (client) =>
    readings ? saveReadings(client, profileId, range, readings) : revokeLink(client),
  );
  return true;
}
