import { randomUUID } from 'node:crypto';
import type { z } from 'zod';
import { TEST_PASSWORD } from './users.ts';

export type JsonSchema = z.core.JSONSchema.JSONSchema;

type ExampleOptions = { text: string; components: Record<string, JsonSchema> };

function buildExampleString({ format, pattern }: JsonSchema, name: string, text: string) {
  if (format === 'uuid') return randomUUID();
  if (format === 'date') return '2001-02-03';
  if (format === 'date-time') return '2001-02-03T04:05:06.000Z';
  if (name === 'email') return `${text}@example.com`;
  if (name === 'confirmation') return 'DELETE';
  if (/password/i.test(name)) return TEST_PASSWORD;
  return pattern ? '' : text;
}

/** Builds a value of the schema's type, so that a request gets past validation where it can. */
export function buildExampleValue(
  schema: JsonSchema,
  name: string,
  options: ExampleOptions,
): unknown {
  const buildChild = (child: unknown, childName = name) =>
    buildExampleValue((child ?? {}) as JsonSchema, childName, options);
  const alternatives = schema.anyOf ?? schema.oneOf;

  if (schema.$ref) return buildChild(options.components[schema.$ref.split('/').at(-1)!]);
  if (alternatives) return buildChild(alternatives[0]);
  if (schema.const ?? schema.enum) return schema.const ?? schema.enum?.[0];

  switch ([schema.type].flat()[0]) {
    case 'object': {
      const properties = Object.entries(schema.properties ?? {});
      return Object.fromEntries(properties.map(([key, child]) => [key, buildChild(child, key)]));
    }
    case 'array':
      return [buildChild(schema.items)];
    case 'number':
    case 'integer':
      return Math.max(schema.minimum ?? 1, 1);
    case 'boolean':
      return true;
    default:
      return buildExampleString(schema, name, options.text);
  }
}
