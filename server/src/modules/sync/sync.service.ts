import type { Queryable } from '../../db/pool.ts';
import type { MemberCaller } from '../../http/authorize.ts';
import { encodeJsonList } from '../../http/encodeJsonList.ts';
import { getSyncState, listSerializedChanges } from './sync.repository.ts';
import type { ChangesPage } from './sync.schemas.ts';

/** Returns null for a cursor that belongs to a history that the database no longer has. */
function parseCursorVersion(cursor: string, epoch: string, changeCounter: number): number | null {
  const [cursorEpoch, versionText] = cursor.split('.');
  const version = Number(versionText);
  return cursorEpoch === epoch && version <= changeCounter ? version : null;
}

/** Returns a `ChangesPage` as JSON. */
export async function pullChanges(
  database: Queryable,
  caller: MemberCaller,
  { cursor, limit }: { cursor?: string; limit: number },
): Promise<Buffer> {
  // The counter is read first: every version up to it is already committed.
  const state = await getSyncState(database, caller);
  const { epoch, changeCounter, members, authors, ...profile } = state;

  const cursorVersion = cursor ? parseCursorVersion(cursor, epoch, changeCounter) : 0;
  const page = { afterVersion: cursorVersion ?? 0, lastVersion: changeCounter, limit: limit + 1 };
  const changes =
    cursorVersion === changeCounter ? [] : await listSerializedChanges(database, profile.id, page);
  const nextChange = changes[limit];
  const lastVersion = nextChange ? JSON.parse(nextChange).version - 1 : changeCounter;

  const summary: Omit<ChangesPage, 'items'> = {
    profile,
    members,
    authors,
    cursor: `${epoch}.${lastVersion}`,
    hasMore: nextChange !== undefined,
    isReset: cursorVersion === null,
  };
  return encodeJsonList(changes.slice(0, limit), summary);
}
