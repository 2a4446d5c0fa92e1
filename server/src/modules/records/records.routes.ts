import type { Pool } from 'pg';
import { z } from 'zod';
import type { CollectionName } from '../../../../domain/records/collections.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { MemberCaller } from '../../http/authorize.ts';
import { defineRoute, type Route } from '../../http/defineRoute.ts';
import { idSchema } from '../../http/fieldSchemas.ts';
import { writeHeadersSchema } from '../sync/sync.schemas.ts';
import { COLLECTION_NAMES, COLLECTIONS } from './collections.ts';
import { listRecordPage } from './recordReads.repository.ts';
import {
  RECORD_SCHEMAS,
  recordPageQuerySchema,
  recordParamsSchema,
  tombstoneSchema,
} from './records.schemas.ts';
import { deleteRecord, saveRecord } from './records.service.ts';

type WriteInput = {
  caller: MemberCaller;
  params: z.output<typeof recordParamsSchema>;
  headers: z.output<typeof writeHeadersSchema>;
};

function createCollectionRoutes<Name extends CollectionName>(
  pool: Pool,
  collection: Name,
): Route[] {
  const { schema, typeName } = COLLECTIONS[collection];
  const recordSchema: z.ZodType<object> = RECORD_SCHEMAS[collection];
  const writeDeclaration = {
    path: `/profiles/:profileId/${collection}/:recordId`,
    access: 'member',
    params: recordParamsSchema,
    headers: writeHeadersSchema,
    response: z.union([recordSchema, tombstoneSchema]),
  } as const;
  const describeWrite = ({ caller, params, headers }: WriteInput) => ({
    profileId: caller.profileId,
    collection,
    id: params.recordId,
    userId: caller.userId,
    idempotencyKey: headers['idempotency-key'],
    recoveredVersion: headers['recovered-version'],
  });

  return [
    defineRoute(
      {
        method: 'get',
        path: `/profiles/:profileId/${collection}`,
        summary: `List a page of ${typeName} records, in id order`,
        access: 'member',
        query: recordPageQuerySchema,
        response: z.object({ items: z.array(recordSchema), nextCursor: idSchema.nullable() }),
      },
      async ({ caller, query: { cursor, limit } }) => {
        const page = { afterId: cursor, limit };
        const items = await listRecordPage(pool, caller.profileId, collection, page);
        return { items, nextCursor: items[limit - 1]?.id ?? null };
      },
    ),
    defineRoute(
      { ...writeDeclaration, method: 'put', summary: `Save one ${typeName}`, body: schema },
      (input) => saveRecord(pool, describeWrite(input), input.body),
    ),
    defineRoute(
      { ...writeDeclaration, method: 'delete', summary: `Delete one ${typeName}` },
      (input) => deleteRecord(pool, describeWrite(input)),
    ),
  ];
}

export function createRecordRoutes({ pool }: Dependencies): Route[] {
  return COLLECTION_NAMES.flatMap((collection) => createCollectionRoutes(pool, collection));
}
