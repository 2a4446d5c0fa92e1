import type { ReactElement } from 'react';
import type { LocalTime } from '../../../../domain/dates/dateTypes.ts';
import { getDoseKey, type ScheduledDose } from '../../../../domain/medications/dayDoses.ts';
import { Badge } from '../../../components/Badge';
import { ListCard } from '../../../components/ListCard';
import { SectionLabel } from '../../../components/SectionLabel';
import { formatLocalTime } from '../../../i18n/formatDate';
import { translate } from '../../../i18n/translate';
import type { StoredDoseEntry } from '../../../services/medications/useDayDoses';
import { MarkAllButton } from './MarkAllButton';
import { ScheduledDoseRow } from './ScheduledDoseRow';

type DoseTimeGroupProps = {
  time: LocalTime;
  doses: readonly ScheduledDose<StoredDoseEntry>[];
  isFromReminder: boolean;
};

/** The doses that are due at one time. */
export function DoseTimeGroup({ time, doses, isFromReminder }: DoseTimeGroupProps): ReactElement {
  const unrecorded = doses.filter(({ status }) => status === 'unrecorded');

  return (
    <>
      <SectionLabel
        label={formatLocalTime(time)}
        trailing={
          isFromReminder && (
            <Badge
              tone="accent"
              icon="notifications-outline"
              label={translate('medications.doses.fromReminder')}
            />
          )
        }
      />
      <ListCard>
        {doses.map((dose) => (
          <ScheduledDoseRow key={getDoseKey(dose)} dose={dose} />
        ))}
        {unrecorded.length > 1 && (
          <MarkAllButton key={unrecorded.map(getDoseKey).join()} time={time} doses={unrecorded} />
        )}
      </ListCard>
    </>
  );
}
