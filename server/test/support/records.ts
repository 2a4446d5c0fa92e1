import { randomUUID } from 'node:crypto';
import type { CollectionFields, CollectionName } from '../../../domain/records/collections.ts';
import { getNaturalRecordId } from '../../src/modules/records/records.service.ts';
import type { TestProfile } from './profiles.ts';
import { buildSampleRecords } from './sampleRecords.ts';

/** Saves a sample record with `overrides`, as the profile's owner. */
export async function createRecord<Name extends CollectionName>(
  profile: TestProfile,
  collection: Name,
  overrides: Partial<CollectionFields[Name]> = {},
) {
  const fields = { ...buildSampleRecords()[collection], ...overrides };
  const id = getNaturalRecordId(collection, fields) ?? randomUUID();
  const path = `${profile.path}/${collection}/${id}`;
  const { body } = await profile.owner.api.put(path).send(fields).expect(200);
  return { id, path, fields, body };
}
