import { useEffect, type ReactElement } from 'react';
import type { LocalDate } from '../../../domain/dates/dateTypes.ts';
import { findLimitSetOnDate, type LimitSet } from '../../../domain/profiles/limitSet.ts';
import { Banner } from '../../components/Banner';
import { formatDate } from '../../i18n/formatDate';
import { translate } from '../../i18n/translate';
import { useCurrentProfile } from '../../services/data/useCurrentProfile';
import { useLocalSetting } from '../../services/data/useLocalSetting';
import { useToday } from '../../services/diary/useToday';

/**
 * Announces that the limit set in force was deleted. A deleted record keeps neither content nor
 * editor, so this phone stores the `effectiveFrom` of the last set that it displayed.
 */
export function LimitDeletionNotice({
  limitSets,
}: {
  limitSets: readonly LimitSet[];
}): ReactElement | null {
  const profile = useCurrentProfile();
  const currentDate = findLimitSetOnDate(limitSets, useToday())?.effectiveFrom ?? null;
  const [displayedDate, setDisplayedDate] = useLocalSetting<LocalDate | null>(
    `displayedLimitSetDate/${profile.id}`,
    null,
  );
  const isDeleted =
    displayedDate !== null &&
    !limitSets.some(({ effectiveFrom }) => effectiveFrom === displayedDate);

  useEffect(() => {
    if (isDeleted || displayedDate === currentDate) return;
    // A failed write is repeated at the next launch.
    setDisplayedDate(currentDate).catch(() => undefined);
  }, [isDeleted, displayedDate, currentDate, setDisplayedDate]);

  if (!isDeleted) return null;
  return (
    <Banner
      tone="violet"
      icon="options-outline"
      title={translate('today.limitChange.deletedTitle', { date: formatDate(displayedDate) })}
      message={
        currentDate
          ? translate('today.limitChange.earlierApply', { date: formatDate(currentDate) })
          : translate('today.limitChange.noneApply')
      }
      onDismiss={() => setDisplayedDate(currentDate)}
    />
  );
}
