import { act, renderHook } from '@testing-library/react-native';
import { buildGramPortion, buildSnapshot } from '../../../../domain/foods/testing/foodFactories.ts';
import { usePortionInput } from './usePortionInput';

const CUP = { unit: 'serving', servingLabel: 'cup' };
const { foodDetails } = buildSnapshot({}, { servings: [{ label: 'cup', grams: 200 }] });

function enterPortion({ text, measure }) {
  const { result } = renderHook(() => usePortionInput(buildGramPortion(100), foodDetails));
  if (text !== undefined) act(() => result.current.setText(text));
  if (measure) act(() => result.current.setMeasure(measure));
  return result;
}

describe('usePortionInput', () => {
  it.each([
    ['1,51', 1.51],
    ['1.51', 1.51],
    ['1/2', 0.5],
    ['1 1/2', 1.5],
    ['½', 0.5],
  ])('reads %p as %p', (text, amount) => {
    expect(enterPortion({ text, measure: CUP }).current.portion).toEqual({ ...CUP, amount });
  });

  it('keeps a typed 1 when the unit changes from g to oz', () => {
    const input = enterPortion({ text: '1', measure: { unit: 'oz', servingLabel: null } });

    expect(input.current.portion).toMatchObject({ amount: 1, unit: 'oz' });
  });

  it('replaces a proposed 100 g with 1 when the unit changes to a serving', () => {
    expect(enterPortion({ measure: CUP }).current.text).toBe('1');
  });

  it.each([
    ['1,200', undefined, /could mean 1.2 or 1200/],
    ['5001', undefined, /up to 5.000 g/],
    ['26', CUP, /up to 25 × cup/],
    ['-5', undefined, /Enter a number/],
  ])('refuses %p at once', (text, measure, message) => {
    const { portion, error } = enterPortion({ text, measure }).current;

    expect(portion).toBeNull();
    expect(error).toMatch(message);
  });

  it.each([
    ['', 'Enter an amount'],
    ['0', 'Enter an amount above 0'],
  ])('reports %p only after a submission', (text, message) => {
    const input = enterPortion({ text });
    expect(input.current.error).toBeUndefined();

    act(() => void input.current.submitPortion());

    expect(input.current.error).toBe(message);
  });
});
