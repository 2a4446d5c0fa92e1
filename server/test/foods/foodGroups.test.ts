import { expect, it } from 'vitest';
import {
  getBlsFoodGroup,
  getBrandedFoodGroup,
  getUsdaFoodGroup,
} from '../../src/modules/foods/import/foodGroups.ts';

it.each([
  ['0900', 'Apples, raw', 'fruit'],
  ['900', 'Apples, raw', 'fruit'],
  ['2500', 'Snacks, popcorn, air-popped', 'corn'],
  ['1100', 'Corn, sweet, yellow, raw', 'corn'],
  ['1300', 'Beef, cured, corned beef', 'meat'],
  ['1900', 'Syrups, table blends, with corn syrup', 'other'],
  ['0300', 'Infant formula, SIMILAC, with iron', 'dairy'],
  ['0300', 'Infant formula, SIMILAC, ISOMIL', 'legumes'],
])('puts USDA group %s "%s" in %s', (groupCode, name, expected) => {
  expect(getUsdaFoodGroup(groupCode, name)).toBe(expected);
});

it.each([
  ['E111100', 'Chicken egg raw', 'dairy'],
  ['E401000', 'Pasta egg-free, raw', 'grains'],
  ['H130100', 'Hazelnut', 'nuts'],
  ['H861000', 'Tofu', 'legumes'],
  ['X445643', 'Spinach soup', 'other'],
])('puts BLS code %s "%s" in %s', (blsCode, name, expected) => {
  expect(getBlsFoodGroup(blsCode, name)).toBe(expected);
});

it.each([
  ['Cereal', 'MILLED CORN, SUGAR', 'corn'],
  ['Cereal', 'WHEAT, CORN STARCH', 'grains'],
  ['Plant Based Milk', 'WATER, ALMONDS', 'other'],
  ['Cheese', 'MILK, SALT', 'dairy'],
])('puts a branded %s made of %s in %s', (category, ingredients, expected) => {
  expect(getBrandedFoodGroup(category, 'Product', ingredients)).toBe(expected);
});
