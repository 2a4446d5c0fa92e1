import { readFileSync } from 'node:fs';
import { Ajv } from 'ajv';
import { expect, it } from 'vitest';
import { SCOPE_PREFIX } from '../../../dev/node/doubles/googleHealth/doubleState.ts';
import { ALL_SCOPES, startVendorServer } from '../googleHealth/vendor.ts';

type DiscoveryMethod = {
  id: string;
  httpMethod: string;
  flatPath: string;
  parameters: Record<string, object>;
  request?: { $ref: string };
  response: { $ref: string };
};
type DiscoveryResource = {
  methods?: Record<string, DiscoveryMethod>;
  resources?: Record<string, DiscoveryResource>;
};

const { GOOGLE_HEALTH_DISCOVERY_FILE } = process.env;
if (!GOOGLE_HEALTH_DISCOVERY_FILE) throw new Error('GOOGLE_HEALTH_DISCOVERY_FILE must be set');
const discovery = JSON.parse(readFileSync(GOOGLE_HEALTH_DISCOVERY_FILE, 'utf8'));

/** Converts to JSON Schema, and closes each object so that a misspelled field fails. */
function convertSchemaNode(_key: string, node: Record<string, unknown>) {
  if (typeof node?.$ref === 'string') return { $ref: node.$ref };
  if (node?.type === 'any') return {};
  if (node?.type !== 'object' || !node.properties) return node;
  return { type: 'object', properties: node.properties, additionalProperties: false };
}

const ajv = new Ajv({
  strict: false,
  formats: {
    ...{ int32: true, double: true, byte: true },
    int64: /^-?\d+$/,
    'google-duration': /^-?\d+(\.\d+)?s$/,
    'google-datetime': /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d+)?Z$/,
  },
});
for (const [name, schema] of Object.entries<{ id?: string }>(discovery.schemas)) {
  ajv.addSchema(JSON.parse(JSON.stringify({ ...schema, id: undefined }), convertSchemaNode), name);
}

function listViolations(schemaName: string, json: string) {
  return ajv.validate(schemaName, JSON.parse(json)) ? [] : ajv.errors;
}

function listMethods({ methods = {}, resources = {} }: DiscoveryResource): DiscoveryMethod[] {
  return [...Object.values(methods), ...Object.values(resources).flatMap(listMethods)];
}

function findMethod({ method, url }: { method: string; url: URL }) {
  return listMethods(discovery).find(
    ({ httpMethod, flatPath }) =>
      httpMethod === method &&
      new RegExp(`^/${flatPath.replaceAll(/\{\w+\}/g, '[^/:]+')}$`).test(url.pathname),
  );
}

function getMethod(request: { method: string; url: URL }) {
  const method = findMethod(request);
  if (!method) throw new Error(`${request.method} ${request.url.pathname} is not documented`);
  return method;
}

const { double, createConnectedWearer } = await startVendorServer();
await createConnectedWearer();
const exchanges = double.exchanges.filter(({ request }) => request.url.pathname.startsWith('/v4/'));

it('calls only documented methods', () => {
  expect(new Set(exchanges.map(({ request }) => findMethod(request)?.id))).toEqual(
    new Set([
      'health.users.getIdentity',
      'health.users.dataTypes.dataPoints.dailyRollUp',
      'health.users.dataTypes.dataPoints.reconcile',
    ]),
  );
});

it('requests only documented scopes', () => {
  expect(Object.keys(discovery.auth.oauth2.scopes)).toEqual(
    expect.arrayContaining(ALL_SCOPES.map((scope) => SCOPE_PREFIX + scope)),
  );
});

it('sends only documented query parameters and bodies', () => {
  for (const { request } of exchanges) {
    const { parameters, request: bodySchema } = getMethod(request);

    for (const name of request.url.searchParams.keys()) expect(parameters).toHaveProperty(name);
    if (bodySchema) expect(listViolations(bodySchema.$ref, request.body)).toEqual([]);
    else expect(request.body).toBe('');
  }
});

it('receives documented responses from the double', () => {
  for (const { request, response } of exchanges) {
    const schemaName = getMethod(request).response.$ref;

    expect(listViolations(schemaName, JSON.stringify(response.body))).toEqual([]);
  }
});

it.each([
  ['a misspelled field', { sleep: { summary: { minutesSlept: '441' } } }],
  ['an integer that is not a string', { sleep: { summary: { minutesAsleep: 441 } } }],
])('detects %s', (_title, dataPoint) => {
  const json = JSON.stringify({ dataPoints: [dataPoint] });

  expect(listViolations('ReconcileDataPointsResponse', json)).not.toEqual([]);
});
