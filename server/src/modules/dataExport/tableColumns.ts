import { z } from 'zod';
import type { CsvValue } from '../../csv/formatCsv.ts';

/** The keys that lead to a value, such as `['nutrients', 'phe_mg']`. */
type ColumnPath = string[];

function unwrapSchema(schema: z.core.$ZodType): z.core.$ZodType {
  const isWrapper =
    schema instanceof z.ZodNullable ||
    schema instanceof z.ZodOptional ||
    schema instanceof z.ZodDefault;
  return isWrapper ? unwrapSchema(schema.unwrap()) : schema;
}

/** Returns no field for a schema that is not an object. */
function getNestedFields(wrappedSchema: z.core.$ZodType): z.ZodRawShape {
  const schema = unwrapSchema(wrappedSchema);
  if (schema instanceof z.ZodObject) return schema.shape;
  if (schema instanceof z.ZodUnion)
    return Object.assign({}, ...schema.options.map(getNestedFields));
  if (schema instanceof z.ZodRecord && schema.keyType instanceof z.ZodEnum) {
    return Object.fromEntries(schema.keyType.options.map((key) => [key, schema.valueType]));
  }
  return {};
}

/** Returns the fields of an element when `schema` is a list of objects, and otherwise null. */
export function getElementFields(schema: z.core.$ZodType): z.ZodRawShape | null {
  const list = unwrapSchema(schema);
  return list instanceof z.ZodArray && list.element instanceof z.ZodObject
    ? list.element.shape
    : null;
}

export function listColumnPaths(fields: z.ZodRawShape): ColumnPath[] {
  return Object.entries(fields).flatMap(([key, schema]) => {
    const nestedPaths = listColumnPaths(getNestedFields(schema));
    return nestedPaths.length > 0 ? nestedPaths.map((path) => [key, ...path]) : [[key]];
  });
}

export function readCellValue(item: object, path: ColumnPath): CsvValue {
  const value = path.reduce<unknown>((parent, key) => parent && Reflect.get(parent, key), item);
  if (!Array.isArray(value)) return value as CsvValue;
  return typeof value[0] === 'object' ? JSON.stringify(value) : value.join(' ');
}
