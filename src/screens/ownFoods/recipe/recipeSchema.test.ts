import { buildSnapshot } from '../../../../domain/foods/testing/foodFactories.ts';
import { parseFormValues } from '../../../components/forms/testing/parseFormValues';
import { createRecipeValues, recipeSchema } from './recipeSchema';

const values = {
  ...createRecipeValues(),
  name: 'Soup',
  ingredients: [{ ...buildSnapshot(), grams: 1000 }],
};

describe('recipeSchema', () => {
  it('reads an empty cooked weight as null', () => {
    expect(parseFormValues(recipeSchema, values).data).toMatchObject({
      servingCount: 1,
      finalAmount: null,
    });
  });

  it.each([
    ['ingredients', { ingredients: [] }],
    ['servingCount', { servingCount: '0' }],
    ['finalAmount', { baseUnit: 'ml' }],
    ['finalAmount', { finalAmount: '1.2' }],
  ])('marks %s for %j', (fieldName, change) => {
    const { issues } = parseFormValues(recipeSchema, { ...values, ...change });

    expect(issues.map(({ path }) => path)).toEqual([fieldName]);
  });
});
