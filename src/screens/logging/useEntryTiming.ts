import { useState } from 'react';
import { toInstant, toLocalTime } from '../../../domain/dates/localDate.ts';
import type { Meal } from '../../../domain/diary/foodEntry.ts';
import type { EntryTiming } from '../../../domain/foods/createEntry.ts';
import { createDefaultTiming } from '../../../domain/foods/entryTiming.ts';
import type { LocalDateTime } from '../../components/forms/DateTimeRow';
import { translate } from '../../i18n/translate';
import { getCurrentMeal } from './getCurrentMeal';
import type { LogTarget } from './routes';

export type EntryTimingInput = {
  value: EntryTiming;
  dateTime: LocalDateTime;
  error: string | undefined;
  isDirty: boolean;
  setMeal: (meal: Meal) => void;
  setDateTime: (dateTime: LocalDateTime) => void;
  /** Returns null while the chosen time is in the future. */
  resolveTiming: () => EntryTiming | null;
};

/** `source` is the timing of an existing entry, or the target of a new one. */
export function useEntryTiming(source: EntryTiming | LogTarget): EntryTimingInput {
  const [initialMeal] = useState(source.meal ?? getCurrentMeal());
  const [meal, setMeal] = useState(initialMeal);
  const [editedDateTime, setDateTime] = useState<LocalDateTime | null>(null);

  function getTiming(): EntryTiming {
    if (editedDateTime) {
      const { date, time } = editedDateTime;
      return { meal, localDate: date, loggedAt: toInstant(date, time) };
    }
    return 'loggedAt' in source
      ? { meal, localDate: source.localDate, loggedAt: source.loggedAt }
      : createDefaultTiming(source.date, meal, new Date());
  }

  const value = getTiming();
  const { localDate, loggedAt } = value;
  const isFuture = editedDateTime !== null && loggedAt > new Date().toISOString();
  return {
    value,
    dateTime: { date: localDate, time: toLocalTime(new Date(loggedAt)) },
    error: isFuture ? translate('common.validation.futureDate') : undefined,
    isDirty: meal !== initialMeal || editedDateTime !== null,
    setMeal,
    setDateTime,
    resolveTiming: () => (isFuture ? null : getTiming()),
  };
}
