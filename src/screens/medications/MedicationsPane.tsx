import type { ReactElement } from 'react';
import { useToday } from '../../services/diary/useToday';
import { useDayDoses } from '../../services/medications/useDayDoses';
import { QueryView } from '../shared/QueryView';
import { TodayDosesCard } from './doses/TodayDosesCard';
import { MedicationLists } from './MedicationLists';

export function MedicationsPane(): ReactElement {
  const today = useToday();
  const query = useDayDoses(today);

  return (
    <QueryView query={query}>
      {(day) => (
        <>
          {day.scheduled.length + day.unscheduled.length > 0 && <TodayDosesCard day={day} />}
          <MedicationLists medications={day.medications} today={today} />
        </>
      )}
    </QueryView>
  );
}
