import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FormTextField, type FormBinding } from './FormTextField';
import type { TextFieldProps } from './TextField';

/** The form holds the text as typed; a schema from `fieldSchemas` parses it. */
export function FormNumberField<Values extends FieldValues, Output>(
  fieldProps: FormBinding<Values, Output> & TextFieldProps,
): ReactElement {
  return <FormTextField inputMode="decimal" selectTextOnFocus maxLength={16} {...fieldProps} />;
}
