import { beforeEach, expect, it } from 'vitest';
import { startTestServer } from '../support/testServer.ts';
import { countFoods, deleteCatalog, findFood } from './catalog.ts';
import { buildBrandedFiles, importFiles, NUTRIENT_IDS } from './sourceTables.ts';

const server = await startTestServer();

const BARCODE_ID = 'gtin-00042563008123';
const AMINO_ACID_BLEND = 'CORN SYRUP SOLIDS, L-LEUCINE, L-TYROSINE, L-VALINE';

function importProducts(...products: Parameters<typeof buildBrandedFiles>[0]) {
  return importFiles(server, 'usdaBranded', buildBrandedFiles(products));
}

beforeEach(() => deleteCatalog(server));

it('restores the leading zero of a barcode', async () => {
  await importProducts({ fdcId: 1, name: 'Chips', label: { gtin_upc: '42563008123' } });

  expect(await findFood(server, BARCODE_ID)).toMatchObject({
    barcode: '00042563008123',
    source: 'barcode',
  });
});

it('imports a product with a wrong check digit without its barcode', async () => {
  await importProducts({ fdcId: 1, name: 'Chips', label: { gtin_upc: '042563008124' } });

  expect(await findFood(server, 'fdc-1')).toMatchObject({ barcode: null });
});

it('refuses a file whose barcodes a spreadsheet has rounded', async () => {
  const importing = importProducts({ fdcId: 1, name: 'Chips', label: { gtin_upc: '4.2563E+10' } });

  await expect(importing).rejects.toThrow('1 of 1 gtin_upc values are rounded');
});

it('keeps the newest label of a barcode', async () => {
  await importProducts(
    { fdcId: 1, name: 'New', publishedOn: '2023-01-01', label: { gtin_upc: '042563008123' } },
    { fdcId: 2, name: 'Old', publishedOn: '2019-01-01', label: { gtin_upc: '42563008123' } },
  );

  expect(await findFood(server, BARCODE_ID)).toMatchObject({ name: 'New', datasetId: '1' });
});

it('keeps the label with the higher FDC id when a spreadsheet has reformatted the dates', async () => {
  await importProducts(
    { fdcId: 1, name: 'Old', publishedOn: '12/1/2019', label: { gtin_upc: '042563008123' } },
    { fdcId: 2, name: 'New', publishedOn: '1/1/2023', label: { gtin_upc: '042563008123' } },
  );

  expect(await findFood(server, BARCODE_ID)).toMatchObject({ name: 'New' });
});

it('formats an uppercase label', async () => {
  await importProducts({
    fdcId: 1,
    name: 'MARINARA SAUCE, MARINARA',
    label: { brand_name: "NONNI'S FARM" },
  });

  expect(await findFood(server, 'fdc-1')).toMatchObject({
    name: 'Marinara sauce',
    brand: "Nonni's Farm",
  });
});

it('offers the label serving and one of its pieces', async () => {
  await importProducts({
    fdcId: 1,
    name: 'Cookies',
    label: { household_serving_fulltext: '3 COOKIES' },
  });

  expect(await findFood(server, 'fdc-1')).toMatchObject({
    servingG: 30,
    servings: [
      { label: 'serving', grams: 30 },
      { label: 'cookie', grams: 10 },
    ],
  });
});

it('measures a drink in ml', async () => {
  await importProducts({
    fdcId: 1,
    name: 'Cola',
    label: { serving_size: 355, serving_size_unit: 'MLT' },
  });

  expect(await findFood(server, 'fdc-1')).toMatchObject({ baseUnit: 'ml', servingG: 355 });
});

it('flags aspartame in the ingredients and leaves phenylalanine unknown', async () => {
  const nutrients = { [NUTRIENT_IDS.protein]: 0, [NUTRIENT_IDS.phe]: 0 };

  await importProducts({
    fdcId: 1,
    name: 'Cola',
    nutrients,
    label: { ingredients: 'WATER, ASPARTAME' },
  });

  expect(await findFood(server, 'fdc-1')).toMatchObject({
    hasAspartame: true,
    per100g: { phe_mg: null },
  });
});

it('stores the protein of a medical formula as protein equivalent', async () => {
  await importProducts({ fdcId: 1, name: 'PKU powder', label: { ingredients: AMINO_ACID_BLEND } });

  expect((await findFood(server, 'fdc-1'))?.per100g).toMatchObject({
    protein_g: 0,
    protein_equivalent_g: 1,
  });
});

it.each([
  ['PKU friendly pasta', 'CORN STARCH'],
  ['Energy drink', AMINO_ACID_BLEND],
])('keeps the protein of "%s" as intact protein', async (name, ingredients) => {
  await importProducts({ fdcId: 1, name, label: { ingredients } });

  expect((await findFood(server, 'fdc-1'))?.per100g.protein_g).toBe(1);
});

it('changes nothing when the nutrient file lacks most products', async () => {
  const importing = importProducts(
    { fdcId: 1, name: 'Chips' },
    { fdcId: 2, name: 'Dip', nutrients: {} },
  );

  await expect(importing).rejects.toThrow('1 of 2 foods have no protein value');
  expect(await countFoods(server)).toBe(0);
});
