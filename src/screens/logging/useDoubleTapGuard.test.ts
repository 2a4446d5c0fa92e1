import { renderHook } from '@testing-library/react-native';
import { useDoubleTapGuard } from './useDoubleTapGuard';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('useDoubleTapGuard', () => {
  it.each([
    ['the same target', 150, 'apple', true],
    ['the same target', 1000, 'apple', false],
    ['another target', 150, 'pear', false],
  ])('classifies a tap on %s after %p ms', (_, delayMs, targetId, expected) => {
    const isSecondTap = renderHook(useDoubleTapGuard).result.current;
    isSecondTap('apple');

    jest.advanceTimersByTime(delayMs);

    expect(isSecondTap(targetId)).toBe(expected);
  });
});
