import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { SPACING } from '../../design/tokens';
import { AppText } from '../AppText';
import { FieldError } from './FieldError';

export type FieldProps = {
  label: string;
  /** The label stays the control's accessible name. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  /** Marks the control as invalid, and leaves the message to a wider `FieldError`. */
  isErrorHidden?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** Places a label above a control, and its error or hint below. */
export function Field({
  label,
  isLabelHidden = false,
  hint,
  error,
  isErrorHidden = false,
  style,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && <AppText variant="secondary">{label}</AppText>}
      {children}
      {!isErrorHidden && <FieldError message={error} />}
      {hint && !error ? <AppText variant="caption">{hint}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xxs + 2 },
});
