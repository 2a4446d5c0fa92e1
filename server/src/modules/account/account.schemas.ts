import { z } from 'zod';
import { MAX_PERSON_NAME_LENGTH } from '../../../../domain/profiles/profile.ts';
import {
  createTextSchema,
  idSchema,
  instantSchema,
  localDateSchema,
} from '../../http/fieldSchemas.ts';

/** An empty name becomes null. */
export const userNameSchema = createTextSchema(MAX_PERSON_NAME_LENGTH)
  .trim()
  .nullable()
  .overwrite((name) => name || null);

export const userSchema = z
  .object({
    id: idSchema,
    email: z.string(),
    name: z.string().nullable(),
    birthDate: localDateSchema,
    createdAt: instantSchema,
  })
  .meta({ id: 'User' });

export type User = z.output<typeof userSchema>;
