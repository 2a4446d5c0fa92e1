import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import type { LocalDate } from '../../../../domain/dates/dateTypes.ts';
import type { DaySummary } from '../../../../domain/diary/daySummary.ts';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/overlays/Sheet';
import { formatRelativeDate } from '../../../i18n/formatDate';
import { joinDetails } from '../../../i18n/joinDetails';
import { translate } from '../../../i18n/translate';
import { useCurrentProfile } from '../../../services/data/useCurrentProfile';
import { CopyForm } from '../CopyForm';
import { DayStatusSheet } from './DayStatusSheet';

type DayOptionsCardProps = { day: DaySummary; onCopied: (targetDate: LocalDate) => void };

export function DayOptionsCard({ day, onCopied }: DayOptionsCardProps): ReactElement {
  const navigation = useNavigation();
  const { name } = useCurrentProfile();
  const [openSheet, setOpenSheet] = useState<'status' | 'copy' | null>(null);

  function closeSheet(): void {
    setOpenSheet(null);
  }

  return (
    <>
      <ListCard>
        <ListRow
          icon="flag-outline"
          tone="violet"
          title={translate('today.day.mark')}
          subtitle={translate(
            day.dayStatus ? `nutrition.dayStatuses.${day.dayStatus}` : 'today.day.markDescription',
          )}
          onPress={() => setOpenSheet('status')}
        />
        {day.entries.length > 0 && (
          <ListRow
            icon="copy-outline"
            tone="blue"
            title={translate('today.day.copy')}
            onPress={() => setOpenSheet('copy')}
          />
        )}
        {day.dayStatus !== 'sick' && (
          <ListRow
            icon="medkit-outline"
            tone="error"
            title={translate('emergency.title')}
            subtitle={translate('today.emergency.description')}
            onPress={() => navigation.navigate('EmergencyCard')}
          />
        )}
      </ListCard>
      {openSheet === 'status' && <DayStatusSheet day={day} onClose={closeSheet} />}
      {openSheet === 'copy' && (
        <Sheet
          title={translate('today.day.copy')}
          subtitle={joinDetails(name, formatRelativeDate(day.date))}
          onClose={closeSheet}
        >
          <CopyForm
            entries={day.entries}
            sourceDate={day.date}
            onCopied={(targetDate) => {
              closeSheet();
              onCopied(targetDate);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
