import type { ReactElement } from 'react';
import type { LocalDate } from '../../../../domain/dates/dateTypes.ts';
import { addDays } from '../../../../domain/dates/localDate.ts';
import { countDoses, listMedicationDays } from '../../../../domain/medications/doseCounts.ts';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/layout/Row';
import { SectionLabel } from '../../../components/SectionLabel';
import { formatDateRange } from '../../../i18n/formatDate';
import { translate } from '../../../i18n/translate';
import { mapQuery } from '../../../services/data/localQuery';
import { useRecords } from '../../../services/data/useRecords';
import type { StoredMedication } from '../../../services/medications/useDayDoses';
import { QueryView } from '../../shared/QueryView';
import { DoseDayCell } from './DoseDayCell';
import { formatDoseCounts } from './formatDoseCounts';

type RecentDosesCardProps = { medication: StoredMedication; today: LocalDate };

const DAY_COUNT = 30;

export function RecentDosesCard({ medication, today }: RecentDosesCardProps): ReactElement {
  const range = { from: addDays(today, 1 - DAY_COUNT), to: today };
  const query = mapQuery(useRecords('dose-entries', range), (entries) =>
    listMedicationDays(medication, entries, range),
  );

  return (
    <QueryView query={query}>
      {(days) => (
        <Card>
          <SectionLabel
            label={translate('medications.details.recentDoses')}
            detail={formatDateRange(range)}
          />
          <AppText>{formatDoseCounts(countDoses(days))}</AppText>
          <Row wrap gap="xxs">
            {days.map((day) => (
              <DoseDayCell key={day.date} date={day.date} counts={countDoses([day])} />
            ))}
          </Row>
        </Card>
      )}
    </QueryView>
  );
}
