import type { DoseCounts } from '../../../../domain/medications/doseCounts.ts';
import { joinDetails } from '../../../i18n/joinDetails';
import { translate } from '../../../i18n/translate';

/** Returns text such as "27 of 30 given · 1 skipped · 2 not recorded". */
export function formatDoseCounts(counts: DoseCounts): string {
  const { dueCount, givenCount, skippedCount, duplicateCount, unscheduledCount } = counts;
  const otherCounts = {
    skippedCount,
    unrecordedCount: dueCount - givenCount - skippedCount,
    duplicateCount,
    unscheduledCount,
  };
  const describeCount = (name: keyof typeof otherCounts): string | false =>
    otherCounts[name] > 0 && translate(`medications.details.${name}`, { count: otherCounts[name] });

  const text = joinDetails(
    dueCount > 0 && translate('medications.doses.progress', { givenCount, dueCount }),
    describeCount('skippedCount'),
    describeCount('unrecordedCount'),
    describeCount('duplicateCount'),
    describeCount('unscheduledCount'),
  );
  return text || translate('medications.details.noDoses');
}
