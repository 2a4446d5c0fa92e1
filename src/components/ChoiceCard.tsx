import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { getTintColor } from '../design/colors';
import { createThemedStyles } from '../design/theme';
import { RADIUS, SIZE, SPACING } from '../design/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column } from './layout/Column';
import { Touchable } from './Touchable';
import type { PressHandler } from './usePressHandler';

type ChoiceCardProps = {
  title: string;
  description?: string;
  isSelected: boolean;
  onPress: PressHandler;
  style?: StyleProp<ViewStyle>;
};

/** One option of a single-choice question. */
export function ChoiceCard({
  title,
  description,
  isSelected,
  onPress,
  style,
}: ChoiceCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selected, style]}
    >
      <Column fill>
        <AppText variant="bodyStrong">{title}</AppText>
        {description ? <AppText variant="secondary">{description}</AppText> : null}
      </Column>
      {isSelected && <Icon name="checkmark-circle" size={22} color="accent" />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    minHeight: SIZE.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xxs,
    padding: SPACING.sm,
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: getTintColor(colors, 'accent', 0.1) },
}));
