import { useRef } from 'react';
import { createDoseEntry, type DueDose } from '../../../../domain/medications/dayDoses.ts';
import type { DoseStatus } from '../../../../domain/medications/doseEntry.ts';
import { showToast } from '../../../components/overlays/toastStore';
import { playSaveHaptic } from '../../../components/playSaveHaptic';
import { translate } from '../../../i18n/translate';
import { useRecordWriter } from '../../../services/data/useRecordWriter';
import { useDoseVerbs } from '../../../services/medications/useDoseVerbs';

/** Returns a function that records `doses` once, and offers Undo. */
export function useRecordDoses(doses: readonly DueDose[]): (status: DoseStatus) => Promise<void> {
  const { saveRecords, deleteRecords } = useRecordWriter();
  const verbs = useDoseVerbs();
  // The buttons stay mounted from the write until the list reloads, and can receive a second tap.
  const isRecordedRef = useRef(false);

  return async (status) => {
    if (isRecordedRef.current) return;
    isRecordedRef.current = true;
    try {
      const now = new Date();
      const ids = await saveRecords(
        doses.map((dose) => ({
          collection: 'dose-entries',
          fields: createDoseEntry(dose, status, now),
        })),
      );
      playSaveHaptic();
      showToast({
        message: translate(`medications.verbs.${verbs[status]}.marked`, {
          count: doses.length,
          name: doses[0]?.medicationName ?? '',
        }),
        action: {
          label: translate('common.undo'),
          onPress: () => deleteRecords('dose-entries', ids),
        },
      });
    } catch (error) {
      isRecordedRef.current = false;
      throw error;
    }
  };
}
