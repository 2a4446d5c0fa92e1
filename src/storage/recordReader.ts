import type { CollectionName } from '../../domain/records/collections.ts';
import type { LocalDatabase } from './localDatabase';
import type { AnyLocalRecord, LocalRecord, RecordQuery } from './recordTypes';
import { toLocalRecord, type VisibleRow } from './visibleRecords';

/** The sort key of the last record of a page: date, time and id. */
type PageCursor = [string, string, string];

export type RecordPage<Name extends CollectionName> = {
  items: AnyLocalRecord<Name>[];
  /** Null on the last page. */
  nextCursor: PageCursor | null;
};

export type RecordReader = {
  getRecord<Name extends CollectionName>(
    profileId: string,
    collection: Name,
    id: string,
  ): Promise<LocalRecord<Name> | null>;
  listRecords<Name extends CollectionName>(
    profileId: string,
    collection: Name,
    query?: RecordQuery,
  ): Promise<LocalRecord<Name>[]>;
  /** Lists the records of several collections together, newest first. */
  listRecordPage<Name extends CollectionName>(
    profileId: string,
    collections: readonly Name[],
    page: { limit: number; cursor?: PageCursor | null },
  ): Promise<RecordPage<Name>>;
};

const MAX_DATE = '9999-12-31';
const FIRST_PAGE_CURSOR: PageCursor = [MAX_DATE, '', ''];
const NO_LIMIT = -1;

const SELECT_RECORDS = 'SELECT * FROM visible_records WHERE collection = ? AND profile_id = ?';

function buildOrderClause(order: 'asc' | 'desc'): string {
  const direction = order === 'desc' ? 'DESC' : 'ASC';
  return `ORDER BY sort_date ${direction}, sort_time ${direction}, id ${direction}`;
}

export function createRecordReader(database: LocalDatabase, userId: string): RecordReader {
  return {
    async getRecord(profileId, collection, id) {
      const sql = `${SELECT_RECORDS} AND id = ?`;
      const [row] = await database.query<VisibleRow>(sql, [collection, profileId, id]);
      return row ? toLocalRecord<typeof collection>(row, userId) : null;
    },

    async listRecords(profileId, collection, query = {}) {
      const { from = '', to = MAX_DATE, order = 'asc', limit = NO_LIMIT } = query;
      const rows = await database.query<VisibleRow>(
        `${SELECT_RECORDS} AND sort_date BETWEEN ? AND ? ${buildOrderClause(order)} LIMIT ?`,
        [collection, profileId, from, to, limit],
      );
      return rows.map((row) => toLocalRecord<typeof collection>(row, userId));
    },

    async listRecordPage(profileId, collections, { limit, cursor }) {
      if (collections.length === 0) return { items: [], nextCursor: null };

      // One branch per collection lets SQLite merge index scans and stop at the limit.
      const branch = `${SELECT_RECORDS} AND (sort_date, sort_time, id) < (?, ?, ?)`;
      const branchParameters = [profileId, ...(cursor ?? FIRST_PAGE_CURSOR)];
      const rows = await database.query<VisibleRow & { collection: (typeof collections)[number] }>(
        `${collections.map(() => branch).join(' UNION ALL ')} ${buildOrderClause('desc')} LIMIT ?`,
        [...collections.flatMap((collection) => [collection, ...branchParameters]), limit + 1],
      );

      const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
      return {
        items: rows.slice(0, limit).map((row) => ({
          collection: row.collection,
          date: row.sort_date,
          record: toLocalRecord<typeof row.collection>(row, userId),
        })),
        nextCursor: lastRow ? [lastRow.sort_date, lastRow.sort_time, lastRow.id] : null,
      };
    },
  };
}
