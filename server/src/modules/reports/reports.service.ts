import type { Pool } from 'pg';
import type { Queryable } from '../../db/pool.ts';
import { withTransaction } from '../../db/transaction.ts';
import { HttpError } from '../../http/HttpError.ts';
import type { ConsumeAttempt } from '../../http/rateLimits.ts';
import { getProfile, lockProfileAsMember } from '../profiles/profileAccess.ts';
import type { BuildPdf } from './pdfBuilder.ts';
import {
  countPrintableRecords,
  deleteReport,
  insertReport,
  listReports,
  type ReportKey,
} from './reports.repository.ts';
import type { Report, ReportBody } from './reports.schemas.ts';

const MAX_REPORT_COUNT_PER_PROFILE = 50;
const MAX_RECORD_COUNT_PER_REPORT = 20_000;

type ReportServices = { pool: Pool; buildPdf: BuildPdf; consumeAttempt: ConsumeAttempt };

function matchesBody(report: Report, { from, to, sections }: ReportBody): boolean {
  return report.from === from && report.to === to && report.sections.join() === sections.join();
}

/** Returns the report that the same request created earlier. Throws if a new one would not fit. */
async function findReplayedReport(
  database: Queryable,
  { profileId, reportId }: ReportKey,
  body: ReportBody,
): Promise<Report | undefined> {
  const reports = await listReports(database, profileId);
  const storedReport = reports.find(({ id }) => id === reportId);
  if (!storedReport && reports.length >= MAX_REPORT_COUNT_PER_PROFILE) {
    throw new HttpError(
      'report_limit_reached',
      `A profile has at most ${MAX_REPORT_COUNT_PER_PROFILE} reports`,
    );
  }
  return storedReport && matchesBody(storedReport, body) ? storedReport : undefined;
}

async function assertBelowRecordLimit(
  pool: Pool,
  profileId: string,
  body: ReportBody,
): Promise<void> {
  const recordCount = await countPrintableRecords(pool, profileId, body);
  if (recordCount > MAX_RECORD_COUNT_PER_REPORT) {
    throw new HttpError(
      'report_too_large',
      `The range must hold at most ${MAX_RECORD_COUNT_PER_REPORT} records, found ${recordCount}`,
    );
  }
}

/** A repeated request returns the stored report. Another range or other sections replace it. */
export async function saveReport(
  { pool, buildPdf, consumeAttempt }: ReportServices,
  key: ReportKey & { userId: string },
  body: ReportBody,
): Promise<Report> {
  const replayedReport = await findReplayedReport(pool, key, body);
  if (replayedReport) return replayedReport;

  await consumeAttempt(key.userId);
  await assertBelowRecordLimit(pool, key.profileId, body);
  const content = await buildPdf({ ...body, profile: await getProfile(pool, key) });

  // No lock is held during the build, so membership and the stored reports are checked again.
  return withTransaction(pool, async (client) => {
    await lockProfileAsMember(client, key);
    const concurrentReport = await findReplayedReport(client, key, body);
    if (concurrentReport) return concurrentReport;

    await deleteReport(client, key);
    return insertReport(client, key, body, content);
  });
}
