import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FormTextField, type FormBinding } from '../../components/forms/FormTextField';
import type { TextFieldProps } from '../../components/forms/TextField';
import { translate } from '../../i18n/translate';

export function FormEmailField<Values extends FieldValues, Output>(
  fieldProps: FormBinding<Values, Output> & Partial<TextFieldProps>,
): ReactElement {
  return (
    <FormTextField
      label={translate('auth.email')}
      inputMode="email"
      autoComplete="email"
      // iOS saves and fills a password only beside a username field.
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
