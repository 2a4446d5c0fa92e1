import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { LocalDate } from '../../../../domain/dates/dateTypes.ts';
import { Card } from '../../../components/Card';
import { FormDateField } from '../../../components/forms/FormDateField';
import { SectionLabel } from '../../../components/SectionLabel';
import { SwitchRow } from '../../../components/SwitchRow';
import { translate } from '../../../i18n/translate';
import type { MedicationFormControl } from './medicationFormSchema';

type PeriodCardProps = { control: MedicationFormControl; today: LocalDate };

export function PeriodCard({ control, today }: PeriodCardProps): ReactElement {
  const { field: activeField } = useController({ control, name: 'period.active' });
  const { field: stopDateField } = useController({ control, name: 'period.stopDate' });

  function setActive(isActive: boolean): void {
    const stopDate = stopDateField.value;
    const pastStopDate = stopDate !== null && stopDate < today ? stopDate : today;
    activeField.onChange(isActive);
    stopDateField.onChange(isActive ? null : pastStopDate);
  }

  return (
    <Card>
      <SectionLabel label={translate('medications.editor.dates')} />
      <FormDateField
        control={control}
        name="period.startDate"
        label={translate('medications.editor.startDate')}
        isOptional
      />
      <FormDateField
        control={control}
        name="period.stopDate"
        label={translate('medications.editor.stopDate')}
        hint={translate('medications.editor.stopDateHint')}
        isOptional
      />
      <SwitchRow
        title={translate('medications.editor.active')}
        subtitle={translate('medications.editor.activeHint')}
        isOn={activeField.value}
        onChange={setActive}
      />
    </Card>
  );
}
