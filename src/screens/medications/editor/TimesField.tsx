import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { MEDICATION_LIMITS } from '../../../../domain/medications/medication.ts';
import { AddButton } from '../../../components/AddButton';
import { FieldError } from '../../../components/forms/FieldError';
import { TimeField } from '../../../components/forms/TimeField';
import { Column } from '../../../components/layout/Column';
import { translate } from '../../../i18n/translate';
import type { MedicationFormControl } from './medicationFormSchema';

export function TimesField({ control }: { control: MedicationFormControl }): ReactElement {
  const { field, fieldState } = useController({ control, name: 'timing.times' });
  const times = field.value;

  function setTime(changedIndex: number, changedTime: string): void {
    field.onChange(times.map((time, index) => (index === changedIndex ? changedTime : time)));
  }

  function removeTime(removedIndex: number): void {
    field.onChange(times.filter((_, index) => index !== removedIndex));
  }

  return (
    <Column gap="xs">
      {times.map((time, index) => (
        <TimeField
          key={index}
          label={translate('medications.editor.time', { number: index + 1 })}
          value={time}
          onChange={(changedTime) => setTime(index, changedTime)}
          onClear={times.length > 1 ? () => removeTime(index) : undefined}
        />
      ))}
      <FieldError message={fieldState.error?.message} />
      {times.length < MEDICATION_LIMITS.timeCount && !times.includes(null) && (
        <AddButton
          label={translate('medications.editor.addTime')}
          onPress={() => field.onChange([...times, null])}
        />
      )}
    </Column>
  );
}
