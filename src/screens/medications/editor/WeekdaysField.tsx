import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { Field } from '../../../components/forms/Field';
import { translate } from '../../../i18n/translate';
import { formatWeekday } from '../../../services/medications/formatSchedule';
import type { MedicationFormControl } from './medicationFormSchema';

const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export function WeekdaysField({ control }: { control: MedicationFormControl }): ReactElement {
  const { field, fieldState } = useController({ control, name: 'timing.weekdays' });
  const weekdays = field.value;

  function toggleWeekday(weekday: number): void {
    const otherWeekdays = weekdays.filter((other) => other !== weekday);
    field.onChange(weekdays.includes(weekday) ? otherWeekdays : [...weekdays, weekday]);
  }

  return (
    <Field label={translate('medications.editor.weekdays')} error={fieldState.error?.message}>
      <ChipRow wrap>
        {ISO_WEEKDAYS.map((weekday) => (
          <Chip
            key={weekday}
            label={formatWeekday(weekday, 'shortWeekday')}
            accessibilityLabel={formatWeekday(weekday, 'weekday')}
            isSelected={weekdays.includes(weekday)}
            onPress={() => toggleWeekday(weekday)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}
