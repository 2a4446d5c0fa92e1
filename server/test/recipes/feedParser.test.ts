import { describe, expect, it } from 'vitest';
import { parseFeed } from '../../src/modules/recipes/partner/feedParser.ts';

const FEED_URL = 'https://partner.example/feed.json';
const SOUP = { '@type': 'Recipe', name: 'Soup' };

function parseRecipe(fields: object) {
  const [feedRecipe] = parseFeed([{ ...SOUP, ...fields }], FEED_URL);
  return { ...feedRecipe?.recipe, imageSourceUrl: feedRecipe?.imageSourceUrl };
}

describe('parseFeed', () => {
  it.each([
    ['an array', [SOUP, SOUP, { '@type': 'Recipe' }, null]],
    ['a @graph', { '@graph': [{ '@type': 'Organization', name: 'Kitchen' }, SOUP] }],
    [
      'an ItemList',
      { '@type': 'ItemList', itemListElement: [{ '@type': 'ListItem', item: SOUP }] },
    ],
  ])('finds the distinct named recipes of %s', (_, document) => {
    expect(parseFeed(document, FEED_URL)).toMatchObject([{ recipe: { title: 'Soup' } }]);
  });

  it.each([
    [4, 4],
    ['Serves 6', 6],
    [['12 cookies', '4 servings'], 4],
    ['12 cookies', null],
    ['4-6', null],
  ])('reads the yield %j as %j servings', (recipeYield, expectedServings) => {
    expect(parseRecipe({ recipeYield }).servings).toBe(expectedServings);
  });

  it.each([
    ['text', 'Chop.\n\nBoil.'],
    ['steps', [{ '@type': 'HowToStep', text: 'Chop.' }, 'Boil.']],
    ['sections', [{ name: 'Base', itemListElement: [{ text: 'Chop.' }, { text: 'Boil.' }] }]],
  ])('reads instructions given as %s', (_, recipeInstructions) => {
    expect(parseRecipe({ recipeInstructions }).steps).toEqual(['Chop.', 'Boil.']);
  });

  it.each([
    ['https://partner.example/a.jpg', 'https://partner.example/a.jpg'],
    [[{ '@type': 'ImageObject', url: '/a.jpg' }], 'https://partner.example/a.jpg'],
    ['https://other.example/a.jpg', undefined],
  ])('reads the image %j as %j', (image, expectedUrl) => {
    expect(parseRecipe({ image }).imageSourceUrl).toBe(expectedUrl);
  });

  it('adds preparation and cooking time when there is no total', () => {
    expect(parseRecipe({ prepTime: 'PT15M', cookTime: 'PT1H' }).totalMinutes).toBe(75);
  });

  it.each([
    ['<b>Soup</b>', '<b>Soup</b>'],
    ['Mac &amp; sauce', 'Mac & sauce'],
    ['Carrot\0soup', 'Carrot soup'],
  ])('reads the name %j as the text %j', (name, expectedTitle) => {
    expect(parseRecipe({ name }).title).toBe(expectedTitle);
  });

  it('leaves a missing amount unknown', () => {
    const nutrition = { calories: '90 calories', proteinContent: '1,2 g' };

    expect(parseRecipe({ nutrition }).perServing).toMatchObject({
      kcal: 90,
      protein_g: 1.2,
      phe_mg: null,
    });
  });

  it.each([
    [38, 'mg', 38],
    ['0.038', 'g', 38],
    [1.125, 'g', 1125],
    [38, 'exchanges', null],
    [38, undefined, null],
    ['', 'mg', null],
    [-1, 'mg', null],
    ['1,200', 'mg', null],
    [0, 'mg', null],
  ])('reads phe_mg %j %s beside protein as %j', (value, unitText, expectedAmount) => {
    const additionalProperty = [{ propertyID: 'phe_mg', value, unitText }];

    const recipe = parseRecipe({ nutrition: { proteinContent: '1 g', additionalProperty } });

    expect(recipe.perServing?.phe_mg).toBe(expectedAmount);
  });

  it.each([
    ['without protein', {}],
    ['beside 0 g of protein', { calories: '90 calories', proteinContent: '0 g' }],
  ])('reads an amino acid of 0 %s as unknown', (_, amounts) => {
    const additionalProperty = [{ propertyID: 'phe_mg', value: 0, unitText: 'mg' }];

    const recipe = parseRecipe({ nutrition: { ...amounts, additionalProperty } });

    expect(recipe.perServing?.phe_mg).toBeNull();
  });

  it.each([
    ['90 calories', 0],
    ['0 calories', null],
    [undefined, null],
  ])('reads 0 g of protein beside %j as %j', (calories, expectedAmount) => {
    const recipe = parseRecipe({ nutrition: { calories, proteinContent: '0 g' } });

    expect(recipe.perServing?.protein_g).toBe(expectedAmount);
  });
});
