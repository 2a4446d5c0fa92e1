import type { ReactElement } from 'react';
import type { Medication } from '../../../../domain/medications/medication.ts';
import {
  listMedicationChanges,
  type MedicationChange,
} from '../../../../domain/medications/medicationHistory.ts';
import { Icon, type IconName } from '../../../components/Icon';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { SectionLabel } from '../../../components/SectionLabel';
import { formatDate } from '../../../i18n/formatDate';
import { joinDetails } from '../../../i18n/joinDetails';
import { translate } from '../../../i18n/translate';
import { formatChangedRegimen } from '../../../services/medications/formatSchedule';
import { useDescribeAuthor } from '../../records/useDescribeAuthor';

const CHANGE_ICONS: Record<MedicationChange['kind'], IconName> = {
  added: 'add-circle-outline',
  changed: 'swap-horizontal-outline',
  stopped: 'stop-circle-outline',
  restarted: 'play-circle-outline',
};

export function MedicationHistory({ medication }: { medication: Medication }): ReactElement | null {
  const describeAuthor = useDescribeAuthor();
  const changes = listMedicationChanges(medication);
  if (changes.length === 0) return null;

  return (
    <>
      <SectionLabel label={translate('medications.details.history')} />
      <ListCard>
        {changes.map((change) => {
          const { effectiveFrom, changedByUserId } = change.revision;
          return (
            <ListRow
              key={change.revisionIndex}
              leading={<Icon name={CHANGE_ICONS[change.kind]} size={22} color="secondaryText" />}
              title={translate(`medications.details.changeKinds.${change.kind}`, {
                date: formatDate(effectiveFrom),
              })}
              subtitle={joinDetails(
                change.kind !== 'stopped' && formatChangedRegimen(change),
                changedByUserId && describeAuthor(changedByUserId),
              )}
            />
          );
        })}
      </ListCard>
    </>
  );
}
