import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { DateField, type DateFieldProps } from './DateField';
import type { FormBinding } from './FormTextField';

type FormDateFieldProps = Omit<DateFieldProps, 'value' | 'onChange' | 'onClear'> & {
  isOptional?: boolean;
};

export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  isOptional = false,
  ...fieldProps
}: FormBinding<Values, Output> & FormDateFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateField
      value={field.value}
      onChange={field.onChange}
      onClear={isOptional ? () => field.onChange(null) : undefined}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}
