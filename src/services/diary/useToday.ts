import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import type { LocalDate, LocalTime } from '../../../domain/dates/dateTypes.ts';
import { toLocalDate, toLocalTime } from '../../../domain/dates/localDate.ts';

const MILLISECONDS_PER_MINUTE = 60_000;

// A check at the start of each minute covers midnight, and a change of clock or time zone too.
function subscribeToClock(notify: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;

  function scheduleCheck(): void {
    const delayMs = MILLISECONDS_PER_MINUTE - (Date.now() % MILLISECONDS_PER_MINUTE);
    timer = setTimeout(() => {
      scheduleCheck();
      notify();
    }, delayMs);
  }

  scheduleCheck();
  // Timers do not run while the app is suspended.
  const appStateSubscription = AppState.addEventListener('change', notify);
  return () => {
    clearTimeout(timer);
    appStateSubscription.remove();
  };
}

/** Returns the phone's calendar day, and renders again when it changes. */
export function useToday(): LocalDate {
  return useSyncExternalStore(subscribeToClock, () => toLocalDate(new Date()));
}

/** Returns the phone's wall-clock time, and renders again every minute. */
export function useLocalTime(): LocalTime {
  return useSyncExternalStore(subscribeToClock, () => toLocalTime(new Date()));
}
