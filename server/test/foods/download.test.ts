import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { afterAll, beforeEach, expect, it } from 'vitest';
import { startTestServer } from '../support/testServer.ts';
import { buildBlsFiles } from './blsWorkbook.ts';
import { countFoods, deleteCatalog } from './catalog.ts';
import { buildArchive, buildSrLegacyFiles, runImport } from './sourceTables.ts';

const FOOD_COUNT = 7000;
const FOOD_NUMBERS = Array.from({ length: FOOD_COUNT }, (_, index) => index + 1);
const SR_LEGACY_ARCHIVE = buildArchive(
  buildSrLegacyFiles(FOOD_NUMBERS.map((fdcId) => ({ fdcId, name: 'Food' }))),
);
const BLS_ARCHIVE = buildArchive(
  buildBlsFiles(FOOD_NUMBERS.map((number) => [`F${number}`, 'Food', 50, 1])),
);

let handleSrLegacyRequest: RequestListener;
const publisher = createServer((request, response) =>
  request.url === '/bls.zip' ? response.end(BLS_ARCHIVE) : handleSrLegacyRequest(request, response),
).listen(0, '127.0.0.1');
await once(publisher, 'listening');
const publisherUrl = `http://127.0.0.1:${(publisher.address() as AddressInfo).port}`;

const server = await startTestServer({
  SR_LEGACY_ARCHIVE_URL: `${publisherUrl}/sr-legacy.zip`,
  BLS_ARCHIVE_URL: `${publisherUrl}/bls.zip`,
  FOOD_DOWNLOAD_TIMEOUT_MS: '100000',
});

const sendArchive: RequestListener = (_request, response) => response.end(SR_LEGACY_ARCHIVE);
const sendNotFound: RequestListener = (_request, response) => response.writeHead(404).end();

beforeEach(() => deleteCatalog(server));
afterAll(() => publisher.close().closeAllConnections());

it('imports BLS although the SR Legacy download fails', async () => {
  handleSrLegacyRequest = sendNotFound;

  await runImport(server, ['usdaSrLegacy', 'bls']);

  expect(await countFoods(server, "dataset = 'bls'")).toBe(FOOD_COUNT);
});

it('retries a failed download at the next import', async () => {
  handleSrLegacyRequest = sendNotFound;
  await runImport(server, ['usdaSrLegacy']);
  handleSrLegacyRequest = sendArchive;

  await runImport(server, ['usdaSrLegacy']);

  expect(await countFoods(server)).toBe(FOOD_COUNT);
});

it('does not download an imported dataset again', async () => {
  handleSrLegacyRequest = sendArchive;
  await runImport(server, ['usdaSrLegacy']);

  expect(await runImport(server, ['usdaSrLegacy'])).toEqual(['USDA SR Legacy: already imported']);
});

it.each([
  ['a web page', Buffer.from('<html>Moved</html>'), 'invalid zip data'],
  ['an archive of other files', buildArchive({ 'readme.txt': '' }), 'food.csv, found 0'],
  ['too few foods', buildArchive(buildSrLegacyFiles([{ fdcId: 1, name: 'Food' }])), 'found 1'],
])('reports %s in one line and imports nothing', async (_content, body, expectedReason) => {
  handleSrLegacyRequest = (_request, response) => response.end(body);

  const lines = await runImport(server, ['usdaSrLegacy']);

  expect(lines.filter((line) => line.includes('failed'))).toEqual([
    expect.stringContaining(expectedReason),
  ]);
  expect(await countFoods(server)).toBe(0);
});

it.each<[string, RequestListener]>([
  ['never answers', () => undefined],
  ['stops in the middle of the body', (_request, response) => response.write('PK')],
])('times out when the publisher %s', async (_fault, handleRequest) => {
  handleSrLegacyRequest = handleRequest;

  const lines = await runImport(server, ['usdaSrLegacy'], { FOOD_DOWNLOAD_TIMEOUT_MS: 200 });

  expect(lines.at(-1)).toContain('no data for 200 ms');
});
