import { z } from 'zod';
import type { RecordMetadata } from '../../../../domain/records/collections.ts';
import { createQueryIntegerSchema, idSchema, instantSchema } from '../../http/fieldSchemas.ts';
import { COLLECTIONS, mapCollections } from './collections.ts';

const DEFAULT_PAGE_SIZE = 500;
const MAX_PAGE_SIZE = 1000;

const recordMetadataSchema = z.object({
  id: idSchema,
  profileId: idSchema,
  version: z.int(),
  authorUserId: idSchema.nullable(),
  updatedByUserId: idSchema.nullable(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
}) satisfies z.ZodType<RecordMetadata>;

export const RECORD_SCHEMAS = mapCollections<z.ZodType<RecordMetadata>>((collection) => {
  const { schema, typeName } = COLLECTIONS[collection];
  return z.object({ ...schema.shape, ...recordMetadataSchema.shape }).meta({ id: typeName });
});

export const tombstoneSchema = z
  .object({ id: idSchema, version: z.int(), deleted: z.literal(true) })
  .meta({ id: 'Tombstone' });

export const recordParamsSchema = z.object({ recordId: idSchema });

export const pageSizeSchema = createQueryIntegerSchema(1, MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE);

export const recordPageQuerySchema = z.object({
  cursor: idSchema.optional(),
  limit: pageSizeSchema,
});
