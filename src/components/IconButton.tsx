import type { ReactElement } from 'react';
import { createThemedStyles } from '../design/theme';
import { RADIUS, SIZE } from '../design/tokens';
import type { TextColor } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import type { PressHandler } from './usePressHandler';

type IconButtonProps = {
  icon: IconName;
  label: string;
  onPress: PressHandler;
  variant?: 'outlined' | 'raised' | 'filled' | 'plain';
  color?: TextColor;
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  color = variant === 'filled' ? 'buttonText' : 'text',
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled}
      aria-label={label}
      style={[styles.button, variant !== 'plain' && styles[variant]]}
    >
      <Icon name={icon} color={color} size={21} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outlined: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  raised: { backgroundColor: colors.raised },
  filled: { backgroundColor: colors.buttonFill },
}));
