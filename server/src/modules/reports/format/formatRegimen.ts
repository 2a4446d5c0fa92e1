import type { DoseCounts } from '../../../../../domain/medications/doseCounts.ts';
import type { DoseTiming, Medication } from '../../../../../domain/medications/medication.ts';
import type { Regimen } from '../../../../../domain/reports/regimenPeriods.ts';
import { formatList, formatNumber, joinDetails } from './formatValues.ts';

const WEEKDAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

function formatTiming(timing: DoseTiming): string {
  switch (timing.kind) {
    case 'asNeeded':
      return 'As needed';
    case 'daily':
      return `Every day at ${formatList(timing.times)}`;
    case 'interval': {
      const interval = timing.intervalDays === 1 ? 'day' : `${timing.intervalDays} days`;
      return `Every ${interval} at ${formatList(timing.times)}`;
    }
    case 'weekdays': {
      const weekdays = WEEKDAY_NAMES.filter((_, index) => timing.weekdays.includes(index + 1));
      return `${formatList(weekdays)} at ${formatList(timing.times)}`;
    }
  }
}

export function formatRegimen({ dose, timing }: Regimen, { schedule }: Medication): string {
  return joinDetails(dose, timing ? formatTiming(timing) : schedule);
}

/** Returns "56 of 60", "56 of 60 + 2 extra", or "2 unscheduled" when no dose was due. */
export function formatGivenDoses(counts: DoseCounts): string {
  const { dueCount, givenCount, skippedCount, unscheduledCount } = counts;
  // "0 of 60" would read as missed doses for a family that does not record them.
  if (givenCount + skippedCount + unscheduledCount === 0) return 'none recorded';
  if (dueCount === 0) return `${formatNumber(unscheduledCount)} unscheduled`;
  const scheduled = `${formatNumber(givenCount)} of ${formatNumber(dueCount)}`;
  return unscheduledCount > 0
    ? `${scheduled} + ${formatNumber(unscheduledCount)} extra`
    : scheduled;
}
