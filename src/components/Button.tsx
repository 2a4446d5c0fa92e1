import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { getTintColor } from '../design/colors';
import { createThemedStyles, useColors } from '../design/theme';
import { RADIUS, SIZE, SPACING } from '../design/tokens';
import { AppText, type TextColor } from './AppText';
import { Icon, type IconName } from './Icon';
import { useConfirmationStore } from './overlays/confirmationStore';
import { Touchable } from './Touchable';
import { useIsLargeTextLayout } from './useIsLargeTextLayout';
import { usePressHandler, type PressHandler } from './usePressHandler';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'link' | 'dangerLink';

type ButtonProps = {
  label: string;
  onPress: PressHandler;
  variant?: ButtonVariant;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Shows progress for work that `onPress` does not return as a promise. */
  isBusy?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

const LABEL_COLORS: Record<ButtonVariant, TextColor> = {
  primary: 'buttonText',
  secondary: 'text',
  danger: 'error',
  link: 'accent',
  dangerLink: 'error',
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = variant === 'link' || variant === 'dangerLink',
  isDisabled = false,
  isBusy = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { handlePress, isRunning } = usePressHandler(onPress);
  // A handler that awaits a confirmation is waiting for the user, and not working.
  const isAwaitingAnswer = useConfirmationStore(
    (state) => isRunning && state.confirmation !== null,
  );
  const showsProgress = (isRunning && !isAwaitingAnswer) || isBusy;
  // Large text gets the width of the decorative icon.
  const showsIcon = !useIsLargeTextLayout() && !showsProgress;
  const color = LABEL_COLORS[variant];

  return (
    <Touchable
      onPress={handlePress}
      disabled={isDisabled}
      aria-label={accessibilityLabel}
      aria-busy={showsProgress}
      style={[styles.button, isCompact && styles.compact, styles[variant], style]}
    >
      {showsProgress && <ActivityIndicator color={colors[color]} size="small" aria-hidden />}
      {icon && showsIcon && <Icon name={icon} size={18} color={color} />}
      <AppText variant={isCompact ? 'bodyStrong' : 'header'} color={color} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: SIZE.button,
    minWidth: SIZE.touchTarget,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.xxs,
    borderRadius: RADIUS.pill,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  compact: { minHeight: SIZE.touchTarget, paddingHorizontal: SPACING.md },
  primary: { backgroundColor: colors.buttonFill },
  secondary: { borderWidth: 1, borderColor: colors.inputOutline },
  danger: {
    borderWidth: 1,
    borderColor: colors.error,
    backgroundColor: getTintColor(colors, 'error'),
  },
  link: { paddingHorizontal: 0 },
  dangerLink: { paddingHorizontal: 0 },
}));
