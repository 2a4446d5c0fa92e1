import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { useToday } from './useToday';

beforeEach(() => jest.useFakeTimers({ now: new Date('2026-03-10T23:59:30') }));
afterEach(() => jest.useRealTimers());

describe('useToday', () => {
  it('changes at midnight while the app stays open', () => {
    const { result } = renderHook(useToday);
    expect(result.current).toBe('2026-03-10');

    act(() => jest.advanceTimersByTime(30_000));

    expect(result.current).toBe('2026-03-11');
  });

  it('changes when the app returns to the foreground on a later day', () => {
    const { result } = renderHook(useToday);
    const [, notifyAppStateChange] = jest.mocked(AppState.addEventListener).mock.lastCall;

    jest.setSystemTime(new Date('2026-03-12T08:00:00'));
    act(() => notifyAppStateChange('active'));

    expect(result.current).toBe('2026-03-12');
  });
});
