import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { hasSevereSymptom } from '../../../../domain/wellbeing/scales.ts';
import { Badge } from '../../../components/Badge';
import { IconBox } from '../../../components/IconBox';
import { getTintColor } from '../../../design/colors';
import { createThemedStyles } from '../../../design/theme';
import { RADIUS, SIZE } from '../../../design/tokens';
import { formatTime } from '../../../i18n/formatDate';
import { formatMood, formatSymptoms } from '../../../i18n/formatMood';
import { joinDetails } from '../../../i18n/joinDetails';
import { translate } from '../../../i18n/translate';
import type { LocalRecord } from '../../../storage/recordTypes';
import { MoodFace } from '../../mood/MoodFace';
import { AuthoredRow } from './AuthoredRow';

type TimelineMoodRowProps = { entry: LocalRecord<'mood-symptom-entries'> };

export function TimelineMoodRow({ entry }: TimelineMoodRowProps): ReactElement {
  const navigation = useNavigation();
  const styles = useStyles();
  const { mood, symptoms, note } = entry;
  const summary = joinDetails(
    mood !== null && translate('timeline.mood', { mood: formatMood(mood) }),
    formatSymptoms(symptoms),
  );

  return (
    <AuthoredRow
      record={entry}
      leading={
        mood === null ? (
          <IconBox icon={symptoms.length > 0 ? 'pulse-outline' : 'create-outline'} tone="violet" />
        ) : (
          <View style={styles.faceBox}>
            <MoodFace mood={mood} size={24} color="violet" />
          </View>
        )
      }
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

const useStyles = createThemedStyles((colors) => ({
  faceBox: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    borderRadius: RADIUS.input,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: getTintColor(colors, 'violet'),
  },
}));
