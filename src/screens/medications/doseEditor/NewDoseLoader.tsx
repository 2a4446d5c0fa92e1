import type { ReactElement } from 'react';
import type { LocalDate } from '../../../../domain/dates/dateTypes.ts';
import { translate } from '../../../i18n/translate';
import { useDayDoses } from '../../../services/medications/useDayDoses';
import { QueryScreen } from '../../shared/QueryScreen';
import { NewDoseForm } from './NewDoseForm';

type NewDoseLoaderProps = { date: LocalDate; medicationId?: string };

export function NewDoseLoader({ date, medicationId }: NewDoseLoaderProps): ReactElement {
  const query = useDayDoses(date);

  return (
    <QueryScreen title={translate('medications.doseEditor.addTitle')} query={query}>
      {(day) => <NewDoseForm day={day} date={date} initialMedicationId={medicationId} />}
    </QueryScreen>
  );
}
