import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildInput, OPERATIONS, sendOperation } from './support/operations.ts';
import { createProfile } from './support/profiles.ts';
import { startTestServer } from './support/testServer.ts';
import { createUser } from './support/users.ts';

const SEED = 20_270_110;
const RUNS_PER_FIELD = 6;

const EDGE_VALUES: unknown[] = [
  ...[undefined, null, true, [], {}, [[[]]], [null], { length: 1e9 }, { valueOf: 1 }],
  ...[0, -1, 0.5, 5e-324, 2 ** 31, 2 ** 53, 1e308, -1e308, 'NaN', '1e999'],
  ...['', ' ', '%', '\\', "'; --", '__proto__', '\ud800', 'x'.repeat(3000), '🍑'.repeat(30)],
  ...[
    '0000-01-01',
    '2023-02-29',
    '9999-12-31',
    '0000-01-01T00:00:00Z',
    '2020-01-01T00:00:00+23:59',
  ],
];
const hostileValue = fc.oneof(
  { weight: 4, arbitrary: fc.constantFrom(...EDGE_VALUES) },
  { weight: 1, arbitrary: fc.jsonValue({ maxDepth: 3, stringUnit: 'binary' }) },
);

const MALFORMED_BODIES = {
  'truncated text': '{"name":',
  'a bare string': '"text"',
  'deep nesting': `{"name":${'['.repeat(100_000)}${']'.repeat(100_000)}}`,
  'an oversized body': JSON.stringify({ name: 'x'.repeat(600_000) }),
};

const server = await startTestServer();

/** Lists the key path of every value inside `value`, at any depth. */
function listKeyPaths(value: unknown): string[][] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    [key],
    ...listKeyPaths(child).map((keyPath) => [key, ...keyPath]),
  ]);
}

function replaceValue(source: unknown, [key, ...remainingKeys]: string[], value: unknown): unknown {
  if (key === undefined) return value;
  const copy = structuredClone(source) as Record<string, unknown>;
  copy[key] = replaceValue(copy[key], remainingKeys, value);
  return copy;
}

describe.each(OPERATIONS)('$title', (operation) => {
  it('answers a hostile value in any field without a 5xx', async () => {
    const profile = await createProfile(await createUser(server));
    const buildValidInput = () => buildInput(operation, profile.id);
    const keyPaths = listKeyPaths(buildValidInput()).filter((keyPath) => keyPath.length > 1);

    for (const [index, keyPath] of keyPaths.entries()) {
      const randomValues = fc.sample(hostileValue, { seed: SEED + index, numRuns: RUNS_PER_FIELD });
      for (const value of ['a\0b', 1e308, ...randomValues]) {
        const input = replaceValue(buildValidInput(), keyPath, value) as ReturnType<
          typeof buildInput
        >;
        const { status } = await sendOperation(profile.owner.api, operation, input);
        expect(status, `${keyPath.join('.')} = ${JSON.stringify(value)}`).toBeLessThan(500);
      }
    }
    const { status } = await sendOperation(profile.owner.api, operation, buildValidInput());
    expect(status).toBeLessThan(500);
  });
});

describe.each(OPERATIONS.filter(({ requestBody }) => requestBody))('$title', (operation) => {
  it('answers a malformed body without a 5xx', async () => {
    const profile = await createProfile(await createUser(server));
    const input = buildInput(operation, profile.id);

    for (const [description, rawBody] of Object.entries(MALFORMED_BODIES)) {
      const { status } = await sendOperation(profile.owner.api, operation, input, rawBody);
      expect(status, description).toBeLessThan(500);
    }
  });
});
