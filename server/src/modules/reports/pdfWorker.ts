import type { Config } from '../../config/config.ts';
import { createPool } from '../../db/pool.ts';
import { withTransaction } from '../../db/transaction.ts';
import { createLogger } from '../../logging/logger.ts';
import { renderReport } from './renderReport.ts';
import { loadReportData, type ReportRequest } from './reportData.ts';

export type PdfTask = { config: Config; request: ReportRequest };

/** Reads through its own connection, since parsing and copying the rows would block the server. */
export async function buildReportPdf({ config, request }: PdfTask): Promise<Uint8Array> {
  const pool = createPool(config, createLogger(config));
  const data = await withTransaction(pool, async (client) => {
    await client.query('SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY');
    return loadReportData(client, request, new Date());
  }).finally(() => pool.end());
  return renderReport(data);
}
