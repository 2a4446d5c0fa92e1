import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LocalDate } from '../../../../domain/dates/dateTypes.ts';
import { addDays } from '../../../../domain/dates/localDate.ts';
import type { DayDoses } from '../../../../domain/medications/dayDoses.ts';
import {
  countDoses,
  countUpcomingDoses,
  hasDoses,
  listMedicationDays,
} from '../../../../domain/medications/doseCounts.ts';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { SectionLabel } from '../../../components/SectionLabel';
import { translate } from '../../../i18n/translate';
import { mapQuery } from '../../../services/data/localQuery';
import { useRecords } from '../../../services/data/useRecords';
import { useLocalTime } from '../../../services/diary/useToday';
import type { StoredMedication } from '../../../services/medications/useDayDoses';
import { useDoseVerbs } from '../../../services/medications/useDoseVerbs';
import { QueryView } from '../../shared/QueryView';
import { CELL_PADDING, DoseDayCell } from './DoseDayCell';
import { formatDoseCounts } from './formatDoseCounts';

type RecentDosesCardProps = { medication: StoredMedication; today: LocalDate };

const DAY_COUNT = 30;

/** Omits the days before the first dose, which would fill a new medication's grid with dashes. */
function omitLeadingEmptyDays<Day extends DayDoses>(days: Day[]): Day[] {
  const firstIndex = days.findIndex(hasDoses);
  return firstIndex === -1 ? [] : days.slice(firstIndex);
}

export function RecentDosesCard({ medication, today }: RecentDosesCardProps): ReactElement {
  const verb = useDoseVerbs().given;
  const time = useLocalTime();
  const range = { from: addDays(today, 1 - DAY_COUNT), to: today };
  const query = mapQuery(useRecords('dose-entries', range), (entries) =>
    omitLeadingEmptyDays(listMedicationDays(medication, entries, range)),
  );

  function describeDays(days: (DayDoses & { date: LocalDate })[]): string {
    const todayDoses = days.find(({ date }) => date === today);
    const upcomingCount = todayDoses ? countUpcomingDoses(todayDoses, time) : 0;
    return formatDoseCounts(countDoses(days), { verb, upcomingCount });
  }

  return (
    <QueryView query={query}>
      {(days) => (
        <Card>
          <SectionLabel label={translate('medications.details.recentDoses')} />
          <AppText>{describeDays(days)}</AppText>
          {days.length > 0 && (
            <View style={styles.grid}>
              {days.map((day) => (
                <DoseDayCell
                  key={day.date}
                  date={day.date}
                  counts={countDoses([day])}
                  description={describeDays([day])}
                />
              ))}
            </View>
          )}
        </Card>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
});
