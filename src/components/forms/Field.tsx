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
  style?: StyleProp<ViewStyle>;
};

/** Places a label above a control, and its error or hint below. */
export function Field({
  label,
  isLabelHidden = false,
  hint,
  error,
  style,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && <AppText variant="secondary">{label}</AppText>}
      {children}
      <FieldError message={error} />
      {hint && !error ? <AppText variant="caption">{hint}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xxs + 2 },
});
