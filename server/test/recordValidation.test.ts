import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import type { CollectionName } from '../../domain/records/collections.ts';
import { createProfile } from './support/profiles.ts';
import { createRecord } from './support/records.ts';
import { buildSampleRecords } from './support/sampleRecords.ts';
import { startTestServer } from './support/testServer.ts';
import { createUser } from './support/users.ts';

const FUTURE_DATE = '2199-01-01';

const server = await startTestServer();
const profile = await createProfile(await createUser(server));
const samples = buildSampleRecords();
const { tyr_mg, ...nutrients } = samples['food-entries'].nutrients;

function putRecord(collection: CollectionName, fields: object) {
  return profile.owner.api.put(`${profile.path}/${collection}/${randomUUID()}`).send(fields);
}

it.each<[CollectionName, object, string]>([
  ['food-entries', { grams: 0 }, 'grams'],
  ['food-entries', { grams: 5000.1 }, 'grams'],
  ['food-entries', { grams: null }, 'grams'],
  ['food-entries', { localDate: FUTURE_DATE }, 'localDate'],
  ['food-entries', { loggedAt: `${FUTURE_DATE}T00:00:00Z` }, 'loggedAt'],
  ['food-entries', { nutrients: { ...nutrients, phe_mg: -1 } }, 'nutrients.phe_mg'],
  ['food-entries', { nutrients: { ...nutrients, phe_mg: '' } }, 'nutrients.phe_mg'],
  ['food-entries', { foodName: 'a\0b' }, 'foodName'],
  ['limit-sets', { limits: { phe_mg: { max: 0 } } }, 'limits.phe_mg.max'],
  ['limit-sets', { limits: { phe_mg: { min: 301, max: 300 } } }, 'limits.phe_mg.min'],
  ['limit-sets', { limits: { phe_mg: {} } }, 'limits.phe_mg'],
  ['custom-foods', { per100g: { ...nutrients, phe_mg: 0 } }, 'per100g.phe_mg'],
  ['custom-recipes', { ingredients: [] }, 'ingredients'],
  ['mood-symptom-entries', { mood: 6 }, 'mood'],
  ['mood-symptom-entries', { note: 'x'.repeat(501) }, 'note'],
  ['mood-symptom-entries', { mood: null, symptoms: [], note: ' ' }, 'mood'],
  ['medications', { stopDate: '2001-01-01' }, 'stopDate'],
  ['dose-entries', { scheduledTime: '24:00' }, 'scheduledTime'],
  ['lab-results', { takenAt: FUTURE_DATE }, 'takenAt'],
  ['lab-results', { rangeLow: 361 }, 'rangeLow'],
  ['diagnoses', { diagnosedAt: FUTURE_DATE }, 'diagnosedAt'],
])('refuses %s with %j', async (collection, overrides, expectedField) => {
  const response = await putRecord(collection, { ...samples[collection], ...overrides });

  expect(response.status).toBe(400);
  expect(Object.keys(response.body.fields)).toEqual([expectedField]);
});

it('fills the optional fields of a minimal food entry', async () => {
  const { foodId, grams, meal, loggedAt, localDate } = samples['food-entries'];

  const response = await putRecord('food-entries', {
    foodId,
    grams,
    meal,
    loggedAt,
    localDate,
    nutrients,
  });

  expect(response.body).toMatchObject({
    kind: 'food',
    isCounted: true,
    per100g: null,
    nutrients: { ...nutrients, tyr_mg: null },
  });
});

it('stores an instant in UTC without moving the local date', async () => {
  const record = await createRecord(profile, 'food-entries', {
    loggedAt: '2024-03-05T00:30:00+01:00',
    localDate: '2024-03-05',
  });

  expect(record.body).toMatchObject({
    loggedAt: '2024-03-04T23:30:00.000Z',
    localDate: '2024-03-05',
  });
});

it('saves text that was cut inside an emoji', async () => {
  const symptoms = [{ code: 'itch 🍑'.slice(0, -1), severity: 1 }];

  const record = await createRecord(profile, 'mood-symptom-entries', { symptoms });

  expect(record.body.symptoms[0].code).toBe('itch \ufffd');
});
