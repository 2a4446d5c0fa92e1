import type { Queryable } from '../../db/pool.ts';
import type { MemberCaller } from '../../http/authorize.ts';
import { findRecordsByIds } from '../records/recordReads.repository.ts';
import { getSyncState, listRecordVersions, type RecordVersion } from './sync.repository.ts';
import type { Change, ChangesPage } from './sync.schemas.ts';

/** Returns null for a cursor that belongs to a history that the database no longer has. */
function parseCursorVersion(cursor: string, epoch: string, changeCounter: number): number | null {
  const [cursorEpoch, versionText] = cursor.split('.');
  const version = Number(versionText);
  return cursorEpoch === epoch && version <= changeCounter ? version : null;
}

/** Omits a record written since `versions` was read: a later pull has its new version. */
async function loadChanges(
  database: Queryable,
  profileId: string,
  versions: RecordVersion[],
): Promise<Change[]> {
  const liveVersions = versions.filter(({ isDeleted }) => !isDeleted);
  const recordsByVersion = new Map<number, Change['record']>();
  for (const collection of new Set(liveVersions.map((version) => version.collection))) {
    const ids = liveVersions.filter((item) => item.collection === collection).map(({ id }) => id);
    const records = await findRecordsByIds(database, profileId, collection, ids);
    for (const record of records) recordsByVersion.set(record.version, record);
  }

  return versions.flatMap(({ isDeleted, ...change }) => {
    const record = isDeleted ? null : recordsByVersion.get(change.version);
    return record === undefined ? [] : [{ ...change, record }];
  });
}

export async function pullChanges(
  database: Queryable,
  caller: MemberCaller,
  { cursor, limit }: { cursor?: string; limit: number },
): Promise<ChangesPage> {
  // The counter is read first: every version up to it is already committed.
  const state = await getSyncState(database, caller);
  const { epoch, changeCounter, members, authors, ...profile } = state;

  const cursorVersion = cursor ? parseCursorVersion(cursor, epoch, changeCounter) : 0;
  const page = { afterVersion: cursorVersion ?? 0, lastVersion: changeCounter, limit: limit + 1 };
  const versions =
    cursorVersion === changeCounter ? [] : await listRecordVersions(database, profile.id, page);
  const nextPageVersion = versions[limit]?.version;

  return {
    items: await loadChanges(database, profile.id, versions.slice(0, limit)),
    profile,
    members,
    authors,
    cursor: `${epoch}.${nextPageVersion === undefined ? changeCounter : nextPageVersion - 1}`,
    hasMore: nextPageVersion !== undefined,
    isReset: cursorVersion === null,
  };
}
