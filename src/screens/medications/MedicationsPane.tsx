import type { ReactElement } from 'react';
import { hasDoses } from '../../../domain/medications/doseCounts.ts';
import { useToday } from '../../services/diary/useToday';
import { useDayDoses } from '../../services/medications/useDayDoses';
import { QueryView } from '../shared/QueryView';
import { TodayDosesCard } from './doses/TodayDosesCard';
import { YesterdayDosesNotice } from './doses/YesterdayDosesNotice';
import { MedicationChangeNotices } from './MedicationChangeNotices';
import { MedicationLists } from './MedicationLists';
import { useSyncOnFocus } from './useSyncOnFocus';

export function MedicationsPane(): ReactElement {
  const today = useToday();
  const query = useDayDoses(today);
  useSyncOnFocus();

  return (
    <>
      <MedicationChangeNotices />
      <YesterdayDosesNotice />
      <QueryView query={query}>
        {(day) => (
          <>
            {hasDoses(day) && <TodayDosesCard day={day} />}
            <MedicationLists medications={day.medications} today={today} />
          </>
        )}
      </QueryView>
    </>
  );
}
