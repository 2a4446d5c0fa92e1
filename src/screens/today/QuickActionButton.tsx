import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import type { IconName } from '../../components/Icon';
import { IconBox } from '../../components/IconBox';
import { Column } from '../../components/layout/Column';
import { Touchable } from '../../components/Touchable';
import { useIsLargeTextLayout } from '../../components/useIsLargeTextLayout';
import { useScaledWindowWidth } from '../../components/useScaledWindowWidth';
import type { Tone } from '../../design/colors';
import { createThemedStyles } from '../../design/theme';
import { RADIUS, SPACING } from '../../design/tokens';

type QuickActionButtonProps = {
  label: string;
  detail?: string | null;
  icon: IconName;
  tone: Tone;
  onPress: () => void;
};

/** Below this window width, at the default font size, the longest label needs more than a third. */
const MIN_EQUAL_COLUMNS_WIDTH = 375;

export function QuickActionButton({
  label,
  detail,
  icon,
  tone,
  onPress,
}: QuickActionButtonProps): ReactElement {
  const styles = useStyles();
  const scaledWidth = useScaledWindowWidth();
  const hasEqualColumns = scaledWidth >= MIN_EQUAL_COLUMNS_WIDTH;
  const isLargeText = useIsLargeTextLayout();
  const align = isLargeText ? 'left' : 'center';

  return (
    <Touchable
      onPress={onPress}
      style={[
        styles.button,
        hasEqualColumns && styles.equalColumn,
        isLargeText && styles.fullWidthRow,
      ]}
    >
      <IconBox icon={icon} tone={tone} />
      <Column fill={isLargeText}>
        <AppText variant="secondaryStrong" align={align}>
          {label}
        </AppText>
        {detail ? (
          <AppText variant="caption" align={align}>
            {detail}
          </AppText>
        ) : null}
      </Column>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexGrow: 1,
    minWidth: '27%',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.xxs,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  equalColumn: { flexBasis: 0 },
  fullWidthRow: { flexBasis: '100%', flexDirection: 'row', paddingHorizontal: SPACING.xs },
}));
