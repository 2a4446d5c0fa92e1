import { describe, expect, it } from 'vitest';
import type { PlaceList } from '../../src/modules/places/places.schemas.ts';
import { startTestServer } from '../support/testServer.ts';
import { createUser } from '../support/users.ts';
import { buildElement, buildOverpassText, CSV_HEADER, importPlaceFiles } from './placeFiles.ts';

const server = await startTestServer();
const user = await createUser(server);
await importPlaceFiles(server, {
  'region.json': buildOverpassText([
    buildElement('Boston Diner', 42.37, -71.06),
    buildElement('BOSTON MARKET', 42.3601, -71.06),
    buildElement('Worcester Diner', 42.26, -71.8),
    buildElement('Fiji Diner', -16.8, -179.99),
    buildElement('Munich Diner', 48.14, 11.58, {
      'addr:city': 'München',
      'addr:postcode': '80331',
    }),
    buildElement('Berlin Diner', 52.53, 13.38, { 'addr:city': 'Berlin', 'addr:postcode': '10115' }),
    ...Array.from({ length: 40 }, (_, index) =>
      buildElement(`London ${index}`, 51.5 + index / 10_000, -0.12, {
        'addr:postcode': 'SW1A 2AA',
      }),
    ),
  ]),
  'confirmed.csv': `${CSV_HEADER}
    Boston Market,store,42.36,-71.06,Visit,2025-03-25
    London Pantry,store,51.6,-0.12,Visit,2025-03-25`,
});

const BOSTON = { lat: 42.35, lng: -71.06 };

async function searchPlaces(query: object): Promise<PlaceList> {
  return (await user.api.get('/places').query(query).expect(200)).body;
}

async function searchNames(query: object) {
  return (await searchPlaces(query)).items.map(({ name }) => name);
}

describe('GET /places by position', () => {
  it('hides the OpenStreetMap duplicate of a confirmed place', async () => {
    expect(await searchNames(BOSTON)).not.toContain('BOSTON MARKET');
  });

  it('lists the nearest place first', async () => {
    expect((await searchPlaces(BOSTON)).items).toMatchObject([
      { name: 'Boston Market', distanceKm: 1.112, evidence: { kind: 'confirmed' } },
      { name: 'Boston Diner', distanceKm: 2.224, evidence: { kind: 'dietTag' } },
    ]);
  });

  it('filters by type', async () => {
    expect(await searchNames({ ...BOSTON, type: 'store' })).toEqual(['Boston Market']);
  });

  it('includes a more distant place when radiusKm is larger', async () => {
    expect(await searchNames({ ...BOSTON, radiusKm: 100 })).toContain('Worcester Diner');
  });

  it('searches across the antimeridian', async () => {
    expect(await searchNames({ lat: -16.8, lng: 179.99 })).toEqual(['Fiji Diner']);
  });

  it('keeps a confirmed place that lies beyond the nearest 30', async () => {
    const { items, isTruncated } = await searchPlaces({ lat: 51.5, lng: -0.12 });

    expect(isTruncated).toBe(true);
    expect(items.slice(29).map(({ name }) => name)).toEqual(['London 29', 'London Pantry']);
  });

  it.each([
    {},
    { lat: 1 },
    { lat: '', lng: '' },
    { lat: 91, lng: 0 },
    { ...BOSTON, radiusKm: 401 },
  ])('returns 400 for %j', async (query) => {
    expect((await user.api.get('/places').query(query)).status).toBe(400);
  });

  it('logs neither the position nor the city', async () => {
    await searchPlaces({ lat: 12.3456789, lng: 1 });
    await searchPlaces({ city: 'Timbuktu' });

    expect(server.logLines.join()).toContain('/places');
    expect(server.logLines.join()).not.toMatch(/12\.3456789|Timbuktu/);
  });
});

describe('GET /places by city or postcode', () => {
  it.each([
    ['  LONDON ', 'London, United Kingdom'],
    ['London, Ontario', 'London, ON, Canada'],
    ['Sydney NSW', 'Sydney, NSW, Australia'],
    ['Leeds, West Yorkshire', 'Leeds, United Kingdom'],
    ['NYC', 'New York City, NY'],
    ['10115 Berlin', '10115, Berlin'],
    ['Texas 78701', 'Austin, TX 78701'],
    ['boston ma', 'Boston, MA'],
    ['Boston, MA, USA', 'Boston, MA'],
    ['Boston, UK', 'Boston, United Kingdom'],
    ['Portland, Maine', 'Portland, ME'],
    ['new york', 'New York City, NY'],
    ['Washington DC', 'Washington, DC'],
    ['saint louis', 'St. Louis, MO'],
    ['zurich', 'Zürich, Switzerland'],
    ['munchen', 'München'],
    ['München, Germany', 'München'],
    ['Boston, Lincolnshire, UK', 'Boston, United Kingdom'],
    ['Muenchen', 'München'],
    ['Duesseldorf, Germany', 'Düsseldorf, Germany'],
    ['Den Haag', 'The Hague, Netherlands'],
    ['10001', 'New York, NY 10001'],
    ['10001-2345', 'New York, NY 10001'],
    ['Boston, MA 02115', 'Boston, MA 02115'],
    ['m5v 2t6', 'M5V, Ontario'],
    ['sw1a1aa', 'SW1A'],
    ['SW1P 3PA', 'SW1P'],
    ['80331', '80331, München'],
  ])('resolves %j to %s', async (city, expectedLabel) => {
    expect((await searchPlaces({ city })).localities[0]?.label).toBe(expectedLabel);
  });

  it.each([
    ['US', 'Birmingham, AL'],
    ['GB', 'Birmingham, United Kingdom'],
  ])('prefers a city in the country %s', async (country, expectedLabel) => {
    expect((await searchPlaces({ city: 'Birmingham', country })).localities[0]?.label).toBe(
      expectedLabel,
    );
  });

  it('searches around the chosen alternative', async () => {
    const { localities } = await searchPlaces({ city: 'Worcester', country: 'GB' });
    const localityIndex = localities.findIndex(({ label }) => label === 'Worcester, MA');

    expect(await searchNames({ city: 'Worcester', country: 'GB', localityIndex })).toEqual([
      'Worcester Diner',
    ]);
  });

  it.each([
    'Nowhereville',
    'Nowhereville, Texas',
    'Boston, France',
    'München, Texas',
    '00000',
    '?',
  ])('resolves %j to nothing', async (city) => {
    expect(await searchPlaces({ city })).toEqual({
      items: [],
      isTruncated: false,
      localities: [],
    });
  });
});
