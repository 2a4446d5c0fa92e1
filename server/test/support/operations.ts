import { randomUUID } from 'node:crypto';
import { loadConfig } from '../../src/config/config.ts';
import { createDependencies } from '../../src/dependencies.ts';
import type { Access } from '../../src/http/authorize.ts';
import type { Route } from '../../src/http/defineRoute.ts';
import { buildOpenApiDocument } from '../../src/http/openApi.ts';
import { createRoutes } from '../../src/routes.ts';
import { buildExampleValue, type JsonSchema } from './exampleValues.ts';
import { buildSampleRecords } from './sampleRecords.ts';
import type { TestServer } from './testServer.ts';

type OpenApiOperation = {
  'x-access': Access;
  parameters: { name: string; in: 'path' | 'query' | 'header'; schema: JsonSchema }[];
  requestBody?: { content: Record<string, { schema: JsonSchema }> };
};
type OpenApiDocument = {
  paths: Record<string, Record<string, OpenApiOperation>>;
  components: { schemas: Record<string, JsonSchema> };
};

const routes = createRoutes(createDependencies(loadConfig({})));
const document = buildOpenApiDocument(routes) as OpenApiDocument;

/** Every operation of the OpenAPI document, so that a new route is tested without an edit. */
export const OPERATIONS = Object.entries(document.paths).flatMap(([path, operations]) =>
  Object.entries(operations).map(([method, operation]) => ({
    ...operation,
    title: `${method.toUpperCase()} ${path}`,
    method: method as Route['method'],
    path,
    access: operation['x-access'],
  })),
);

export type Operation = (typeof OPERATIONS)[number];

type OperationInput = Record<'path' | 'query' | 'header', Record<string, unknown>> & {
  body?: unknown;
};

/** Returns input that fits the operation's schemas, with `text` in its free-text fields. */
export function buildInput(operation: Operation, profileId: string, text = 'Sample') {
  const options = { text, components: document.components.schemas };
  const input: OperationInput = { path: {}, query: {}, header: {} };
  for (const { name, in: location, schema } of operation.parameters) {
    input[location][name] = buildExampleValue(schema, name, options);
  }
  if ('profileId' in input.path) input.path.profileId = profileId;
  if ('idempotency-key' in input.header) input.header['idempotency-key'] = randomUUID();
  // An increasing version, because the server skips a write with an older one.
  if ('recovered-version' in input.header) input.header['recovered-version'] = Date.now();

  const [content] = Object.values(operation.requestBody?.content ?? {});
  const sampleRecords: Record<string, unknown> = buildSampleRecords({ text });
  const collection = operation.path.split('/')[3] ?? '';
  if (content) {
    input.body = sampleRecords[collection] ?? buildExampleValue(content.schema, 'body', options);
  }
  return input;
}

function encodeParameter(value: unknown) {
  const text = typeof value === 'string' ? value : JSON.stringify(value ?? null);
  return encodeURIComponent(text.toWellFormed());
}

function encodeForm(fields: unknown) {
  const pairs = Object.entries(fields ?? {}).filter(([, value]) => value !== undefined);
  return pairs.map(([name, value]) => `${name}=${encodeParameter(value)}`).join('&');
}

/** `rawBody` replaces the encoded `input.body`. */
export function sendOperation(
  api: Pick<TestServer['api'], Route['method']>,
  operation: Operation,
  input: OperationInput,
  rawBody?: string,
) {
  const path = operation.path.replaceAll(/{(\w+)}/g, (_, name) =>
    encodeParameter(input.path[name]),
  );
  const request = api[operation.method](`${path}?${encodeForm(input.query)}`);
  for (const [name, value] of Object.entries(input.header))
    request.set(name, encodeParameter(value));

  const [bodyType] = Object.keys(operation.requestBody?.content ?? {});
  if (!bodyType) return request;
  const encodeBody = bodyType === 'application/json' ? JSON.stringify : encodeForm;
  return request.type(bodyType).send(rawBody ?? encodeBody(input.body));
}
