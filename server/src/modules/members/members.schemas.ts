import { z } from 'zod';
import { MEMBER_ROLES } from '../../../../domain/profiles/profile.ts';
import { idSchema, instantSchema } from '../../http/fieldSchemas.ts';

export const memberSchema = z
  .object({
    userId: idSchema,
    name: z.string(),
    role: z.enum(MEMBER_ROLES),
    addedAt: instantSchema,
  })
  .meta({ id: 'Member' });

export type Member = z.output<typeof memberSchema>;

export const userReferenceSchema = z.object({ userId: idSchema });
