import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import { defineRoute, type Route } from '../../http/defineRoute.ts';
import { HttpError } from '../../http/HttpError.ts';
import { createSharedRateLimiter } from '../../http/rateLimits.ts';
import { createPdfBuilder } from './pdfBuilder.ts';
import { deleteReport, findReportFile, listReports } from './reports.repository.ts';
import { reportBodySchema, reportParamsSchema, reportSchema } from './reports.schemas.ts';
import { saveReport } from './reports.service.ts';

export function createReportRoutes({ pool, config }: Dependencies): Route[] {
  const buildPdf = createPdfBuilder(config);
  const consumeAttempt = createSharedRateLimiter(pool, {
    name: 'report',
    limit: config.REPORT_LIMIT_PER_HOUR,
    windowSeconds: 3600,
  });

  return [
    defineRoute(
      {
        method: 'get',
        path: '/profiles/:profileId/reports',
        summary: 'List the stored reports, newest first',
        access: 'member',
        response: z.object({ items: z.array(reportSchema) }),
      },
      async ({ caller }) => ({ items: await listReports(pool, caller.profileId) }),
    ),
    defineRoute(
      {
        method: 'put',
        path: '/profiles/:profileId/reports/:reportId',
        summary: 'Build and store a PDF report; a repeated request returns the stored one',
        access: 'member',
        params: reportParamsSchema,
        body: reportBodySchema,
        response: reportSchema,
      },
      ({ caller, params, body }) =>
        saveReport({ pool, buildPdf, consumeAttempt }, { ...caller, ...params }, body),
    ),
    defineRoute(
      {
        method: 'get',
        path: '/profiles/:profileId/reports/:reportId/file',
        summary: "Download a report's PDF",
        access: 'member',
        params: reportParamsSchema,
        response: { contentType: 'application/pdf' },
      },
      async ({ caller, params }) => {
        const file = await findReportFile(pool, { ...caller, ...params });
        if (!file) throw new HttpError('not_found', `No report has reportId ${params.reportId}`);
        return { content: file.content, fileName: `plumtally-${file.from}-to-${file.to}.pdf` };
      },
    ),
    defineRoute(
      {
        method: 'delete',
        path: '/profiles/:profileId/reports/:reportId',
        summary: 'Delete a report and its PDF',
        access: 'member',
        params: reportParamsSchema,
        response: null,
      },
      ({ caller, params }) => deleteReport(pool, { ...caller, ...params }),
    ),
  ];
}
