import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { MoodSymptomEntry } from '../../../../domain/wellbeing/moodSymptomEntry.ts';
import { IconBox } from '../../../components/IconBox';
import { getTintColor } from '../../../design/colors';
import { createThemedStyles } from '../../../design/theme';
import { RADIUS, SIZE } from '../../../design/tokens';
import { MoodFace } from '../../mood/MoodFace';

export function MoodEntryIcon({ entry }: { entry: MoodSymptomEntry }): ReactElement {
  const styles = useStyles();
  const { mood, symptoms } = entry;

  if (mood === null) {
    return (
      <IconBox icon={symptoms.length > 0 ? 'pulse-outline' : 'create-outline'} tone="violet" />
    );
  }
  return (
    <View style={styles.faceBox}>
      <MoodFace mood={mood} size={24} color="violet" />
    </View>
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
