import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { translate } from '../../i18n/translate';
import { IconButton } from '../IconButton';
import { FormTextField, type FormBinding } from './FormTextField';
import type { TextFieldProps } from './TextField';

export function FormPasswordField<Values extends FieldValues, Output>(
  fieldProps: FormBinding<Values, Output> & TextFieldProps,
): ReactElement {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <FormTextField
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="current-password"
      trailingButton={
        <IconButton
          variant="plain"
          color="secondaryText"
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={translate(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...fieldProps}
    />
  );
}
