import { parseFormValues } from '../../components/forms/testing/parseFormValues';
import { changeBoundText, changeUnit, createLimitInput } from './limitInput';
import { createProfileFormSchema, findLimitErrors } from './profileFormSchema';
import { createProfileFormValues } from './profileFormValues';

const today = '2027-01-10';

function typeBounds(min, max) {
  return changeBoundText(
    changeBoundText(createLimitInput(undefined, null), 'min', min),
    'max',
    max,
  );
}

function listInvalidFields(overrides, ownerBirthDate = '1990-01-01') {
  const values = {
    ...createProfileFormValues(undefined, undefined, today),
    name: 'Child',
    birthDate: '2019-01-01',
    condition: 'UCD',
    trackedNutrients: ['protein_g'],
    ...overrides,
  };
  const { issues } = parseFormValues(createProfileFormSchema(ownerBirthDate, today), values);
  return issues.map(({ path }) => path);
}

it('accepts a profile without limits', () => {
  expect(listInvalidFields({})).toEqual([]);
});

it('requires a protein basis with a protein limit', () => {
  expect(listInvalidFields({ limits: { protein_g: typeBounds('', '12') } })).toEqual([
    'proteinBasis',
  ]);
});

it('marks a missing birth date and an invalid limit in one submission', () => {
  expect(
    listInvalidFields({ birthDate: null, limits: { protein_g: typeBounds('', 'x') } }),
  ).toEqual(['limits.protein_g', 'birthDate']);
});

it('refuses a profile for a child under 13 whose owner is under 18', () => {
  expect(listInvalidFields({}, '2011-01-01')).toEqual(['birthDate']);
});

it('refuses a limit of 0', () => {
  expect(findLimitErrors(typeBounds('', '0')).max).toBe('Enter a number greater than 0');
});

it('refuses a minimum above the maximum', () => {
  expect(findLimitErrors(typeBounds('400', '300')).min).toMatch(/more than the maximum/);
});

it('names both readings of an ambiguous limit', () => {
  expect(findLimitErrors(typeBounds('', '1,200')).max).toMatch(/1\.2 or 1200/);
});

it('requires an exchange size when exchanges are selected', () => {
  const input = changeUnit(typeBounds('', '300'), { usesExchanges: true });

  expect(findLimitErrors(input).exchangeSize).toMatch(/size of one exchange/);
});
