import type { ReactElement } from 'react';
import type { LocalDate } from '../../../../domain/dates/dateTypes.ts';
import { getPreSampleRange } from '../../../../domain/labs/labResult.ts';
import { SectionLabel } from '../../../components/SectionLabel';
import { translate } from '../../../i18n/translate';
import { useDaySummaries } from '../../../services/diary/useDaySummaries';
import { QueryView } from '../../shared/QueryView';
import { PreSampleDayCard } from './PreSampleDayCard';

export function PreSampleDiet({ takenAt }: { takenAt: LocalDate }): ReactElement {
  const daysQuery = useDaySummaries(getPreSampleRange(takenAt));

  return (
    <>
      <SectionLabel label={translate('labs.result.dietTitle')} />
      <QueryView query={daysQuery}>
        {(days) => days.map((day) => <PreSampleDayCard key={day.date} day={day} />)}
      </QueryView>
    </>
  );
}
