import { toLocalDate } from '../../../domain/dates/localDate.ts';
import type { Medication } from '../../../domain/medications/medication.ts';
import type { EditContext } from '../../../domain/medications/medicationEdits.ts';
import { useRecordWriter } from '../data/useRecordWriter';
import { useCurrentUser } from '../session/useCurrentUser';

type SaveMedication = (
  buildMedication: (context: EditContext) => Medication,
  medicationId?: string,
) => Promise<string>;

/** Saves an edit made now by the signed-in user, and resolves to the medication's id. */
export function useSaveMedication(): SaveMedication {
  const { saveRecord } = useRecordWriter();
  const user = useCurrentUser();

  return (buildMedication, medicationId) => {
    const now = new Date();
    const context = { today: toLocalDate(now), now: now.toISOString(), userId: user.id };
    return saveRecord('medications', buildMedication(context), medicationId);
  };
}
