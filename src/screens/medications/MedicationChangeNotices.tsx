import type { ReactElement } from 'react';
import { listMedicationChanges } from '../../../domain/medications/medicationHistory.ts';
import { formatDate } from '../../i18n/formatDate';
import { translate } from '../../i18n/translate';
import { formatChangedRegimen } from '../../services/medications/formatSchedule';
import { useMedications, type StoredMedication } from '../../services/medications/useDayDoses';
import { ChangeNotices, type ChangeNotice } from '../shared/ChangeNotices';
import { ReplacedChangeNotices } from './ReplacedChangeNotices';

function listNotices(medication: StoredMedication): ChangeNotice[] {
  const [change] = listMedicationChanges(medication);
  if (!change) return [];

  const { effectiveFrom, changedAt, changedByUserId, active } = change.revision;
  const message = active
    ? translate('medications.notice.regimen', {
        date: formatDate(effectiveFrom),
        regimen: formatChangedRegimen(change),
      })
    : translate('medications.notice.stoppedFrom', { date: formatDate(effectiveFrom) });
  const formatTitle = (author: string): string =>
    translate(`medications.notice.${change.kind}`, { author, name: medication.name });
  return [{ id: medication.id, changedAt, changedByUserId, formatTitle, message }];
}

/** Announces each medication's latest change, if another member made it or overwrote it. */
export function MedicationChangeNotices(): ReactElement {
  const medications = useMedications().data ?? [];
  return (
    <>
      <ReplacedChangeNotices medications={medications} />
      <ChangeNotices icon="medical-outline" notices={medications.flatMap(listNotices)} />
    </>
  );
}
