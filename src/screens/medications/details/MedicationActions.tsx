import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { setMedicationActive } from '../../../../domain/medications/medicationEdits.ts';
import { Button } from '../../../components/Button';
import { DeleteButton } from '../../../components/DeleteButton';
import { requestConfirmation } from '../../../components/overlays/confirmationStore';
import { requestDeletionConfirmation } from '../../../components/overlays/requestDeletionConfirmation';
import { playSaveHaptic } from '../../../components/playSaveHaptic';
import { joinDetails } from '../../../i18n/joinDetails';
import { translate } from '../../../i18n/translate';
import { useRecordWriter } from '../../../services/data/useRecordWriter';
import { formatSchedule } from '../../../services/medications/formatSchedule';
import type { StoredMedication } from '../../../services/medications/useDayDoses';
import { useSaveMedication } from '../useSaveMedication';

type MedicationActionsProps = { medication: StoredMedication; isStopped: boolean };

export function MedicationActions({ medication, isStopped }: MedicationActionsProps): ReactElement {
  const navigation = useNavigation();
  const saveMedication = useSaveMedication();
  const { deleteRecord } = useRecordWriter();
  const { id, name } = medication;
  const action = isStopped ? 'restart' : 'stop';

  async function toggleActive(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: translate(`medications.details.${action}Title`, { name }),
      message: translate(`medications.details.${action}Message`, {
        regimen: joinDetails(medication.dose, formatSchedule(medication)),
      }),
      confirmLabel: translate(`medications.details.${action}Confirm`),
    });
    if (!isConfirmed) return;
    const savedId = await saveMedication(
      (context) => setMedicationActive(medication, isStopped, context),
      id,
    );
    if (savedId !== null) playSaveHaptic();
  }

  async function deleteMedication(): Promise<void> {
    const isConfirmed = await requestDeletionConfirmation({
      title: translate('medications.details.deleteTitle', { name }),
      message: translate('medications.details.deleteMessage'),
    });
    if (!isConfirmed) return;
    await deleteRecord('medications', id);
    navigation.goBack();
  }

  return (
    <>
      <Button
        variant="secondary"
        label={translate(`medications.details.${action}`)}
        onPress={toggleActive}
      />
      <DeleteButton label={translate('medications.details.delete')} onPress={deleteMedication} />
    </>
  );
}
