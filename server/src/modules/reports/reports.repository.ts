import type { DateRange } from '../../../../domain/dates/dateTypes.ts';
import type { Queryable } from '../../db/pool.ts';
import type { Report, ReportBody } from './reports.schemas.ts';

export type ReportKey = { profileId: string; reportId: string };

type ReportFile = DateRange & { content: Buffer };

const REPORT_COLUMNS = `
  id, profile_id AS "profileId", from_date AS "from", to_date AS "to", sections,
  format('/profiles/%s/reports/%s/file', profile_id, id) AS "fileUrl",
  author_user_id AS "authorUserId", created_at AS "createdAt"`;

/** Newest first. */
export async function listReports(database: Queryable, profileId: string): Promise<Report[]> {
  const { rows } = await database.query<Report>(
    `SELECT ${REPORT_COLUMNS} FROM reports WHERE profile_id = $1 ORDER BY created_at DESC`,
    [profileId],
  );
  return rows;
}

export async function findReportFile(
  database: Queryable,
  { profileId, reportId }: ReportKey,
): Promise<ReportFile | undefined> {
  const { rows } = await database.query<ReportFile>(
    `SELECT from_date AS "from", to_date AS "to", content FROM reports
     WHERE profile_id = $1 AND id = $2`,
    [profileId, reportId],
  );
  return rows[0];
}

export async function deleteReport(
  database: Queryable,
  { profileId, reportId }: ReportKey,
): Promise<void> {
  await database.query('DELETE FROM reports WHERE profile_id = $1 AND id = $2', [
    profileId,
    reportId,
  ]);
}

export async function insertReport(
  database: Queryable,
  { profileId, reportId, userId }: ReportKey & { userId: string },
  { from, to, sections }: ReportBody,
  content: Uint8Array,
): Promise<Report> {
  const { rows } = await database.query<Report>(
    `INSERT INTO reports (profile_id, id, from_date, to_date, sections, content, author_user_id)
     VALUES ($1, $2, $3, $4, $5, $6, $7) RETURNING ${REPORT_COLUMNS}`,
    [profileId, reportId, from, to, sections, content, userId],
  );
  const [report] = rows;
  if (!report) throw new Error(`INSERT returned no row for reportId ${reportId}`);
  return report;
}

/** Counts the records of `range` that can each become a table row. */
export async function countPrintableRecords(
  database: Queryable,
  profileId: string,
  { from, to }: DateRange,
): Promise<number> {
  const { rows } = await database.query<{ recordCount: number }>(
    `SELECT count(*) AS "recordCount" FROM (
       SELECT profile_id, local_date FROM food_entries
       UNION ALL SELECT profile_id, local_date FROM mood_symptom_entries
       UNION ALL SELECT profile_id, taken_at FROM lab_results
     ) AS records
     WHERE profile_id = $1 AND local_date BETWEEN $2 AND $3`,
    [profileId, from, to],
  );
  return rows[0]?.recordCount ?? 0;
}
