import { describe, expect, it } from 'vitest';
import { importPlaces } from '../../src/modules/places/import/importPlaces.ts';
import { placeListSchema } from '../../src/modules/places/places.schemas.ts';
import { startTestServer } from '../support/testServer.ts';
import { createUser } from '../support/users.ts';

const { PLACE_DATA_DIRECTORY } = process.env;
if (!PLACE_DATA_DIRECTORY) throw new Error('PLACE_DATA_DIRECTORY must be set');

const server = await startTestServer({ PLACE_DATA_DIRECTORY });
const outputLines: string[] = [];
await importPlaces(server, { writeLine: (line) => void outputLines.push(line) });
const user = await createUser(server);

async function searchCity(city: string, country = 'US') {
  const { body } = await user.api.get('/places').query({ city, country }).expect(200);
  return placeListSchema.parse(body);
}

describe('the worldwide Overpass export', () => {
  it('imports or reports each of its 104,529 elements', () => {
    const counts = outputLines.map((line) => Number(/(?:skipped|imported) (\d+)/.exec(line)?.[1]));

    expect(counts.reduce((sum, count) => sum + count)).toBe(104_529);
    expect(counts.at(-1)).toBeGreaterThan(44_000);
  });

  it.each([
    ['london', 'US', 'London, United Kingdom'],
    ['Boston, MA', 'US', 'Boston, MA'],
    ['10001', 'US', 'New York, NY 10001'],
    ['10115', 'DE', '10115, Berlin'],
    ['Berlin 10115', 'US', '10115, Berlin'],
    ['Sydney NSW', 'AU', 'Sydney, NSW, Australia'],
    ['wien', 'AT', 'Wien'],
    ['roma', 'IT', 'Roma'],
    ['Muenchen', 'DE', 'München'],
    ['Den Haag', 'NL', 'The Hague, Netherlands'],
    ['SW1A 1AA', 'GB', 'SW1A, London'],
    ['EH1 1YZ', 'GB', 'EH1, Edinburgh'],
  ])('finds places for %j in %s', async (city, country, expectedLabel) => {
    const { items, localities } = await searchCity(city, country);

    expect(localities[0]?.label).toBe(expectedLabel);
    expect(items).toHaveLength(30);
    expect(items[0]?.distanceKm).toBeLessThan(2);
  });

  it('finds the two places near Omaha', async () => {
    expect((await searchCity('Omaha')).items).toHaveLength(2);
  });

  it('marks no place as confirmed', async () => {
    const { rowCount } = await server.pool.query('SELECT FROM places WHERE is_confirmed');

    expect(rowCount).toBe(0);
  });
});
