import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { Card } from '../../../components/Card';
import { FormDateField } from '../../../components/forms/FormDateField';
import { FormNumberField } from '../../../components/forms/FormNumberField';
import { TimeField } from '../../../components/forms/TimeField';
import { translate } from '../../../i18n/translate';
import { useToday } from '../../../services/diary/useToday';
import { RadioChipField } from '../RadioChipField';
import type { SampleFormOutput, SampleFormValues } from './sampleFormSchema';

type SampleScheduleCardProps = { control: Control<SampleFormValues, unknown, SampleFormOutput> };

const DAYS_PER_WEEK = 7;

const INTERVAL_OPTIONS = [1, 2, 4].map((count) => ({
  value: String(count * DAYS_PER_WEEK),
  label: translate('reminders.sample.weeks', { count }),
}));

export function SampleScheduleCard({ control }: SampleScheduleCardProps): ReactElement {
  const today = useToday();
  const { field: intervalField } = useController({ control, name: 'intervalDays' });
  const { field: timeField, fieldState } = useController({ control, name: 'time' });

  return (
    <Card>
      <RadioChipField
        label={translate('reminders.sample.repeat')}
        options={INTERVAL_OPTIONS}
        value={intervalField.value}
        onChange={intervalField.onChange}
      />
      <FormNumberField
        control={control}
        name="intervalDays"
        label={translate('reminders.sample.intervalDays')}
        inputMode="numeric"
      />
      <FormDateField
        control={control}
        name="firstDate"
        label={translate('reminders.sample.nextDate')}
        minimumDate={today}
      />
      <TimeField
        label={translate('common.time')}
        value={timeField.value}
        onChange={timeField.onChange}
        error={fieldState.error?.message}
      />
    </Card>
  );
}
