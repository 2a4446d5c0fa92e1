import { isDeepStrictEqual } from 'node:util';
import type { PoolClient } from 'pg';
import { findLimitSetOnDate, type LimitSet } from '../../../../domain/profiles/limitSet.ts';
import { getCurrentUtcDate } from '../../dates/getCurrentUtcDate.ts';
import { listRecords } from '../records/recordReads.repository.ts';
import { getNaturalRecordId } from '../records/records.service.ts';
import { upsertRecord } from '../records/recordWrites.repository.ts';
import type { ProfileMember } from './profileAccess.ts';

/** Starts a limit set today in UTC, unless `limits` are in force. Past days keep their limits. */
export async function saveCurrentLimits(
  client: PoolClient,
  { profileId, userId }: ProfileMember,
  limits: LimitSet['limits'],
): Promise<void> {
  const collection = 'limit-sets';
  const today = getCurrentUtcDate();
  const currentSet = findLimitSetOnDate(await listRecords(client, profileId, collection), today);
  if (isDeepStrictEqual(limits, currentSet?.limits ?? {})) return;

  const proteinBasis = limits.protein_g ? (currentSet?.proteinBasis ?? null) : null;
  const limitSet = { effectiveFrom: today, limits, proteinBasis };
  const id = getNaturalRecordId(collection, limitSet);
  if (id !== null) await upsertRecord(client, { profileId, userId, collection, id }, limitSet);
}
