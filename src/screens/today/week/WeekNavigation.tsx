import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { LocalDate } from '../../../../domain/dates/dateTypes.ts';
import { addDays } from '../../../../domain/dates/localDate.ts';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/layout/Row';
import { SPACING } from '../../../design/tokens';
import { translate } from '../../../i18n/translate';
import { useToday } from '../../../services/diary/useToday';
import { DAYS_PER_WEEK } from './weekRange';

type WeekNavigationProps = { selectedDate: LocalDate; onSelectDate: (date: LocalDate) => void };

/** Appears only on a past day, which also signals that new entries will not be logged on today. */
export function WeekNavigation({
  selectedDate,
  onSelectDate,
}: WeekNavigationProps): ReactElement | null {
  const today = useToday();
  if (selectedDate === today) return null;

  const nextWeekDate = addDays(selectedDate, DAYS_PER_WEEK);
  return (
    <Row justify="space-between" style={styles.row}>
      <IconButton
        icon="chevron-back"
        variant="plain"
        color="secondaryText"
        label={translate('today.week.previous')}
        onPress={() => onSelectDate(addDays(selectedDate, -DAYS_PER_WEEK))}
      />
      <Button
        variant="link"
        label={translate('today.week.backToToday')}
        onPress={() => onSelectDate(today)}
      />
      <IconButton
        icon="chevron-forward"
        variant="plain"
        color="secondaryText"
        label={translate('today.week.next')}
        isDisabled={nextWeekDate > today}
        onPress={() => onSelectDate(nextWeekDate)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: -SPACING.xs },
});
