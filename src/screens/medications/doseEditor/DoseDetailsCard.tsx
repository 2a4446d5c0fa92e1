import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { Card } from '../../../components/Card';
import { DateTimeRow } from '../../../components/forms/DateTimeRow';
import { FormTextField } from '../../../components/forms/FormTextField';
import { translate } from '../../../i18n/translate';
import type { DoseFormValues } from './doseFormSchema';

export function DoseDetailsCard({ control }: { control: Control<DoseFormValues> }): ReactElement {
  const { field, fieldState } = useController({ control, name: 'recordedAt' });

  return (
    <Card>
      <DateTimeRow
        isInitiallyExpanded
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
      <FormTextField control={control} name="dose" label={translate('medications.editor.dose')} />
      <FormTextField
        control={control}
        name="note"
        label={translate('common.optionalNote')}
        multiline
      />
    </Card>
  );
}
