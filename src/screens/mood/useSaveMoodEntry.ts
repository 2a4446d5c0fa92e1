import { StackActions, useNavigation } from '@react-navigation/native';
import type { MoodSymptomEntry } from '../../../domain/wellbeing/moodSymptomEntry.ts';
import { hasSevereSymptom } from '../../../domain/wellbeing/scales.ts';
import { requestConfirmation } from '../../components/overlays/confirmationStore';
import { playSaveHaptic } from '../../components/playSaveHaptic';
import { translate } from '../../i18n/translate';
import { useRecordWriter } from '../../services/data/useRecordWriter';
import type { LocalRecord } from '../../storage/recordTypes';

/** Saves, opens the Timeline, and offers the emergency card when the entry has become severe. */
export function useSaveMoodEntry(
  editedEntry: LocalRecord<'mood-symptom-entries'> | undefined,
  leaveScreen: (navigate: () => void) => void,
): (fields: MoodSymptomEntry) => Promise<void> {
  const navigation = useNavigation();
  const { saveRecord } = useRecordWriter();

  return async function saveMoodEntry(fields) {
    await saveRecord('mood-symptom-entries', fields, editedEntry?.id);
    playSaveHaptic();

    const isNewlySevere =
      hasSevereSymptom(fields.symptoms) && !hasSevereSymptom(editedEntry?.symptoms ?? []);
    const shouldOpenCard =
      isNewlySevere &&
      (await requestConfirmation({
        title: translate('mood.emergencyOffer.title'),
        message: translate('mood.emergencyOffer.message'),
        confirmLabel: translate('mood.emergencyOffer.confirm'),
        cancelLabel: translate('mood.emergencyOffer.cancel'),
      }));

    leaveScreen(() => navigation.dispatch(StackActions.popTo('Timeline')));
    if (shouldOpenCard) navigation.navigate('EmergencyCard');
  };
}
