import { act, renderHook } from '@testing-library/react-native';
import { useEntryTiming } from './useEntryTiming';

const DATE = '2026-03-10';

beforeEach(() => jest.useFakeTimers({ now: new Date(`${DATE}T12:00:00`) }));
afterEach(() => jest.useRealTimers());

function chooseTime(time) {
  const { result } = renderHook(() => useEntryTiming({ date: DATE, meal: 'lunch' }));
  act(() => result.current.setDateTime({ date: DATE, time }));
  return result.current;
}

describe('useEntryTiming', () => {
  it('accepts an earlier time of today', () => {
    const { loggedAt } = chooseTime('07:30').resolveTiming();

    expect(loggedAt).toBe(new Date(`${DATE}T07:30:00`).toISOString());
  });

  it('refuses a time in the future', () => {
    const timing = chooseTime('12:01');

    expect(timing.resolveTiming()).toBeNull();
    expect(timing.error).toBe('This can’t be in the future');
  });
});
