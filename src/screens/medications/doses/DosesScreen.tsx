import type { ReactElement } from 'react';
import { AddButton } from '../../../components/AddButton';
import { Button } from '../../../components/Button';
import { ScreenLayout } from '../../../components/layout/ScreenLayout';
import { StackHeader } from '../../../components/layout/StackHeader';
import { translate } from '../../../i18n/translate';
import type { StackScreenProps } from '../../../navigation/routeTypes';
import { useCurrentProfile } from '../../../services/data/useCurrentProfile';
import { useToday } from '../../../services/diary/useToday';
import { useDayDoses } from '../../../services/medications/useDayDoses';
import { useSyncNow } from '../../../services/sync/useSyncNow';
import { QueryView } from '../../shared/QueryView';
import { SyncBanner } from '../../shared/SyncBanner';
import { MedicationChangeNotices } from '../MedicationChangeNotices';
import { useSyncOnFocus } from '../useSyncOnFocus';
import { DayDoseList } from './DayDoseList';
import { DayStepper } from './DayStepper';
import { DoseFreshness } from './DoseFreshness';
import { YesterdayDosesNotice } from './YesterdayDosesNotice';

export function DosesScreen({ navigation, route }: StackScreenProps<'Doses'>): ReactElement {
  const profile = useCurrentProfile();
  const today = useToday();
  const syncNow = useSyncNow();
  const date = route.params?.date ?? today;
  const query = useDayDoses(date);
  const hasMedications = Boolean(query.data?.medications.length);
  useSyncOnFocus();

  return (
    <ScreenLayout
      header={<StackHeader title={translate('medications.doses.title')} subtitle={profile.name} />}
      onRefresh={syncNow}
      footer={
        hasMedications && (
          <Button
            variant="secondary"
            icon="add"
            label={translate('medications.doses.add')}
            onPress={() => navigation.navigate('DoseEditor', { date })}
          />
        )
      }
    >
      <DayStepper
        date={date}
        today={today}
        onChange={(nextDate) => navigation.setParams({ date: nextDate, time: undefined })}
      />
      <SyncBanner />
      <MedicationChangeNotices />
      {date === today && <YesterdayDosesNotice />}
      <DoseFreshness />
      <QueryView query={query}>
        {(day) => <DayDoseList day={day} reminderTime={route.params?.time} />}
      </QueryView>
      {hasMedications && (
        <AddButton
          label={translate('medications.doses.addMedication')}
          onPress={() => navigation.navigate('MedicationEditor')}
        />
      )}
    </ScreenLayout>
  );
}
