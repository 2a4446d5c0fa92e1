import { useState } from 'react';
import type { LocalDate } from '../../../domain/dates/dateTypes.ts';
import { useToday } from '../../services/diary/useToday';

type SelectedDate = { selectedDate: LocalDate; selectDate: (date: LocalDate) => void };

/** A selection expires at midnight, so that the next morning's food is not logged on a past day. */
export function useSelectedDate(): SelectedDate {
  const today = useToday();
  const [selection, setSelection] = useState({ date: today, selectedOn: today });

  return {
    selectedDate: selection.selectedOn === today ? selection.date : today,
    selectDate: (date) => setSelection({ date, selectedOn: today }),
  };
}
