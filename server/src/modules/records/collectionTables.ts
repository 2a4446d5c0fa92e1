import { formatInstantSql } from '../../db/formatInstantSql.ts';
import { toSnakeCase } from '../../db/toSnakeCase.ts';
import { COLLECTIONS, mapCollections } from './collections.ts';

/** SQL identifiers. They derive from the schemas, never from a request. */
export const COLLECTION_TABLES = mapCollections((collection) => {
  const { schema, dateField, instantFields = [] } = COLLECTIONS[collection];
  const columns = Object.keys(schema.shape).map((field) => ({ field, column: toSnakeCase(field) }));
  const selectedFields = columns.map(({ field, column }) => {
    const isInstant = instantFields.some((name) => name === field);
    return `${isInstant ? formatInstantSql(column) : column} AS "${field}"`;
  });
  return {
    table: toSnakeCase(collection),
    columns,
    /** Selects the fields as the API states them. PostgreSQL formats instants faster than Node. */
    selectList: selectedFields.join(', '),
    dateColumn: dateField && toSnakeCase(dateField),
  };
});

/** Selects `RecordMetadata` from `record_versions`. */
export const METADATA_COLUMNS = `
  record_versions.id, record_versions.profile_id AS "profileId", version,
  author_user_id AS "authorUserId", updated_by_user_id AS "updatedByUserId",
  ${formatInstantSql('created_at')} AS "createdAt",
  ${formatInstantSql('updated_at')} AS "updatedAt"`;
