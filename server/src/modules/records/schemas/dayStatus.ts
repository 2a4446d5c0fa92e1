import { z } from 'zod';
import { DAY_STATUS_KINDS, type DayStatus } from '../../../../../domain/diary/dayStatus.ts';
import { pastDateSchema } from '../../../http/fieldSchemas.ts';

export const dayStatusSchema = z.object({
  localDate: pastDateSchema,
  status: z.enum(DAY_STATUS_KINDS),
}) satisfies z.ZodType<DayStatus>;
