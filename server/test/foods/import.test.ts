import { beforeEach, describe, expect, it } from 'vitest';
import { startTestServer } from '../support/testServer.ts';
import { buildBlsFiles } from './blsWorkbook.ts';
import { countFoods, deleteCatalog, findFood } from './catalog.ts';
import {
  buildSrLegacyFiles,
  importFiles,
  NUTRIENT_IDS,
  runImport,
  withDataDirectory,
} from './sourceTables.ts';

const server = await startTestServer();
const { kcal, protein, phe } = NUTRIENT_IDS;

const BANANA = {
  fdcId: 173944,
  ndbNumber: 9040,
  name: 'Bananas, raw',
  nutrients: { [kcal]: 89, [protein]: 1.09, [phe]: 0.049 },
};
const BANANA_ID = 'usda-09040';
const SR_LEGACY_FILES = buildSrLegacyFiles([{ ...BANANA, portions: [[0.5, 'cup, sliced', 75]] }]);

beforeEach(() => deleteCatalog(server));

describe('the built-in catalog', () => {
  it('has 8,789 foods with protein and unknown amino acids', async () => {
    await runImport(server, ['usdaSr28']);

    expect(await countFoods(server, 'protein_g IS NOT NULL AND phe_mg IS NULL')).toBe(8789);
  });

  it('is upgraded in place by SR Legacy', async () => {
    await runImport(server, ['usdaSr28']);

    await importFiles(server, 'usdaSrLegacy', SR_LEGACY_FILES);

    expect(await countFoods(server)).toBe(8789);
    expect(await findFood(server, BANANA_ID)).toMatchObject({ dataset: 'usdaSrLegacy' });
  });

  it('does not replace an SR Legacy food', async () => {
    await importFiles(server, 'usdaSrLegacy', SR_LEGACY_FILES);

    await runImport(server, ['usdaSr28']);

    expect((await findFood(server, BANANA_ID))?.per100g.phe_mg).toBe(49);
  });
});

describe('SR Legacy', () => {
  it('converts amino acids to mg and portions to one unit', async () => {
    await importFiles(server, 'usdaSrLegacy', SR_LEGACY_FILES);

    expect(await findFood(server, BANANA_ID)).toMatchObject({
      datasetId: '173944',
      foodGroup: 'fruit',
      per100g: { kcal: 89, protein_g: 1.09, phe_mg: 49, leu_mg: null },
      servings: [{ label: 'cup, sliced', grams: 150 }],
    });
  });

  it('skips files that it has already imported', async () => {
    const lines = await withDataDirectory(SR_LEGACY_FILES, async (FOOD_DATA_DIRECTORY) => {
      await runImport(server, ['usdaSrLegacy'], { FOOD_DATA_DIRECTORY });
      return runImport(server, ['usdaSrLegacy'], { FOOD_DATA_DIRECTORY });
    });

    expect(lines).toEqual(['USDA SR Legacy: already imported']);
  });

  it.each([
    ['a missing column', 'fdc_id,amount\n173944,1', /the header row lacks nutrient_id/],
    [
      'a truncated row',
      'fdc_id,nutrient_id,amount\n173944,1003,1\n1739',
      /food_nutrient.csv.*line 3/,
    ],
    ['a negative amount', 'fdc_id,nutrient_id,amount\n173944,1003,-1', /received "-1"/],
    ['a NUL character', 'fdc_id,nutrient_id,amount\n173944,1003,1\0', /NUL/],
    ['no rows', 'fdc_id,nutrient_id,amount\n', /no row has the fdc_id "173944"/],
  ])('changes nothing when a file has %s', async (_fault, nutrientFile, expectedMessage) => {
    await importFiles(server, 'usdaSrLegacy', SR_LEGACY_FILES);
    const originalFood = await findFood(server, BANANA_ID);
    const files = {
      ...buildSrLegacyFiles([{ ...BANANA, name: 'Renamed' }]),
      'sr-legacy/food_nutrient.csv': nutrientFile,
    };

    await expect(importFiles(server, 'usdaSrLegacy', files)).rejects.toThrow(expectedMessage);

    expect(await findFood(server, BANANA_ID)).toEqual(originalFood);
  });

  it('names a missing file', async () => {
    const { 'sr-legacy/food_portion.csv': _portions, ...files } = SR_LEGACY_FILES;

    await expect(importFiles(server, 'usdaSrLegacy', files)).rejects.toThrow('food_portion.csv');
  });
});

describe('BLS', () => {
  it('converts amino acids to mg', async () => {
    await importFiles(server, 'bls', buildBlsFiles([['F110100', 'Apple raw', 58, 0.424, 0.009]]));

    expect(await findFood(server, 'bls-F110100')).toMatchObject({
      name: 'Apple raw',
      per100g: { kcal: 58, protein_g: 0.424, phe_mg: 9, tyr_mg: null },
    });
  });

  it('names British chips as fries', async () => {
    await importFiles(server, 'bls', buildBlsFiles([['X654042', 'Potato chips', 230, 3.5, 0.156]]));

    expect((await findFood(server, 'bls-X654042'))?.name).toBe('Potato chips/french fries');
  });

  it.each([
    ['Pea green mature', 'Pea green mature, dried'],
    ['Pea green mature, boiled', 'Pea green mature, boiled'],
  ])('names the pulse %j as %j', async (sourceName, expectedName) => {
    await importFiles(server, 'bls', buildBlsFiles([['G760400', sourceName, 300, 23, 1.1]]));

    expect((await findFood(server, 'bls-G760400'))?.name).toBe(expectedName);
  });

  it.each(['-', 'TR', '<LOD', '<LOQ'])('reads the marker %s as unknown', async (marker) => {
    await importFiles(server, 'bls', buildBlsFiles([['R141100', 'Ketchup', 98, 0, marker]]));

    expect((await findFood(server, 'bls-R141100'))?.per100g.phe_mg).toBeNull();
  });

  it('refuses a file that is not a workbook', async () => {
    const files = { 'bls/BLS_4_0_Daten_2025_DE.xlsx': '<html>' };

    await expect(importFiles(server, 'bls', files)).rejects.toThrow('not a readable workbook');
  });
});
