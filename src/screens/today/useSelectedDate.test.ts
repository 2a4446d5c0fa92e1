import { act, renderHook } from '@testing-library/react-native';
import { useSelectedDate } from './useSelectedDate';

beforeEach(() => jest.useFakeTimers({ now: new Date('2026-03-10T23:59:00') }));
afterEach(() => jest.useRealTimers());

describe('useSelectedDate', () => {
  it('returns from a selected past date to the new day at midnight', () => {
    const { result } = renderHook(useSelectedDate);
    act(() => result.current.selectDate('2026-03-07'));
    expect(result.current.selectedDate).toBe('2026-03-07');

    act(() => jest.advanceTimersByTime(60_000));

    expect(result.current.selectedDate).toBe('2026-03-11');
  });
});
