import {
  convertGramsToAmount,
  getDefaultPortion,
  listMeasures,
  proposeAmount,
  stepAmount,
} from './measures.ts';
import { buildGramPortion, buildSnapshot } from './testing/foodFactories.ts';

const CUP = { unit: 'serving', servingLabel: 'cup' };

function buildDetails(details = {}) {
  return buildSnapshot({}, { servings: [{ label: 'cup', grams: 240 }], ...details }).foodDetails;
}

describe('listMeasures', () => {
  it.each([
    ['a food by weight', {}, ['g', 'oz', 'serving']],
    ['a food labelled per 100 ml', { baseUnit: 'ml' }, ['ml', 'serving']],
    ['a Plumtally recipe', { origin: 'plumtallyRecipe' }, ['serving']],
    ['a partner recipe', { origin: 'partnerRecipe' }, ['serving']],
  ])('lists the units of %s', (_, details, expected) => {
    expect(listMeasures(buildDetails(details)).map(({ unit }) => unit)).toEqual(expected);
  });
});

describe('getDefaultPortion', () => {
  it.each([
    [{}, 'g', { amount: 100, unit: 'g' }],
    [{}, 'oz', { amount: 1, unit: 'oz' }],
    [{ baseUnit: 'ml' }, 'oz', { amount: 100, unit: 'ml' }],
    [{ origin: 'customFood' }, 'g', { amount: 1, ...CUP }],
  ])('proposes for %j on a profile in %s: %j', (details, weightUnit, expected) => {
    expect(getDefaultPortion(buildDetails(details), weightUnit)).toMatchObject(expected);
  });
});

describe('proposeAmount', () => {
  it('proposes 1 serving after 100 g', () => {
    expect(proposeAmount(buildGramPortion(100), CUP, buildDetails())).toBe(1);
  });

  it('keeps the weight when a serving changes to grams', () => {
    expect(proposeAmount({ ...CUP, amount: 0.5 }, buildGramPortion(0), buildDetails())).toBe(120);
  });
});

describe('stepAmount', () => {
  it.each([
    [118, 1, 120],
    [118, -1, 115],
    [120, 1, 125],
    [3, -1, 3],
  ])('steps %p g in direction %p to %p', (grams, direction, expected) => {
    expect(stepAmount(buildGramPortion(grams), direction)).toBe(expected);
  });
});

describe('convertGramsToAmount', () => {
  it('rounds down', () => {
    expect(convertGramsToAmount(239, CUP, buildDetails())).toBe(0.99);
  });
});
