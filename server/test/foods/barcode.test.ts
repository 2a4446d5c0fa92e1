import { expect, it } from 'vitest';
import { startTestServer } from '../support/testServer.ts';
import { createUser } from '../support/users.ts';
import { buildBrandedFiles, importFiles } from './sourceTables.ts';

const server = await startTestServer();
const user = await createUser(server);

await importFiles(
  server,
  'usdaBranded',
  buildBrandedFiles([
    { fdcId: 1, name: 'Chips', label: { gtin_upc: '0042563008123' } },
    { fdcId: 2, name: 'Gum', label: { gtin_upc: '042100005264' } },
    { fdcId: 3, name: 'Mints', label: { gtin_upc: '0000001234565' } },
  ]),
);

it.each([
  ['UPC-A', '042563008123', 'Chips'],
  ['GTIN-14', '00042563008123', 'Chips'],
  ['digits with separators', '0 42563-00812 3', 'Chips'],
  ['UPC-E', '04252614', 'Gum'],
  ['an EAN-8 that is also a valid UPC-E', '01234565', 'Mints'],
])('finds a product by %s', async (_format, code, expectedName) => {
  const response = await user.api.get(`/foods/barcode/${encodeURIComponent(code)}`);

  expect(response.body.name).toBe(expectedName);
});

it('returns 404 for an unknown barcode', async () => {
  const response = await user.api.get('/foods/barcode/4006381333931');

  expect(response.status).toBe(404);
});

it('returns 400 for a wrong check digit', async () => {
  const response = await user.api.get('/foods/barcode/042563008124').expect(400);

  expect(response.body.fields).toHaveProperty('code');
});
