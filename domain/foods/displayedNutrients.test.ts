import { listFoodNutrients } from './displayedNutrients.ts';
import { buildNutrients } from './testing/foodFactories.ts';

describe('listFoodNutrients', () => {
  it('adds protein equivalent for a medical formula', () => {
    const nutrients = listFoodNutrients(buildNutrients({ protein_equivalent_g: 8 }), ['phe_mg']);

    expect(nutrients).toEqual(['phe_mg', 'protein_equivalent_g']);
  });

  it('leaves out a tracked protein equivalent for an ordinary food', () => {
    expect(listFoodNutrients(buildNutrients(), ['phe_mg', 'protein_equivalent_g'])).toEqual([
      'phe_mg',
    ]);
  });
});
