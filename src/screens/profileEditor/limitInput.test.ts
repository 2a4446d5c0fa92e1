import { changeBoundText, changeUnit, createLimitInput, readLimit } from './limitInput';

const limit = { min: null, max: 300 };

it('shows a stored limit in exchanges', () => {
  expect(createLimitInput(limit, 50).max.text).toBe('6');
});

it('stores a limit typed in exchanges as mg', () => {
  const input = changeBoundText(createLimitInput(undefined, 50), 'max', '5,5');

  expect(readLimit(input)).toEqual({ min: null, max: 275 });
});

it('keeps the stored limit when the exchange size does not divide it', () => {
  const input = changeUnit(createLimitInput(limit, null), {
    usesExchanges: true,
    exchangeSizeText: '7',
  });

  expect(readLimit(input)).toEqual(limit);
});

it('rewrites the text when the unit changes back to mg', () => {
  expect(changeUnit(createLimitInput(limit, 7), { usesExchanges: false }).max.text).toBe('300');
});

it('reads empty fields as no limit', () => {
  expect(readLimit(createLimitInput(undefined, null))).toBeUndefined();
});
