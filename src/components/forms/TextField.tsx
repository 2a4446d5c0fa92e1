import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useColors, useThemeName } from '../../design/theme';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Field, type FieldProps } from './Field';
import { useInputStyles } from './useInputStyles';

export type TextFieldProps = FieldProps &
  Omit<TextInputProps, 'style'> & {
    ref?: Ref<TextInput>;
    icon?: IconName;
    /** Text after the value, such as a unit or a character count. */
    suffix?: string;
    trailingButton?: ReactNode;
    inputStyle?: TextInputProps['style'];
  };

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  isErrorHidden,
  style,
  icon,
  suffix,
  trailingButton,
  inputStyle,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useInputStyles();
  const colors = useColors();
  const themeName = useThemeName();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Field
      label={label}
      isLabelHidden={isLabelHidden}
      hint={hint}
      error={error}
      isErrorHidden={isErrorHidden}
      style={style}
    >
      <View style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {icon && <Icon name={icon} color="secondaryText" />}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? suffix}
          maxFontSizeMultiplier={2}
          keyboardAppearance={themeName}
          placeholderTextColor={colors.secondaryText}
          cursorColor={colors.accent}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.text, inputProps.multiline && styles.multiline, inputStyle]}
          {...inputProps}
        />
        {suffix ? <AppText color="secondaryText">{suffix}</AppText> : null}
        {trailingButton ? <View style={styles.trailingButton}>{trailingButton}</View> : null}
      </View>
    </Field>
  );
}
