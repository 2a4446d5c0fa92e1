import { z } from 'zod';
import {
  findReportRangeIssue,
  MAX_REPORT_DAY_COUNT,
} from '../../../../domain/reports/reportRange.ts';
import { REPORT_SECTIONS, sortReportSections } from '../../../../domain/reports/reportSections.ts';
import {
  createTextSchema,
  idSchema,
  instantSchema,
  localDateSchema,
  pastDateSchema,
} from '../../http/fieldSchemas.ts';

const MAX_TIME_ZONE_LENGTH = 100;
const MAX_UTC_OFFSET_MINUTES = 14 * 60;

const sectionsSchema = z.array(z.enum(REPORT_SECTIONS));

export const reportSchema = z
  .object({
    id: idSchema,
    profileId: idSchema,
    from: localDateSchema,
    to: localDateSchema,
    sections: sectionsSchema,
    fileUrl: z.string().describe("Relative to the API's address. Needs a member's bearer token."),
    authorUserId: idSchema.nullable(),
    createdAt: instantSchema,
  })
  .meta({ id: 'Report' });

export type Report = z.output<typeof reportSchema>;

export const reportBodySchema = z
  .object({
    from: pastDateSchema,
    to: pastDateSchema,
    sections: sectionsSchema.min(1).overwrite(sortReportSections),
    timeZone: createTextSchema(MAX_TIME_ZONE_LENGTH)
      .optional()
      .describe('The IANA time zone of the printed times and of today.'),
    utcOffsetMinutes: z
      .int()
      .min(-MAX_UTC_OFFSET_MINUTES)
      .max(MAX_UTC_OFFSET_MINUTES)
      .optional()
      .describe('East of UTC. Applies when `timeZone` is absent or unknown. The default is 0.'),
  })
  .refine((range) => findReportRangeIssue(range) !== 'reversed', {
    path: ['from'],
    error: 'must not be after `to`',
  })
  .refine((range) => findReportRangeIssue(range) !== 'tooLong', {
    path: ['from'],
    error: `the range must have at most ${MAX_REPORT_DAY_COUNT} days`,
  });

export type ReportBody = z.output<typeof reportBodySchema>;

export const reportParamsSchema = z.object({ reportId: idSchema });
