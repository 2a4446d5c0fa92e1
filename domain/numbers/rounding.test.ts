import { roundDown, roundHalfUp } from './rounding.ts';

it('rounds a decimal half up although its binary value is slightly lower', () => {
  expect(roundHalfUp((0.7 * 350) / 100, 1)).toBe(2.5);
});

it('rounds down a value that is below the half', () => {
  expect(roundHalfUp(2.449, 1)).toBe(2.4);
});

it('does not round down an integer whose binary value is slightly lower', () => {
  expect(roundDown(0.57 * 100, 0)).toBe(57);
});

it('never rounds up in roundDown', () => {
  expect(roundDown(56.99, 0)).toBe(56);
});
