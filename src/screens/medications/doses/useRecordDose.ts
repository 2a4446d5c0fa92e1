import { useRef } from 'react';
import { createDoseEntry, type DueDose } from '../../../../domain/medications/dayDoses.ts';
import type { DoseStatus } from '../../../../domain/medications/doseEntry.ts';
import { showToast } from '../../../components/overlays/toastStore';
import { playSaveHaptic } from '../../../components/playSaveHaptic';
import { translate } from '../../../i18n/translate';
import { useRecordWriter } from '../../../services/data/useRecordWriter';

/** Returns a function that records `dose` once, and offers Undo. */
export function useRecordDose(dose: DueDose): (status: DoseStatus) => Promise<void> {
  const { saveRecord, deleteRecord } = useRecordWriter();
  // The buttons stay mounted from the write until the list reloads, and can receive a second tap.
  const isRecordedRef = useRef(false);

  return async (status) => {
    if (isRecordedRef.current) return;
    isRecordedRef.current = true;
    try {
      const id = await saveRecord('dose-entries', createDoseEntry(dose, status, new Date()));
      playSaveHaptic();
      showToast({
        message: translate(`medications.doses.marked.${status}`, { name: dose.medicationName }),
        action: {
          label: translate('common.undo'),
          onPress: () => deleteRecord('dose-entries', id),
        },
      });
    } catch (error) {
      isRecordedRef.current = false;
      throw error;
    }
  };
}
