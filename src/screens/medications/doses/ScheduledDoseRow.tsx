import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { findFirstEntry, type ScheduledDose } from '../../../../domain/medications/dayDoses.ts';
import { Banner } from '../../../components/Banner';
import { Column } from '../../../components/layout/Column';
import { SPACING } from '../../../design/tokens';
import { formatLocalTime } from '../../../i18n/formatDate';
import { translate } from '../../../i18n/translate';
import type { StoredDoseEntry } from '../../../services/medications/useDayDoses';
import { useDescribeDoseEntry } from '../useDescribeDoseEntry';
import { DoseEntryRow } from './DoseEntryRow';
import { DueDoseRow } from './DueDoseRow';

type ScheduledDoseRowProps = {
  dose: ScheduledDose<StoredDoseEntry>;
  /** For a list that is not grouped by time: names the time, and offers no Skip. */
  isCompact?: boolean;
};

export function ScheduledDoseRow({ dose, isCompact = false }: ScheduledDoseRowProps): ReactElement {
  const describeDoseEntry = useDescribeDoseEntry();
  const firstEntry = findFirstEntry(dose);
  const timeText = isCompact ? formatLocalTime(dose.scheduledTime) : undefined;

  if (!firstEntry) return <DueDoseRow dose={dose} timeText={timeText} canSkip={!isCompact} />;

  return (
    <Column>
      {dose.entries.map((entry) => (
        <DoseEntryRow key={entry.id} entry={entry} timeText={timeText} />
      ))}
      {dose.entries.length > 1 && (
        <View style={styles.notice}>
          <Banner
            tone="violet"
            icon="copy-outline"
            title={translate('medications.doses.duplicateTitle')}
            message={translate('medications.doses.duplicateMessage', {
              record: describeDoseEntry(firstEntry),
            })}
          />
        </View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { paddingBottom: SPACING.sm },
});
