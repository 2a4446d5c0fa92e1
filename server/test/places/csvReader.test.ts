import { describe, expect, it } from 'vitest';
import { readConfirmedPlaces } from '../../src/modules/places/import/confirmedPlacesReader.ts';
import { CSV_HEADER } from './placeFiles.ts';

const ROW = 'Café Lune,store,51.508,-0.125,Phone call,2025-03-25';

describe('readConfirmedPlaces', () => {
  it.each([
    ['commas', `${CSV_HEADER}\n${ROW}`],
    [
      'semicolons and decimal commas',
      'name;type;lat;lng;source;date\nCafé Lune;store;51,508;-0,125;Phone call;25.03.2025',
    ],
    ['tabs', `${CSV_HEADER}\n${ROW}`.replaceAll(',', '\t')],
    ['other header spellings', `"Name", TYPE ,Latitude,Longitude,Source,Date\n${ROW}`],
    ['CRLF and empty rows', `\r\n${CSV_HEADER}\r\n,,,,,\r\n\r\n${ROW}\r\n`],
    ['a title above the header', `Confirmed places\n\n${CSV_HEADER}\n${ROW}`],
    ['an extra column', `owner,${CSV_HEADER},\nJo,${ROW},`],
    ['a US date', `${CSV_HEADER}\n${ROW.replace('2025-03-25', '3/25/2025 0:00')}`],
    ['a month name', `${CSV_HEADER}\n${ROW.replace('2025-03-25', '25 March 2025')}`],
  ])('reads a file with %s', (_, text) => {
    expect(readConfirmedPlaces(text)).toMatchObject({
      places: [
        {
          name: 'Café Lune',
          type: 'store',
          lat: 51.508,
          lng: -0.125,
          evidence: { kind: 'confirmed', source: 'Phone call', date: '2025-03-25' },
        },
      ],
      skipMessages: [],
    });
  });

  it.each([
    ['A,store,,1,Visit,2025-03-25', 'lat is empty'],
    ['A,store,91,1,Visit,2025-03-25', 'lat "91": must be decimal degrees'],
    ['A,clinic,1,1,Visit,2025-03-25', 'type "clinic": must be store or restaurant'],
    ['A,store,1,1,,2025-03-25', 'source is empty'],
    ['A,store,1,1,Visit,01/02/2025', 'ambiguous day and month'],
    ['A,store,1,1,Visit,2025-02-30', 'date "2025-02-30"'],
    ['A,store,1,1,Visit,2199-01-01', 'must not be in the future'],
    ['A,store,51,5,-0,1,Visit,2025-03-25', 'more cells than the header'],
    ['A\0,store,1,1,Visit,2025-03-25', 'NUL'],
    [ROW, 'an earlier row'],
  ])('skips %j and reports its line', (row, expectedReason) => {
    const { places, skipMessages } = readConfirmedPlaces(`${CSV_HEADER}\n${ROW}\n\n${row}`);

    expect(places).toHaveLength(1);
    expect(skipMessages).toEqual([expect.stringMatching(`^line 4: .*${expectedReason}`)]);
  });

  it.each([
    ['25/03/2025', '2025-02-01'],
    ['03/25/2025', '2025-01-02'],
  ])('reads 01/02/2025 in the order that %s in another row shows', (otherDate, expectedDate) => {
    const text = `${CSV_HEADER}\nA,store,1,1,Visit,01/02/2025\nB,store,1,1,Visit,${otherDate}`;

    expect(readConfirmedPlaces(text).places[0]?.evidence.date).toBe(expectedDate);
  });

  it('reports the first line of a row that spans several', () => {
    const text = `${CSV_HEADER}\r\n"A\r\nB",store,1,1,,2025-03-25`;

    expect(readConfirmedPlaces(text).skipMessages).toEqual(['line 2: source is empty']);
  });

  it('skips a row whose website is not a web page', () => {
    const text = `${CSV_HEADER},website\n${ROW},mailto:jo@example.com`;

    expect(readConfirmedPlaces(text).skipMessages).toEqual([expect.stringContaining('website')]);
  });
});
