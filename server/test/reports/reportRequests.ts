import { randomUUID } from 'node:crypto';
import { extractText } from 'unpdf';
import type { FoodEntry } from '../../../domain/diary/foodEntry.ts';
import { buildEntry } from '../../../domain/diary/testing/diaryFactories.ts';
import type { NutrientAmounts } from '../../../domain/nutrition/nutrients.ts';
import { REPORT_SECTIONS } from '../../../domain/reports/reportSections.ts';
import type { TestProfile } from '../support/profiles.ts';
import { createRecord } from '../support/records.ts';
import type { TestServer } from '../support/testServer.ts';

export const MARCH_REPORT = { from: '2024-03-01', to: '2024-03-30', sections: REPORT_SECTIONS };

export function putReport(profile: TestProfile, overrides: object = {}, id: string = randomUUID()) {
  return profile.owner.api
    .put(`${profile.path}/reports/${id}`)
    .send({ ...MARCH_REPORT, ...overrides });
}

export async function listReports(profile: TestProfile) {
  return (await profile.owner.api.get(`${profile.path}/reports`).expect(200)).body.items;
}

/** Creates a report and returns the text of each page, with all white space as single spaces. */
export async function readReportPages(profile: TestProfile, overrides: object = {}) {
  const { body: report } = await putReport(profile, overrides).expect(200);
  const { body: content } = await profile.owner.api.get(report.fileUrl).expect(200);
  const { text: pages } = await extractText(new Uint8Array(content));
  return pages.map((page) => page.replace(/\s+/g, ' '));
}

export async function readReportText(profile: TestProfile, overrides: object = {}) {
  return (await readReportPages(profile, overrides)).join(' ');
}

/** Every nutrient that `amounts` omits is unknown. */
export function logEntry(
  profile: TestProfile,
  localDate: string,
  amounts: Partial<NutrientAmounts>,
  overrides: Partial<FoodEntry> = {},
) {
  const timing = { localDate, loggedAt: `${localDate}T12:00:00.000Z` };
  return createRecord(profile, 'food-entries', buildEntry(amounts, { ...timing, ...overrides }));
}

/** Inserts `copyCount` copies of a record with SQL, since one request for each would be slow. */
export async function copyRecord(server: TestServer, table: string, id: string, copyCount: number) {
  await server.pool.query(
    `WITH version AS (
       INSERT INTO record_versions
       SELECT (jsonb_populate_record(source, jsonb_build_object(
         'id', gen_random_uuid(), 'version', source.version + index))).*
       FROM record_versions AS source, generate_series(1, $2) AS index WHERE source.id = $1
       RETURNING id
     )
     INSERT INTO ${table}
     SELECT (jsonb_populate_record(source, jsonb_build_object('id', version.id))).*
     FROM ${table} AS source, version WHERE source.id = $1`,
    [id, copyCount],
  );
}
