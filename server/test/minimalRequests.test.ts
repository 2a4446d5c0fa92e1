import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createProfile } from './support/profiles.ts';
import { startTestServer } from './support/testServer.ts';
import { createUser } from './support/users.ts';

const server = await startTestServer();
const owner = await createUser(server);

const DATE = '2024-03-05';
const INSTANT = '2024-03-05T11:30:00.000Z';
const NUTRIENTS = {
  kcal: 89,
  protein_g: 1.1,
  ile_mg: 28,
  leu_mg: 68,
  lys_mg: 50,
  met_mg: null,
  phe_mg: 49,
  val_mg: 47,
};

/** The fields that a client must know. Every other field has a default. */
const MINIMAL_RECORDS = {
  'limit-sets': { effectiveFrom: DATE, limits: { phe_mg: { max: 300 } } },
  'food-entries': {
    foodId: 'usda-09040',
    grams: 100,
    meal: 'lunch',
    loggedAt: INSTANT,
    localDate: DATE,
    nutrients: NUTRIENTS,
  },
  'custom-foods': { name: 'Bread', per100g: NUTRIENTS },
  'mood-symptom-entries': { at: INSTANT, localDate: DATE, mood: 3 },
  medications: { name: 'Sapropterin', dose: '100 mg', schedule: 'daily', active: true },
  'lab-results': { analyte: 'Phenylalanine', value: 900, unit: 'µmol/L', takenAt: DATE },
  diagnoses: { name: 'Eczema' },
  'device-links': { kind: 'healthStore', status: 'connected' },
  'daily-activities': { date: DATE, steps: 4200, source: 'watch' },
};

it.each(Object.entries(MINIMAL_RECORDS))(
  'stores a minimal record in %s',
  async (collection, fields) => {
    const path = `${(await createProfile(owner)).path}/${collection}`;

    await owner.api.put(`${path}/${randomUUID()}`).send(fields).expect(200);

    expect((await owner.api.get(path)).body.items).toMatchObject([fields]);
  },
);

it('keeps one record per natural key, whichever ids the requests name', async () => {
  const path = `${(await createProfile(owner)).path}/daily-activities`;
  const fields = MINIMAL_RECORDS['daily-activities'];
  const { body } = await owner.api.put(`${path}/${randomUUID()}`).send(fields);

  await owner.api.put(`${path}/${randomUUID()}`).send({ ...fields, steps: 9000 });

  expect((await owner.api.get(path)).body.items).toMatchObject([{ id: body.id, steps: 9000 }]);
});

it("stores a custom food's UPC as 14 digits", async () => {
  const path = `${(await createProfile(owner)).path}/custom-foods/${randomUUID()}`;
  const fields = { ...MINIMAL_RECORDS['custom-foods'], barcode: '042563008123' };

  const response = await owner.api.put(path).send(fields);

  expect(response.body.barcode).toBe('00042563008123');
});

it('names the required fields when the body is absent', async () => {
  const response = await owner.api.delete('/account').expect(400);

  expect(Object.keys(response.body.fields)).toEqual(['password', 'confirmation']);
});
