import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { FormTextField, type FormBinding } from '../../components/forms/FormTextField';
import type { TextFieldProps } from '../../components/forms/TextField';
import { FONT_FAMILY, TYPOGRAPHY } from '../../design/tokens';

/** Takes an invite code or a password reset code. */
export function FormCodeField<Values extends FieldValues, Output>(
  fieldProps: FormBinding<Values, Output> & TextFieldProps,
): ReactElement {
  return (
    <FormTextField
      autoFocus
      autoCapitalize="characters"
      autoComplete="one-time-code"
      autoCorrect={false}
      maxFontSizeMultiplier={1.3}
      inputStyle={styles.code}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  // No lineHeight: in a single-line iOS input it shifts the text off center.
  code: {
    fontFamily: FONT_FAMILY.bold,
    fontSize: TYPOGRAPHY.largeNumber.fontSize,
    letterSpacing: 4,
    textAlign: 'center',
  },
});
