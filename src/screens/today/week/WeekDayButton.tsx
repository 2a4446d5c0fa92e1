import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { DaySummary } from '../../../../domain/diary/daySummary.ts';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { ProgressBar } from '../../../components/ProgressBar';
import { Touchable } from '../../../components/Touchable';
import { createThemedStyles } from '../../../design/theme';
import { RADIUS, SIZE, SPACING } from '../../../design/tokens';
import { formatDate } from '../../../i18n/formatDate';
import { useCurrentProfile } from '../../../services/data/useCurrentProfile';
import { useHasCompletedFirstPull } from '../../../services/sync/useHasCompletedFirstPull';
import { getDayIndicator } from './dayIndicator';

type WeekDayButtonProps = { day: DaySummary; isSelected: boolean; onPress: () => void };

export function WeekDayButton({ day, isSelected, onPress }: WeekDayButtonProps): ReactElement {
  const styles = useStyles();
  const profile = useCurrentProfile();
  const hasCompletedFirstPull = useHasCompletedFirstPull();
  const indicator = hasCompletedFirstPull ? getDayIndicator(day, profile) : null;
  const dateText = formatDate(day.date, 'weekdayDayMonth');

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={indicator ? `${dateText}, ${indicator.description}` : dateText}
      onPress={onPress}
      style={[styles.button, isSelected && styles.selected]}
    >
      <AppText variant="secondary" maxFontSizeMultiplier={1.4}>
        {formatDate(day.date, 'narrowWeekday')}
      </AppText>
      <AppText variant="bodyStrong" maxFontSizeMultiplier={1.4}>
        {Number(day.date.slice(-2))}
      </AppText>
      <View style={styles.indicator}>
        {indicator?.icon && <Icon name={indicator.icon} size={12} color={indicator.tone} />}
        <View style={styles.bar}>
          <ProgressBar fraction={indicator?.fraction ?? 0} tone={indicator?.tone} height={4} />
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flex: 1,
    minWidth: SIZE.touchTarget,
    alignItems: 'center',
    paddingVertical: SPACING.xxs + 1,
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: colors.page,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.card },
  indicator: { width: 28, height: 14, flexDirection: 'row', alignItems: 'center', gap: 2 },
  bar: { flex: 1 },
}));
