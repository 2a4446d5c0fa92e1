import { COLLECTIONS, mapCollections } from './collections.ts';

function toSnakeCase(name: string): string {
  return name.replaceAll('-', '_').replaceAll(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

/** SQL identifiers. They derive from the schemas, never from a request. */
export const COLLECTION_TABLES = mapCollections((collection) => {
  const { schema, dateField } = COLLECTIONS[collection];
  return {
    table: toSnakeCase(collection),
    columns: Object.keys(schema.shape).map((field) => ({ field, column: toSnakeCase(field) })),
    dateColumn: dateField && toSnakeCase(dateField),
  };
});

/** Selects `RecordMetadata` from `record_versions`. */
export const METADATA_COLUMNS = `
  record_versions.id, record_versions.profile_id AS "profileId", version,
  author_user_id AS "authorUserId", updated_by_user_id AS "updatedByUserId",
  created_at AS "createdAt", updated_at AS "updatedAt"`;
