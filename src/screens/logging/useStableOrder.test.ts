import { renderHook } from '@testing-library/react-native';
import { useStableOrder } from './useStableOrder';

function getOrderAfterChange(initialIds, nextIds) {
  const { result, rerender } = renderHook((foodIds) => useStableOrder(foodIds, String, 'lunch'), {
    initialProps: initialIds,
  });
  rerender(nextIds);
  return result.current;
}

describe('useStableOrder', () => {
  it('keeps the order when only the ranking changes', () => {
    expect(getOrderAfterChange(['apple', 'pear'], ['pear', 'apple'])).toEqual(['apple', 'pear']);
  });

  it('keeps the order when a food leaves the list', () => {
    expect(getOrderAfterChange(['apple', 'pear', 'plum'], ['pear', 'apple'])).toEqual([
      'apple',
      'pear',
    ]);
  });

  it('takes the new ranking when a food is added', () => {
    expect(getOrderAfterChange(['apple'], ['plum', 'apple'])).toEqual(['plum', 'apple']);
  });
});
