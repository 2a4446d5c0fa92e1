import type { LocalDate } from '../../../domain/dates/dateTypes.ts';
import { addDays } from '../../../domain/dates/localDate.ts';
import type { DoseTiming, Medication } from '../../../domain/medications/medication.ts';
import { getMedicationTiming } from '../../../domain/medications/medicationEdits.ts';
import {
  listMedicationChanges,
  type MedicationChange,
} from '../../../domain/medications/medicationHistory.ts';
import { getMedicationStatus } from '../../../domain/medications/medicationStatus.ts';
import { formatDate, formatDateRange, formatLocalTime } from '../../i18n/formatDate';
import { joinDetails } from '../../i18n/joinDetails';
import { translate } from '../../i18n/translate';

const REFERENCE_MONDAY = '2024-01-01';

function formatList(items: readonly string[]): string {
  const last = items.at(-1) ?? '';
  const first = items.slice(0, -1).join(', ');
  return first ? translate('medications.listPair', { first, last }) : last;
}

export function formatWeekday(isoWeekday: number, style: 'weekday' | 'shortWeekday'): string {
  return formatDate(addDays(REFERENCE_MONDAY, isoWeekday - 1), style);
}

export function formatTiming(timing: DoseTiming): string {
  if (timing.kind === 'asNeeded') return translate('medications.schedule.asNeeded');

  const times = formatList(timing.times.map(formatLocalTime));
  switch (timing.kind) {
    case 'daily':
      return translate('medications.schedule.daily', { times });
    case 'interval':
      return translate('medications.schedule.interval', { times, count: timing.intervalDays });
    case 'weekdays': {
      const weekdays = timing.weekdays.map((weekday) => formatWeekday(weekday, 'shortWeekday'));
      return translate('medications.schedule.weekdays', { times, weekdays: formatList(weekdays) });
    }
  }
}

/** Formats the times in this phone's locale; a schedule without times keeps its stored text. */
export function formatSchedule(medication: Medication): string {
  const timing = getMedicationTiming(medication);
  return timing.kind === 'asNeeded' ? medication.schedule : formatTiming(timing);
}

function describeDate(
  key: 'since' | 'starts' | 'until' | 'changed' | 'restarted',
  date: LocalDate | null,
): string | null {
  return date && translate(`medications.period.${key}`, { date: formatDate(date) });
}

/** Dates the current dose and timing, which "Since" would attribute to the start date. */
function describeLatestChange(medication: Medication, today: LocalDate): string | null {
  const [change] = listMedicationChanges(medication);
  if (change?.kind !== 'changed' && change?.kind !== 'restarted') return null;

  const { effectiveFrom } = change.revision;
  return effectiveFrom > today
    ? translate('medications.period.changesTomorrow')
    : describeDate(change.kind, effectiveFrom);
}

/** Returns text such as "Since 3 Sep · until 10 Oct", which is empty when no date is known. */
export function formatPeriod(medication: Medication, today: LocalDate): string {
  const { startDate, stopDate } = medication;
  const status = getMedicationStatus(medication, today);

  if (status === 'stopped') {
    return startDate && stopDate
      ? formatDateRange({ from: startDate, to: stopDate })
      : joinDetails(describeDate('until', stopDate));
  }
  return joinDetails(
    status === 'upcoming'
      ? describeDate('starts', startDate)
      : (describeLatestChange(medication, today) ?? describeDate('since', startDate)),
    describeDate('until', stopDate),
  );
}

/** Returns the dose and timing after `change`, naming the dose that it replaced. */
export function formatChangedRegimen({ revision, previousDose }: MedicationChange): string {
  const { dose, timing } = revision;
  return joinDetails(
    previousDose ? translate('medications.details.doseChange', { dose, previousDose }) : dose,
    formatTiming(timing),
  );
}
