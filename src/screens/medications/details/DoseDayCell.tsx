import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { LocalDate } from '../../../../domain/dates/dateTypes.ts';
import type { DoseCounts } from '../../../../domain/medications/doseCounts.ts';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/layout/Row';
import { Touchable } from '../../../components/Touchable';
import { getTintColor } from '../../../design/colors';
import { createThemedStyles } from '../../../design/theme';
import { SIZE, SPACING } from '../../../design/tokens';
import { formatDate } from '../../../i18n/formatDate';

type DoseDayCellProps = { date: LocalDate; counts: DoseCounts; description: string };

export const CELL_PADDING = 2;

/** Above this font scale, a row holds three cells in place of five. */
const MAX_COMPACT_FONT_SCALE = 1.2;

/** Returns "1/2", "+1" for an unscheduled dose, both, or a dash for a day without doses. */
function formatCellCounts({ dueCount, givenCount, unscheduledCount }: DoseCounts): string {
  const scheduledText = dueCount > 0 ? `${givenCount}/${dueCount}` : '';
  const unscheduledText = unscheduledCount > 0 ? `+${unscheduledCount}` : '';
  return scheduledText + unscheduledText || '–';
}

export function DoseDayCell({ date, counts, description }: DoseDayCellProps): ReactElement {
  const navigation = useNavigation();
  const styles = useStyles();
  const isWide = useWindowDimensions().fontScale > MAX_COMPACT_FONT_SCALE;
  const { dueCount, givenCount, duplicateCount, unscheduledCount } = counts;
  const isComplete = givenCount === dueCount && givenCount + unscheduledCount > 0;

  return (
    <View style={[styles.slot, isWide && styles.wideSlot]}>
      <Touchable
        aria-label={`${formatDate(date, 'weekdayDayMonth')}: ${description}`}
        onPress={() => navigation.navigate('Doses', { date })}
        style={[styles.cell, dueCount > 0 && styles.due, isComplete && styles.complete]}
      >
        <AppText variant="caption" align="center">
          {formatDate(date, 'dayMonth')}
        </AppText>
        <Row gap="xxs">
          <AppText variant="secondaryStrong" color={isComplete ? 'accent' : 'text'}>
            {formatCellCounts(counts)}
          </AppText>
          {duplicateCount > 0 && <Icon name="copy-outline" size={12} color="violet" />}
        </Row>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  slot: { width: '20%', padding: CELL_PADDING },
  wideSlot: { width: '33.3%' },
  cell: {
    flexGrow: 1,
    minHeight: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.xxs,
    borderRadius: SPACING.sm,
    borderWidth: 1,
    borderColor: colors.border,
  },
  due: { backgroundColor: colors.raised, borderColor: colors.inputOutline },
  complete: { backgroundColor: getTintColor(colors, 'accent'), borderColor: colors.card },
}));
