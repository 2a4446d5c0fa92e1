import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getTintColor } from '../design/colors';
import { createThemedStyles } from '../design/theme';
import { SIZE, SPACING } from '../design/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import type { PressHandler } from './usePressHandler';

type ChipProps = {
  label: string;
  onPress: PressHandler;
  /** Omit for a chip that performs an action. */
  isSelected?: boolean;
  /** `radio` when selecting this chip deselects its siblings. */
  selectionRole?: 'checkbox' | 'radio';
  icon?: IconName;
  accessibilityLabel?: string;
};

export function Chip({
  label,
  onPress,
  isSelected,
  selectionRole = 'checkbox',
  icon,
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      onPress={onPress}
      role={isSelected === undefined ? 'button' : selectionRole}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color="accent" />}
        <AppText
          variant={isSelected ? 'bodyStrong' : 'body'}
          color={isSelected ? 'accent' : 'text'}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { minHeight: SIZE.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    minHeight: 38,
    minWidth: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxs + 2,
    paddingHorizontal: SPACING.sm + 2,
    paddingVertical: SPACING.xxs,
    borderRadius: SPACING.xl,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: getTintColor(colors, 'accent', 0.1) },
}));
