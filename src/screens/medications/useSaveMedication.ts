import { toLocalDate } from '../../../domain/dates/localDate.ts';
import { MEDICATION_LIMITS, type Medication } from '../../../domain/medications/medication.ts';
import {
  exceedsRevisionLimit,
  type EditContext,
} from '../../../domain/medications/medicationEdits.ts';
import { hasRevisionAt } from '../../../domain/medications/medicationHistory.ts';
import { showToast } from '../../components/overlays/toastStore';
import { translate } from '../../i18n/translate';
import { useRecordWriter } from '../../services/data/useRecordWriter';
import { useCurrentUser } from '../../services/session/useCurrentUser';
import { useOwnChangeTimes } from './useOwnChangeTimes';

type SaveMedication = (
  buildMedication: (context: EditContext) => Medication,
  medicationId?: string,
) => Promise<string | null>;

/** Saves an edit made now by the signed-in user. Resolves to the id, or to null when refused. */
export function useSaveMedication(): SaveMedication {
  const { saveRecord } = useRecordWriter();
  const user = useCurrentUser();
  const { rememberChange } = useOwnChangeTimes();

  return async function saveMedication(buildMedication, medicationId) {
    const now = new Date();
    const context = { today: toLocalDate(now), now: now.toISOString(), userId: user.id };
    const medication = buildMedication(context);
    if (exceedsRevisionLimit(medication)) {
      const count = MEDICATION_LIMITS.revisionCount;
      showToast({ message: translate('medications.historyFull', { count }), tone: 'error' });
      return null;
    }

    const id = await saveRecord('medications', medication, medicationId);
    if (medicationId && hasRevisionAt(medication, context.now))
      await rememberChange(id, context.now);
    return id;
  };
}
