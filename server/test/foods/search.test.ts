import { describe, expect, it } from 'vitest';
import { startTestServer } from '../support/testServer.ts';
import { createUser } from '../support/users.ts';
import { searchNames } from './catalog.ts';
import {
  buildBrandedFiles,
  buildSrLegacyFiles,
  importFiles,
  NUTRIENT_IDS,
  runImport,
} from './sourceTables.ts';

const server = await startTestServer();
const user = await createUser(server);
const { protein, phe, leu } = NUTRIENT_IDS;

await runImport(server, ['usdaSr28']);
await importFiles(
  server,
  'usdaSrLegacy',
  buildSrLegacyFiles([
    { fdcId: 99001, name: 'Salak, red', nutrients: { [protein]: 1, [phe]: 0.03 } },
    { fdcId: 99002, name: 'Salak, yellow', nutrients: { [protein]: 1, [leu]: 0.05 } },
  ]),
);
await importFiles(
  server,
  'usdaBranded',
  buildBrandedFiles([
    { fdcId: 1, name: 'Salak' },
    { fdcId: 2, name: 'Fusilli twists', label: { brand_name: 'Zandoria' } },
  ]),
);

describe('the first result', () => {
  it.each([
    ['the plain food', 'milk', /^Milk, whole/],
    ['the plain food', 'apple', /^Apples, raw/],
    ['a food with its skin', 'apples raw', /^Apples, raw, with skin/],
    ['a food, not a dish that it accompanies', 'pasta sauce', /^Sauce, pasta/],
    ['a product after its manufacturer', 'rice krispies', /RICE KRISPIES$/],
    ['an everyday kind of a category with another name', 'soda', /cola, regular/],
    ['a name that lacks a container', 'applesauce pouch', /^Applesauce/],
    ['a food after its category', 'cheddar', /^Cheese, cheddar$/],
    ['an everyday kind of a category', 'melon', /^Melons, cantaloupe/],
    ['a plural for a singular', 'strawberry', /^Strawberries, raw/],
    ['words in any order', 'breast chicken', /^Chicken.*breast/],
    ['the food that the last word names', 'chocolate milk', /^Milk, chocolate/],
    ['a completion of a prefix', 'avoc', /^Avocados, raw/],
    ['a whole word before its completions', 'pea', /^Peas, green/],
    ['a name without accents', 'JALAPEÑO', /jalapeno/],
    ['a word with a missing letter', 'brocoli', /^Broccoli, raw/],
    ['a word with transposed letters', 'ornage', /^Oranges, raw/],
    ['the American name for a British one', 'courgette', /zucchini.*raw/],
    ['a synonym of a prefix', 'auberg', /^Eggplant, raw/],
    ['a synonym of a phrase', 'breast milk', /^Milk, human/],
    ['a compound typed as two words', 'blue berries', /^Blueberries, raw/],
    ['two words typed as one', 'peanutbutter', /^Peanut butter/i],
    ['a name that lacks an optional word', 'organic banana', /^Bananas, raw/],
    ['a name that has a word, not its negation', 'butter salt', /^Butter, (?!without)/],
    ['a negation that the query has', 'butter without salt', /^Butter, without salt/],
    ['a product of a brand', 'zandoria', /^Fusilli twists/],
  ])('is %s: "%s"', async (_rule, query, expectedName) => {
    const [firstName] = await searchNames(user, query);

    expect(firstName).toMatch(expectedName);
  });
});

it.each([
  ['phe_mg', ['Salak, red', 'Salak, yellow']],
  ['leu_mg', ['Salak, yellow', 'Salak, red']],
])('ranks a known %s before an unknown one', async (nutrient, expectedNames) => {
  expect(await searchNames(user, 'salak', { nutrient, limit: 2 })).toEqual(expectedNames);
});

it('ranks a branded food after generic ones', async () => {
  expect((await searchNames(user, 'salak')).at(-1)).toBe('Salak');
});

it.each(['salak fusilli', 'zater', 'qqqqqq', "%_' --"])('finds nothing for "%s"', async (query) => {
  expect(await searchNames(user, query)).toEqual([]);
});

it('returns as many foods as limit', async () => {
  expect(await searchNames(user, 'beef', { limit: 100 })).toHaveLength(100);
});

it('finds a food that is imported while the server runs', async () => {
  await searchNames(user, 'apple');

  await importFiles(server, 'usdaBranded', buildBrandedFiles([{ fdcId: 3, name: 'Quorvex' }]));

  await expect.poll(() => searchNames(user, 'quorvex'), { timeout: 100_000 }).toEqual(['Quorvex']);
});

it('returns the new values of a food that an import changes', async () => {
  const importFood = (proteinG: number) =>
    importFiles(
      server,
      'usdaBranded',
      buildBrandedFiles([{ fdcId: 4, name: 'Wexlo', nutrients: { [protein]: proteinG } }]),
    );
  async function readProtein() {
    const { body } = await user.api.get('/foods').query({ q: 'wexlo' }).expect(200);
    return body.items[0]?.per100g.protein_g;
  }
  await importFood(1);
  await expect.poll(readProtein, { timeout: 100_000 }).toBe(1);

  await importFood(2);

  await expect.poll(readProtein, { timeout: 100_000 }).toBe(2);
});

it.each([
  ['q', {}],
  ['q', { q: ' ' }],
  ['q', { q: 'a'.repeat(201) }],
  ['limit', { q: 'apple', limit: 101 }],
  ['nutrient', { q: 'apple', nutrient: 'sugar' }],
])('returns 400 for an invalid %s', async (field, query) => {
  const response = await user.api.get('/foods').query(query).expect(400);

  expect(Object.keys(response.body.fields)).toEqual([field]);
});
