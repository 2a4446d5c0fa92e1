import { z } from 'zod';
import type { CollectionName, RecordMetadata } from '../../../../domain/records/collections.ts';
import { createQueryIntegerSchema, createTextSchema, idSchema } from '../../http/fieldSchemas.ts';
import { memberSchema } from '../members/members.schemas.ts';
import { profileSchema } from '../profiles/profiles.schemas.ts';
import { COLLECTION_NAMES } from '../records/collections.ts';
import { pageSizeSchema, RECORD_SCHEMAS } from '../records/records.schemas.ts';

const MAX_KEY_LENGTH = 200;

export const idempotencyHeadersSchema = z.object({
  'idempotency-key': createTextSchema(MAX_KEY_LENGTH).min(1).optional(),
});

export const writeHeadersSchema = idempotencyHeadersSchema.extend({
  'recovered-version': createQueryIntegerSchema(1, Number.MAX_SAFE_INTEGER)
    .optional()
    .describe('The version of a copy that a restore lost. It replaces only an older one.'),
});

export const changesQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^([\w-]{1,36}\.\d{1,15})?$/, 'must be a cursor that this route returned')
    .optional(),
  limit: pageSizeSchema,
});

type Change = {
  collection: CollectionName;
  id: string;
  version: number;
  record: RecordMetadata | null;
};

const changeSchema: z.ZodType<Change> = z
  .union(
    COLLECTION_NAMES.map((collection) =>
      z.object({
        collection: z.literal(collection),
        id: idSchema,
        version: z.int(),
        record: RECORD_SCHEMAS[collection].nullable(),
      }),
    ),
  )
  .meta({ id: 'Change' });

export const changesPageSchema = z
  .object({
    items: z.array(changeSchema),
    profile: profileSchema,
    members: z.array(memberSchema),
    authors: z
      .array(memberSchema.pick({ userId: true, name: true }))
      .describe('The current and former members whose accounts still exist.'),
    cursor: z.string(),
    hasMore: z.boolean(),
    isReset: z.boolean().describe('The cursor predates a restore: this page starts over.'),
  })
  .meta({ id: 'ChangesPage' });

export type ChangesPage = z.output<typeof changesPageSchema>;
