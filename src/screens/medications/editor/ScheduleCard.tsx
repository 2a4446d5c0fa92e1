import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Card } from '../../../components/Card';
import { FormDateField } from '../../../components/forms/FormDateField';
import { FormNumberField } from '../../../components/forms/FormNumberField';
import { SectionLabel } from '../../../components/SectionLabel';
import { translate } from '../../../i18n/translate';
import { RadioChipField } from '../RadioChipField';
import type { MedicationFormControl } from './medicationFormSchema';
import { TimesField } from './TimesField';
import { TIMING_KINDS } from './timingSchema';
import { WeekdaysField } from './WeekdaysField';

type ScheduleCardProps = {
  control: MedicationFormControl;
  /** The text of a schedule that has no structured timing. */
  writtenSchedule?: string;
};

const KIND_OPTIONS = TIMING_KINDS.map((kind) => ({
  value: kind,
  label: translate(`medications.editor.kinds.${kind}`),
}));

export function ScheduleCard({ control, writtenSchedule }: ScheduleCardProps): ReactElement {
  const { field, fieldState } = useController({ control, name: 'timing.kind' });
  const kind = field.value;

  return (
    <Card>
      <SectionLabel label={translate('medications.editor.schedule')} />
      <RadioChipField
        label={translate('medications.editor.schedule')}
        isLabelHidden
        hint={
          writtenSchedule &&
          translate('medications.editor.writtenSchedule', { schedule: writtenSchedule })
        }
        error={fieldState.error?.message}
        options={KIND_OPTIONS}
        value={kind}
        onChange={field.onChange}
      />
      {kind === 'weekdays' && <WeekdaysField control={control} />}
      {kind === 'interval' && (
        <>
          <FormNumberField
            control={control}
            name="timing.intervalDays"
            label={translate('medications.editor.intervalDays')}
            inputMode="numeric"
          />
          <FormDateField
            control={control}
            name="timing.firstDate"
            label={translate('medications.editor.firstDate')}
          />
        </>
      )}
      {kind !== null && kind !== 'asNeeded' && <TimesField control={control} />}
    </Card>
  );
}
