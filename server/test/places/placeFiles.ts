import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { importPlaces } from '../../src/modules/places/import/importPlaces.ts';
import type { TestServer } from '../support/testServer.ts';

export const CSV_HEADER = 'name,type,lat,lng,source,date';

let nextElementId = 1;

/** A vegan restaurant, unless `tags` says otherwise. */
export function buildElement(name: string, lat: number, lon: number, tags: object = {}) {
  const allTags = { name, amenity: 'restaurant', 'diet:vegan': 'yes', ...tags };
  return { type: 'node', id: nextElementId++, lat, lon, tags: allTags };
}

export function buildOverpassText(elements: object[], overrides: object = {}) {
  const osm3s = { timestamp_osm_base: '2025-12-09T10:00:30Z' };
  return JSON.stringify({ osm3s, elements, ...overrides });
}

/** Imports `files`, given by name, and returns the lines that the import printed. */
export async function importPlaceFiles(
  server: TestServer,
  files: Record<string, string | Buffer>,
  isReplacing = false,
) {
  const directory = await mkdtemp(path.join(tmpdir(), 'plumtally-places-'));
  const lines: string[] = [];
  try {
    for (const [fileName, content] of Object.entries(files)) {
      await writeFile(path.join(directory, fileName), content);
    }
    await importPlaces(
      { pool: server.pool, config: { ...server.config, PLACE_DATA_DIRECTORY: directory } },
      { isReplacing, writeLine: (line) => void lines.push(line) },
    );
    return lines;
  } finally {
    await rm(directory, { recursive: true });
  }
}
