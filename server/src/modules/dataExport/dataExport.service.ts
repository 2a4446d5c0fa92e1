import type { Pool } from 'pg';
import { z } from 'zod';
import type { CollectionName } from '../../../../domain/records/collections.ts';
import { withTransaction } from '../../db/transaction.ts';
import type { MemberCaller } from '../../http/authorize.ts';
import { memberSchema } from '../members/members.schemas.ts';
import { profileSchema } from '../profiles/profiles.schemas.ts';
import { COLLECTION_NAMES, COLLECTIONS } from '../records/collections.ts';
import { streamRecords } from '../records/recordReads.repository.ts';
import { listReports } from '../reports/reports.repository.ts';
import { reportSchema } from '../reports/reports.schemas.ts';
import { getSyncState } from '../sync/sync.repository.ts';
import { createCsvArchive, type CsvArchive } from './csvArchive.ts';
import { getElementFields } from './tableColumns.ts';

const text = z.string();
const METADATA_FIELDS = {
  author: text,
  createdAt: text,
  updatedBy: text,
  updatedAt: text,
  id: text,
};
const PROFILE_FIELDS = profileSchema.omit({
  version: true,
  fieldsVersion: true,
  deletedAt: true,
}).shape;
const REPORT_FIELDS = reportSchema
  .omit({ profileId: true, authorUserId: true })
  .extend({ author: text }).shape;

/** A list of objects, such as a recipe's ingredients, gets its own file with a row per element. */
function addCollectionTables(archive: CsvArchive, collection: CollectionName) {
  const fields = Object.entries(COLLECTIONS[collection].schema.shape);
  const plainFields = Object.fromEntries(fields.filter(([, schema]) => !getElementFields(schema)));
  const appendRecords = archive.addTable(collection, { ...plainFields, ...METADATA_FIELDS });
  const listTables = fields.flatMap(([field, schema]) => {
    const elementFields = getElementFields(schema);
    if (!elementFields) return [];
    const name = `${collection}-${field}`;
    return { field, appendElements: archive.addTable(name, { recordId: text, ...elementFields }) };
  });

  return (records: { id: string }[]) => {
    appendRecords(records);
    for (const { field, appendElements } of listTables) {
      const listElements = (record: { id: string }): object[] =>
        Reflect.get(record, field).map((element: object) => ({ ...element, recordId: record.id }));
      appendElements(records.flatMap(listElements));
    }
  };
}

/** Returns a zip archive with the profile, its members, reports and collections as CSV files. */
export function exportProfileData(pool: Pool, caller: MemberCaller): Promise<Buffer> {
  return withTransaction(pool, async (transaction) => {
    const { members, authors, ...profile } = await getSyncState(transaction, caller);
    const findName = (id: string | null) => authors.find(({ userId }) => userId === id)?.name;
    const reports = await listReports(transaction, profile.id);

    const archive = createCsvArchive();
    archive.addTable('profile', PROFILE_FIELDS)([profile]);
    archive.addTable('members', memberSchema.shape)(members);
    archive.addTable(
      'reports',
      REPORT_FIELDS,
    )(reports.map((report) => ({ ...report, author: findName(report.authorUserId) })));
    for (const collection of COLLECTION_NAMES) {
      const appendRecords = addCollectionTables(archive, collection);
      for await (const records of streamRecords(transaction, profile.id, collection)) {
        appendRecords(
          records.map((record) => ({
            ...record,
            author: findName(record.authorUserId),
            updatedBy: findName(record.updatedByUserId),
          })),
        );
      }
    }
    return archive.finishArchive();
  });
}
