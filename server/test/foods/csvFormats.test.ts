import { beforeEach, expect, it } from 'vitest';
import { startTestServer } from '../support/testServer.ts';
import { deleteCatalog, findFood } from './catalog.ts';
import { buildSrLegacyFiles, importFiles } from './sourceTables.ts';

const server = await startTestServer();

async function importFood(fileName: string, content: string) {
  const files = buildSrLegacyFiles([{ fdcId: 7, name: 'Cheese' }]);
  await importFiles(server, 'usdaSrLegacy', { ...files, [`sr-legacy/${fileName}`]: content });
  return findFood(server, 'usda-00007');
}

beforeEach(() => deleteCatalog(server));

it.each([
  ['semicolons', 'fdc_id;nutrient_id;amount\n7;1003;22.5\n7;1217;1.074'],
  ['tabs with empty cells', 'id\tfdc_id\tnutrient_id\tamount\n\t7\t1003\t22.5\n\t7\t1217\t1.074'],
  ['decimal commas', 'fdc_id;nutrient_id;amount\n7;1217;1,074\n7;1003;22,5'],
  ['quoted decimal commas', 'fdc_id,nutrient_id,amount\n7,1003,"22,5"\n7,1217,"1,074"'],
  ['a byte order mark', '\uFEFF"fdc_id";"nutrient_id";"amount"\n7;1003;22.5\n7;1217;1.074'],
  ['a title', 'Nutrients, 2018\n\nfdc_id;nutrient_id;amount\n7;1003;22.5\n7;1217;1.074'],
  ['reordered columns', 'Amount,FDC_ID,nutrient_id\n22.5,7,1003\n1.074,7,1217'],
  ['mixed line ends', 'fdc_id,nutrient_id,amount\r\n7,1003,22.5\n7,1217,1.074\r'],
  ['empty rows', 'fdc_id,nutrient_id,amount\n\n7,1003,22.5\n,,\n  \n7,1217,1.074'],
  ['ids written as decimals', 'fdc_id,nutrient_id,amount\n7.0,1003.0,22.5\n7.0,1217.0,1.074'],
])('reads the amounts of a file with %s', async (_format, content) => {
  const food = await importFood('food_nutrient.csv', content);

  expect(food?.per100g).toMatchObject({ protein_g: 22.5, phe_mg: 1074 });
});

it('keeps the commas of a name in a file that semicolons delimit', async () => {
  const food = await importFood('food.csv', 'fdc_id;description;food_category_id\n7;Crème, raw;9');

  expect(food?.name).toBe('Crème, raw');
});

it.each([
  ['no other decimal comma', '1003;22', '1,074'],
  ['decimal points', '1003;22.5', '1,074'],
  ['decimal commas', '1003;22,5', '1.074'],
])('refuses a possible thousands separator in a file with %s', async (_marks, protein, phe) => {
  const content = `fdc_id;nutrient_id;amount\n7;${protein}\n7;1217;${phe}`;

  await expect(importFood('food_nutrient.csv', content)).rejects.toThrow(
    `food_nutrient.csv: the amount "${phe}" of fdc_id 7 is ambiguous`,
  );
});
