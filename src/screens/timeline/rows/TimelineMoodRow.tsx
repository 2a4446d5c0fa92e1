import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { hasSevereSymptom } from '../../../../domain/wellbeing/scales.ts';
import { Badge } from '../../../components/Badge';
import { useIsLargeTextLayout } from '../../../components/useIsLargeTextLayout';
import { formatTime } from '../../../i18n/formatDate';
import { formatMood, formatSymptoms } from '../../../i18n/formatMood';
import { joinDetails } from '../../../i18n/joinDetails';
import { translate } from '../../../i18n/translate';
import type { LocalRecord } from '../../../storage/recordTypes';
import { AuthoredRow } from './AuthoredRow';
import { MoodEntryIcon } from './MoodEntryIcon';

type TimelineMoodRowProps = { entry: LocalRecord<'mood-symptom-entries'> };

export function TimelineMoodRow({ entry }: TimelineMoodRowProps): ReactElement {
  const navigation = useNavigation();
  const isLargeText = useIsLargeTextLayout();
  const { mood, symptoms, note } = entry;
  const summary = joinDetails(
    mood !== null && translate('timeline.mood', { mood: formatMood(mood) }),
    formatSymptoms(symptoms),
  );

  return (
    <AuthoredRow
      record={entry}
      leading={!isLargeText && <MoodEntryIcon entry={entry} />}
      title={summary || translate('common.note')}
      details={[formatTime(entry.at), note]}
      badges={
        hasSevereSymptom(symptoms) && (
          <Badge label={translate('timeline.severeSymptom')} tone="error" icon="alert" />
        )
      }
      onPress={() => navigation.navigate('MoodEditor', { entryId: entry.id })}
    />
  );
}
