import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getTintColor, type Tone } from '../design/colors';
import { useColors } from '../design/theme';
import { RADIUS, SIZE } from '../design/tokens';
import { AppText } from './AppText';

type AvatarProps = { name: string; size?: number };

const AVATAR_TONES: readonly Tone[] = ['blue', 'teal', 'violet', 'accent'];

function selectTone(name: string): Tone {
  const hash = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 2);
  return AVATAR_TONES[hash % AVATAR_TONES.length] ?? 'accent';
}

export function Avatar({ name, size = SIZE.touchTarget }: AvatarProps): ReactElement {
  const colors = useColors();
  const tone = selectTone(name);
  const [initial = ''] = name.trim();
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, backgroundColor: getTintColor(colors, tone) },
      ]}
    >
      <AppText
        variant={size > SIZE.touchTarget ? 'title' : 'header'}
        color={tone}
        maxFontSizeMultiplier={1.3}
      >
        {initial.toUpperCase()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' },
});
