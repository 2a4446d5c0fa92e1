import { promisify } from 'node:util';
import { zip, type AsyncZippable } from 'fflate';
import type { Queryable } from '../../db/pool.ts';
import type { MemberCaller } from '../../http/authorize.ts';
import { COLLECTION_NAMES, COLLECTIONS } from '../records/collections.ts';
import { listRecords } from '../records/recordReads.repository.ts';
import { getSyncState } from '../sync/sync.repository.ts';
import { formatTable, tabulateRecords } from './tabulateRecords.ts';

const METADATA_FIELDS = ['author', 'createdAt', 'updatedBy', 'updatedAt', 'id'];

const createZipArchive = promisify<AsyncZippable, Uint8Array>(zip);

/** Returns a zip archive with the profile, its members and every collection as CSV files. */
export async function exportProfileData(
  database: Queryable,
  caller: MemberCaller,
): Promise<Buffer> {
  const { epoch, changeCounter, members, authors, ...profile } = await getSyncState(
    database,
    caller,
  );
  const findName = (id: string | null) => authors.find(({ userId }) => userId === id)?.name;
  const files: Record<string, Buffer> = {
    'profile.csv': await formatTable(Object.keys(profile), [profile]),
    'members.csv': await formatTable(['name', 'role', 'addedAt', 'userId'], members),
  };

  for (const collection of COLLECTION_NAMES) {
    const fields = [...Object.keys(COLLECTIONS[collection].schema.shape), ...METADATA_FIELDS];
    const records = (await listRecords(database, profile.id, collection)).map((record) => ({
      ...record,
      author: findName(record.authorUserId),
      updatedBy: findName(record.updatedByUserId),
    }));
    Object.assign(files, await tabulateRecords(collection, fields, records));
  }

  return Buffer.from(await createZipArchive(files));
}
