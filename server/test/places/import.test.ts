import { gzipSync } from 'node:zlib';
import { beforeEach, describe, expect, it } from 'vitest';
import { startTestServer } from '../support/testServer.ts';
import { buildElement, buildOverpassText, CSV_HEADER, importPlaceFiles } from './placeFiles.ts';

const server = await startTestServer();

function buildCsv(...names: string[]) {
  return [CSV_HEADER, ...names.map((name) => `${name},store,1,1,Visit,2025-03-25`)].join('\n');
}

function importElements(elements: object[]) {
  return importPlaceFiles(server, { 'region.json': buildOverpassText(elements) });
}

async function listPlaces() {
  return (await server.pool.query('SELECT * FROM places ORDER BY name')).rows;
}

async function listNames() {
  return (await listPlaces()).map(({ name }) => name);
}

beforeEach(async () => {
  await server.pool.query('TRUNCATE places');
});

describe('importPlaces', () => {
  it('reads a gzipped Overpass file', async () => {
    const archive = gzipSync(buildOverpassText([buildElement('A', 1, 1)]));

    await importPlaceFiles(server, { 'a.json.gz': archive });

    expect(await listNames()).toEqual(['A']);
  });

  it('reads a CSV with a byte order mark', async () => {
    await importPlaceFiles(server, { 'a.csv': `\uFEFF${buildCsv('A')}` });

    expect(await listNames()).toEqual(['A']);
  });

  it('changes nothing when repeated', async () => {
    const files = {
      'a.json': buildOverpassText([buildElement('A', 1, 1)]),
      'b.csv': buildCsv('B'),
    };
    await importPlaceFiles(server, files);
    const expectedPlaces = await listPlaces();

    await importPlaceFiles(server, files);

    expect(await listPlaces()).toEqual(expectedPlaces);
  });

  it('keeps the places of earlier files by default', async () => {
    await importPlaceFiles(server, { 'a.csv': buildCsv('A') });

    await importPlaceFiles(server, { 'a.csv': buildCsv('B') });

    expect(await listNames()).toEqual(['A', 'B']);
  });

  it('replaces only the places of the imported kind', async () => {
    await importElements([buildElement('Tagged', 1, 1)]);
    await importPlaceFiles(server, { 'a.csv': buildCsv('A', 'B') });

    await importPlaceFiles(server, { 'a.csv': buildCsv('B') }, true);

    expect(await listNames()).toEqual(['B', 'Tagged']);
  });

  it.each([
    ['not an Overpass JSON response', '{"elements": ['],
    ['partial: timed out', buildOverpassText([buildElement('C', 1, 1)], { remark: 'timed out' })],
    ['lacks the column(s) source, date', 'name,type,lat,lng\nC,store,1,1'],
    ['repeats the column lat', `${CSV_HEADER},latitude`],
    ['Quote Not Closed', `${buildCsv('C')}\n"D,store`],
    ['would delete the places of the skipped rows', `${buildCsv('C')}\nA,store,,1,Visit,`],
    ['no valid place', CSV_HEADER],
    ['not UTF-8', Buffer.from(buildCsv('Café'), 'latin1')],
  ])('changes nothing when one file is bad: %s', async (expectedMessage, content) => {
    await importPlaceFiles(server, { 'a.csv': buildCsv('A') });

    const result = importPlaceFiles(server, { 'b.csv': buildCsv('B'), 'c.csv': content }, true);

    await expect(result).rejects.toThrow(expectedMessage);
    expect(await listNames()).toEqual(['A']);
  });

  it('keeps a node and a way that share an id', async () => {
    const { id, tags } = buildElement('A', 1, 1);

    await importElements([
      { type: 'node', id, tags, lat: 1, lon: 1 },
      { type: 'way', id, tags, center: { lat: 2, lon: 2 } },
    ]);

    expect((await listPlaces()).map(({ lat }) => lat).sort()).toEqual([1, 2]);
  });

  it('reports the number of skipped elements for each reason', async () => {
    const lines = await importElements([
      buildElement('A', 1, 1),
      buildElement('', 1, 1),
      buildElement('Salon', 1, 1, { amenity: undefined, shop: 'hairdresser' }),
      buildElement('Grill', 1, 1, { 'diet:vegan': 'no' }),
    ]);

    expect(lines).toEqual([
      'region.json: skipped 1 element(s): no name',
      'region.json: skipped 1 element(s): not a food business',
      'region.json: skipped 1 element(s): no vegan or gluten-free tag',
      'Places: imported 1, deleted 0',
    ]);
  });

  it('dates a diet tag by its survey', async () => {
    await importElements([buildElement('A', 1, 1, { 'check_date:diet:vegan': '2024-07-02' })]);

    expect(await listPlaces()).toMatchObject([
      {
        evidence: {
          kind: 'dietTag',
          diets: ['vegan'],
          source: 'OpenStreetMap',
          date: '2024-07-02',
        },
      },
    ]);
  });

  it('dates a store category by the export', async () => {
    const tags = { amenity: undefined, 'diet:vegan': undefined, shop: 'greengrocer' };

    await importElements([buildElement('A', 1, 1, tags)]);

    expect(await listPlaces()).toMatchObject([
      { evidence: { kind: 'category', category: 'greengrocer', date: '2025-12-09' } },
    ]);
  });

  it.each([
    ['example.com/menu', 'https://example.com/menu'],
    ['tel:5550100', null],
  ])('stores the website %s as %s', async (website, expectedWebsite) => {
    await importElements([buildElement('A', 1, 1, { website })]);

    expect(await listPlaces()).toMatchObject([{ website: expectedWebsite }]);
  });
});
