import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LocalDate } from '../../../domain/dates/dateTypes.ts';
import { SectionLabel } from '../../components/SectionLabel';
import { SPACING } from '../../design/tokens';
import { formatDate, formatRelativeDate } from '../../i18n/formatDate';
import { joinDetails } from '../../i18n/joinDetails';
import { translate } from '../../i18n/translate';
import { useRecords } from '../../services/data/useRecords';

type TimelineDayHeadingProps = { date: LocalDate; isFirst: boolean };

export function TimelineDayHeading({ date, isFirst }: TimelineDayHeadingProps): ReactElement {
  const status = useRecords('day-statuses', { from: date, to: date }).data?.[0]?.status;

  return (
    <View style={[styles.heading, isFirst && styles.first]}>
      <SectionLabel
        label={formatRelativeDate(date, 'weekday')}
        detail={joinDetails(
          status && translate(`nutrition.dayStatuses.${status}`),
          formatDate(date),
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.lg, paddingBottom: SPACING.xs },
  first: { paddingTop: SPACING.sm },
});
