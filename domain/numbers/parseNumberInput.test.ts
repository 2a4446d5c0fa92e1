import { parseNumberInput } from './parseNumberInput.ts';

it.each([
  ['1.51', 1.51],
  ['1,51', 1.51],
  [' 120 ', 120],
  ['.5', 0.5],
  ['0,125', 0.125],
  ['12.', 12],
  ['1 200', 1200],
  ['1,200.5', 1200.5],
  ['1.200,5', 1200.5],
  ['1/2', 0.5],
  ['1 1/2', 1.5],
  ['½', 0.5],
  ['1½', 1.5],
  ['１２', 12],
])('parses %j as %d', (text, value) => {
  expect(parseNumberInput(text)).toEqual({ status: 'valid', value });
});

it.each(['.', ','])('parses both decimal marks when the locale uses %j', (decimalSeparator) => {
  const inputs = ['1,51', '1.51'].map((text) => parseNumberInput(text, { decimalSeparator }));

  expect(inputs).toEqual([
    { status: 'valid', value: 1.51 },
    { status: 'valid', value: 1.51 },
  ]);
});

it('reports both readings of 1,200', () => {
  expect(parseNumberInput('1,200')).toEqual({
    status: 'ambiguous',
    asDecimal: 1.2,
    asInteger: 1200,
  });
});

it('treats 1.200 as ambiguous in a decimal-comma locale', () => {
  expect(parseNumberInput('1.200', { decimalSeparator: ',' }).status).toBe('ambiguous');
});

it('reports blank text as empty, not as 0', () => {
  expect(parseNumberInput('  ')).toEqual({ status: 'empty' });
});

it.each(['abc', '-5', '1e3', '1/0', '1.2.3', '1,2,3', '12 g', 'Infinity', '0x10'])(
  'rejects %j',
  (text) => {
    expect(parseNumberInput(text)).toEqual({ status: 'invalid' });
  },
);
