import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { LocalDate } from '../../../domain/dates/dateTypes.ts';
import { useToday } from '../../services/diary/useToday';

type SelectedDate = { selectedDate: LocalDate; selectDate: (date: LocalDate) => void };

type Selection = { date: LocalDate; selectedOn: LocalDate };

const BACKGROUND_TIMEOUT_MS = 15 * 60_000;

/**
 * A selection expires at midnight, and after `BACKGROUND_TIMEOUT_MS` in the background, so that the
 * next meal is not logged on a past day.
 */
export function useSelectedDate(): SelectedDate {
  const today = useToday();
  const [selection, setSelection] = useState<Selection | null>(null);

  useEffect(() => {
    let expiresAtMs = Infinity;
    const subscription = AppState.addEventListener('change', (appState) => {
      if (Date.now() >= expiresAtMs) setSelection(null);
      expiresAtMs = appState === 'active' ? Infinity : Date.now() + BACKGROUND_TIMEOUT_MS;
    });
    return () => subscription.remove();
  }, []);

  return {
    selectedDate: selection?.selectedOn === today ? selection.date : today,
    selectDate: (date) => setSelection({ date, selectedOn: today }),
  };
}
