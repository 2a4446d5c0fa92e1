import { Fragment, type ReactElement } from 'react';
import type { LocalTime } from '../../../../domain/dates/dateTypes.ts';
import { getDoseKey } from '../../../../domain/medications/dayDoses.ts';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { ListCard } from '../../../components/ListCard';
import { SectionLabel } from '../../../components/SectionLabel';
import { SkeletonCard } from '../../../components/SkeletonCard';
import { formatLocalTime } from '../../../i18n/formatDate';
import { translate } from '../../../i18n/translate';
import type { MedicationDay } from '../../../services/medications/useDayDoses';
import { useHasCompletedFirstPull } from '../../../services/sync/useHasCompletedFirstPull';
import { NoMedicationsState } from '../NoMedicationsState';
import { DoseEntryRow } from './DoseEntryRow';
import { DoseProgress } from './DoseProgress';
import { ScheduledDoseRow } from './ScheduledDoseRow';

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

  if (scheduled.length + unscheduled.length === 0) {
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
        <Fragment key={time}>
          <SectionLabel
            label={formatLocalTime(time)}
            trailing={
              time === reminderTime && (
                <Badge
                  tone="accent"
                  icon="notifications-outline"
                  label={translate('medications.doses.fromReminder')}
                />
              )
            }
          />
          <ListCard>
            {scheduled
              .filter((dose) => dose.scheduledTime === time)
              .map((dose) => (
                <ScheduledDoseRow key={getDoseKey(dose)} dose={dose} />
              ))}
          </ListCard>
        </Fragment>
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
