import type { ReactElement } from 'react';
import type { LocalTime } from '../../../../domain/dates/dateTypes.ts';
import { hasDoses } from '../../../../domain/medications/doseCounts.ts';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { ListCard } from '../../../components/ListCard';
import { SectionLabel } from '../../../components/SectionLabel';
import { SkeletonCard } from '../../../components/SkeletonCard';
import { translate } from '../../../i18n/translate';
import type { MedicationDay } from '../../../services/medications/useDayDoses';
import { useHasCompletedFirstPull } from '../../../services/sync/useHasCompletedFirstPull';
import { NoMedicationsState } from '../NoMedicationsState';
import { DoseEntryRow } from './DoseEntryRow';
import { DoseProgress } from './DoseProgress';
import { DoseTimeGroup } from './DoseTimeGroup';

type DayDoseListProps = {
  day: MedicationDay;
  /** The doses of this time are listed first. */
  reminderTime?: LocalTime;
};

export function DayDoseList({ day, reminderTime }: DayDoseListProps): ReactElement {
  const { medications, scheduled, unscheduled } = day;
  const hasCompletedFirstPull = useHasCompletedFirstPull();
  const times = [...new Set(scheduled.map((dose) => dose.scheduledTime))].sort(
    (first, second) => Number(second === reminderTime) - Number(first === reminderTime),
  );

  if (!hasDoses(day)) {
    if (!hasCompletedFirstPull) return <SkeletonCard />;
    if (medications.length === 0) return <NoMedicationsState />;
    return (
      <EmptyState
        icon="medical-outline"
        tone="blue"
        title={translate('medications.doses.noneDueTitle')}
        message={translate('medications.doses.noneDueMessage')}
      />
    );
  }

  return (
    <>
      {scheduled.length > 0 && (
        <Card>
          <DoseProgress label={translate('medications.doses.scheduled')} day={day} />
        </Card>
      )}
      {times.map((time) => (
        <DoseTimeGroup
          key={time}
          time={time}
          doses={scheduled.filter((dose) => dose.scheduledTime === time)}
          isFromReminder={time === reminderTime}
        />
      ))}
      {unscheduled.length > 0 && (
        <>
          <SectionLabel label={translate('medications.doses.other')} />
          <ListCard>
            {unscheduled.map((entry) => (
              <DoseEntryRow key={entry.id} entry={entry} />
            ))}
          </ListCard>
        </>
      )}
    </>
  );
}
