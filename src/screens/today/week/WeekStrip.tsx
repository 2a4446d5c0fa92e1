import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { LocalDate } from '../../../../domain/dates/dateTypes.ts';
import type { DaySummary } from '../../../../domain/diary/daySummary.ts';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { translate } from '../../../i18n/translate';
import { WeekDayButton } from './WeekDayButton';
import { WeekNavigation } from './WeekNavigation';

type WeekStripProps = {
  days: readonly DaySummary[];
  selectedDate: LocalDate;
  onSelectDate: (date: LocalDate) => void;
};

export function WeekStrip({ days, selectedDate, onSelectDate }: WeekStripProps): ReactElement {
  return (
    <Column>
      <Row
        role="radiogroup"
        aria-label={translate('today.week.label')}
        align="stretch"
        justify="center"
        style={styles.days}
      >
        {days.map((day) => (
          <WeekDayButton
            key={day.date}
            day={day}
            isSelected={day.date === selectedDate}
            onPress={() => onSelectDate(day.date)}
          />
        ))}
      </Row>
      <WeekNavigation selectedDate={selectedDate} onSelectDate={onSelectDate} />
    </Column>
  );
}

const styles = StyleSheet.create({
  days: { columnGap: 0 },
});
