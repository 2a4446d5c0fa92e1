import { expect, it } from 'vitest';
import { UNKNOWN_NUTRIENTS } from '../../../domain/foods/nutrientAmounts.ts';
import { removeImplausibleAmounts } from '../../src/modules/foods/import/nutrientRules.ts';

function applyRules(amounts: object, description = 'Food') {
  return removeImplausibleAmounts({ ...UNKNOWN_NUTRIENTS, ...amounts }, description);
}

it('keeps plausible amounts unchanged', () => {
  const amounts = { kcal: 89, protein_g: 1.09, phe_mg: 49, leu_mg: 68 };

  expect(applyRules(amounts)).toEqual({ ...UNKNOWN_NUTRIENTS, ...amounts });
});

it.each([0.8, null])('removes only the zero amino acid when protein is %s', (proteinG) => {
  const amounts = applyRules({ protein_g: proteinG, phe_mg: 0, leu_mg: 24 });

  expect(amounts).toMatchObject({ phe_mg: null, leu_mg: 24 });
});

it.each([
  ['phenylalanine is under 10 mg per g', { protein_g: 2.55, phe_mg: 6, leu_mg: 171 }],
  ['leucine is under 15 mg per g', { protein_g: 22, phe_mg: 900, leu_mg: 100 }],
  ['they weigh more than the protein', { protein_g: 0.2, phe_mg: 100, leu_mg: 101 }],
])('removes every amino acid when %s', (_reason, amounts) => {
  expect(applyRules(amounts)).toEqual({ ...UNKNOWN_NUTRIENTS, protein_g: amounts.protein_g });
});

it('does not test ratios below 0.5 g of protein', () => {
  expect(applyRules({ protein_g: 0.4, phe_mg: 1 }).phe_mg).toBe(1);
});

it.each([0, 2.17])('keeps a high phenylalanine when protein is %s', (proteinG) => {
  expect(applyRules({ protein_g: proteinG, phe_mg: 1186 }).phe_mg).toBe(1186);
});

it('keeps a stated zero in a food without protein', () => {
  expect(applyRules({ protein_g: 0, phe_mg: 0 }, 'Olive oil').phe_mg).toBe(0);
});

it('removes a zero phenylalanine from an artificially sweetened food', () => {
  const amounts = applyRules(
    { protein_g: 0, phe_mg: 0, leu_mg: 0 },
    'Cola with artificial sweeteners',
  );

  expect(amounts).toMatchObject({ phe_mg: null, leu_mg: 0 });
});

it('does not derive a zero from a protein of 0', () => {
  expect(applyRules({ protein_g: 0 }).phe_mg).toBeNull();
});

it.each([
  ['more energy than pure fat has', { kcal: 903 }],
  ['more than 100 g of protein', { protein_g: 101 }],
])('removes %s', (_, amounts) => {
  expect(applyRules(amounts)).toEqual(UNKNOWN_NUTRIENTS);
});
