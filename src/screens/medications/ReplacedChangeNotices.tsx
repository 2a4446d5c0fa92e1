import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { hasRevisionAt } from '../../../domain/medications/medicationHistory.ts';
import { Banner } from '../../components/Banner';
import { joinDetails } from '../../i18n/joinDetails';
import { translate } from '../../i18n/translate';
import { formatSchedule } from '../../services/medications/formatSchedule';
import type { StoredMedication } from '../../services/medications/useDayDoses';
import { useOwnChangeTimes } from './useOwnChangeTimes';

function describeCurrentState(medication: StoredMedication): string {
  if (!medication.active) return translate('medications.notice.replacedStopped');
  const regimen = joinDetails(medication.dose, formatSchedule(medication));
  return translate('medications.notice.replacedActive', { regimen });
}

/** Warns of each change from this phone that a concurrent edit has overwritten. */
export function ReplacedChangeNotices({
  medications,
}: {
  medications: readonly StoredMedication[];
}): ReactElement[] {
  const navigation = useNavigation();
  const { changeTimes, forgetChange } = useOwnChangeTimes();

  return medications
    .filter((medication) => {
      const changedAt = changeTimes[medication.id];
      return changedAt !== undefined && !hasRevisionAt(medication, changedAt);
    })
    .map((medication) => (
      <Banner
        key={medication.id}
        tone="error"
        title={translate('medications.notice.replaced', { name: medication.name })}
        message={describeCurrentState(medication)}
        action={{
          label: translate('medications.notice.review'),
          onPress: () => navigation.navigate('Medication', { medicationId: medication.id }),
        }}
        onDismiss={() => forgetChange(medication.id)}
      />
    ));
}
