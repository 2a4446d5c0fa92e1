import { calculatePortionNutrients } from '../../../../domain/foods/portion.ts';
import { buildCustomFood } from '../../../../domain/foods/testing/foodFactories.ts';
import { parseFormValues } from '../../../components/forms/testing/parseFormValues';
import { createCustomFoodSchema } from './customFoodSchema';
import { createBlankValues, createFoodValues } from './customFoodValues';

function buildValues(amounts, fields = {}) {
  const blankValues = createBlankValues({ name: 'Bread' });
  return { ...blankValues, ...fields, amounts: { ...blankValues.amounts, ...amounts } };
}

function parseValues(values, otherFoods = []) {
  return parseFormValues(createCustomFoodSchema(otherFoods), values);
}

describe('createCustomFoodSchema', () => {
  it.each([
    ['', null],
    ['0', 0],
    ['1,51', 1.51],
  ])('reads the nutrient %p as %p', (text, expected) => {
    expect(parseValues(buildValues({ protein_g: text })).data.per100g.protein_g).toBe(expected);
  });

  it('gives 50 kcal for 200 g of a label with 50 kcal per 200 g serving', () => {
    const values = buildValues({ kcal: '50' }, { labelBasis: 'perServing', servingSize: '200' });

    expect(calculatePortionNutrients(parseValues(values).data.per100g, 200).kcal).toBe(50);
  });

  it('stores the protein of a medical formula as protein equivalent', () => {
    const { data } = parseValues(buildValues({ protein_g: '60' }, { isFormula: true }));

    expect(data.per100g).toMatchObject({ protein_g: 0, protein_equivalent_g: 60 });
  });

  it('stores a barcode as 14 digits', () => {
    expect(parseValues(buildValues({}, { barcode: '042563008123' })).data.barcode).toBe(
      '00042563008123',
    );
  });

  it.each([
    ['amounts.phe_mg', { phe_mg: '1,200' }, {}, /could mean/],
    ['amounts.protein_g', { protein_g: '120' }, {}, /^Protein can’t weigh more/],
    ['amounts.protein_g', { protein_g: '120' }, { isFormula: true }, /^Protein equivalent/],
    ['servingSize', {}, { labelBasis: 'perServing' }, /size of one serving/],
    ['servingSize', {}, { servingSize: '0' }, /above 0/],
    ['barcode', {}, { barcode: '042563008124' }, /Check the digits/],
  ])('marks %s for %j %j', (path, amounts, fields, message) => {
    const [issue] = parseValues(buildValues(amounts, fields)).issues;

    expect(issue.path).toBe(path);
    expect(issue.message).toMatch(message);
  });

  it('refuses the barcode of another own food', () => {
    const otherFood = buildCustomFood({}, { name: 'Rolls', barcode: '00042563008123' });

    const { issues } = parseValues(buildValues({}, { barcode: '042563008123' }), [otherFood]);

    expect(issues[0].message).toBe('Rolls already has this barcode');
  });
});

describe('createFoodValues', () => {
  it('restores a per-serving formula label as it was typed', () => {
    const values = buildValues(
      { protein_g: '20', kcal: '124', phe_mg: '0' },
      { isFormula: true, labelBasis: 'perServing', servingSize: '174', barcode: '042563008123' },
    );

    expect(createFoodValues(parseValues(values).data)).toEqual(values);
  });
});
