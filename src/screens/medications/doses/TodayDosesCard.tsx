import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getDoseKey } from '../../../../domain/medications/dayDoses.ts';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { Column } from '../../../components/layout/Column';
import { ListRow } from '../../../components/ListRow';
import { SPACING } from '../../../design/tokens';
import { translate } from '../../../i18n/translate';
import type { MedicationDay } from '../../../services/medications/useDayDoses';
import { DoseEntryRow } from './DoseEntryRow';
import { DoseFreshness } from './DoseFreshness';
import { DoseProgress } from './DoseProgress';
import { ScheduledDoseRow } from './ScheduledDoseRow';

export function TodayDosesCard({ day }: { day: MedicationDay }): ReactElement {
  const navigation = useNavigation();

  return (
    <Card style={styles.card}>
      <DoseProgress label={translate('medications.doses.today')} day={day} />
      <Column>
        {day.scheduled.map((dose) => (
          <ScheduledDoseRow key={getDoseKey(dose)} dose={dose} isCompact />
        ))}
        {day.unscheduled.map((entry) => (
          <DoseEntryRow key={entry.id} entry={entry} />
        ))}
        <View style={styles.freshness}>
          <DoseFreshness />
        </View>
        <Divider />
        <ListRow
          title={translate('medications.doses.seeAll')}
          onPress={() => navigation.navigate('Doses')}
        />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.xxs, gap: SPACING.xxs },
  freshness: { paddingBottom: SPACING.xs },
});
