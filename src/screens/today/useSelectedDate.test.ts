import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { useSelectedDate } from './useSelectedDate';

const PAST_DATE = '2026-03-07';

function renderWithPastDate() {
  const { result } = renderHook(useSelectedDate);
  act(() => result.current.selectDate(PAST_DATE));
  return result;
}

function emitAppState(appState) {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  act(() => calls.forEach(([, listener]) => listener(appState)));
}

beforeEach(() => {
  jest.mocked(AppState.addEventListener).mockClear();
  jest.useFakeTimers({ now: new Date('2026-03-10T23:00:00') });
});
afterEach(() => jest.useRealTimers());

describe('useSelectedDate', () => {
  it('returns from a selected past date to the new day at midnight', () => {
    const result = renderWithPastDate();

    act(() => jest.advanceTimersByTime(60 * 60_000));

    expect(result.current.selectedDate).toBe('2026-03-11');
  });

  it.each([
    [14, PAST_DATE],
    [15, '2026-03-10'],
  ])('after %i minutes in the background returns %s', (minuteCount, expectedDate) => {
    const result = renderWithPastDate();

    emitAppState('background');
    jest.setSystemTime(Date.now() + minuteCount * 60_000);
    emitAppState('active');

    expect(result.current.selectedDate).toBe(expectedDate);
  });
});
