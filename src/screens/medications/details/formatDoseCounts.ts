import {
  countUnrecordedDoses,
  type DoseCounts,
} from '../../../../domain/medications/doseCounts.ts';
import { joinDetails } from '../../../i18n/joinDetails';
import { translate } from '../../../i18n/translate';
import type { DoseVerbs } from '../../../services/medications/useDoseVerbs';

/** Returns text such as "27 of 30 given · 1 skipped · 2 not recorded". */
export function formatDoseCounts(
  counts: DoseCounts,
  { verb, upcomingCount }: { verb: DoseVerbs['given']; upcomingCount: number },
): string {
  const { dueCount, givenCount, skippedCount, duplicateCount, unscheduledCount } = counts;
  const otherCounts = {
    skippedCount,
    unrecordedCount: countUnrecordedDoses(counts) - upcomingCount,
    upcomingCount,
    duplicateCount,
    unscheduledCount,
  };
  const describeCount = (name: keyof typeof otherCounts): string | false =>
    otherCounts[name] > 0 && translate(`medications.details.${name}`, { count: otherCounts[name] });

  const text = joinDetails(
    dueCount > 0 && translate(`medications.verbs.${verb}.progress`, { givenCount, dueCount }),
    describeCount('skippedCount'),
    describeCount('unrecordedCount'),
    describeCount('upcomingCount'),
    describeCount('duplicateCount'),
    describeCount('unscheduledCount'),
  );
  return text || translate('medications.details.noDoses');
}
