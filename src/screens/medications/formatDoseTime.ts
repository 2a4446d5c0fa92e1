import { toLocalDate } from '../../../domain/dates/localDate.ts';
import type { DoseEntry } from '../../../domain/medications/doseEntry.ts';
import { formatDate, formatTime } from '../../i18n/formatDate';

/** Returns the time of the entry, with the date if it is not the day on which the dose was due. */
export function formatDoseTime({ at, localDate }: DoseEntry): string {
  const date = toLocalDate(new Date(at));
  return date === localDate ? formatTime(at) : `${formatDate(date)}, ${formatTime(at)}`;
}
