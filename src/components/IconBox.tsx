import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getTintColor, type Tone } from '../design/colors';
import { useColors } from '../design/theme';
import { RADIUS, SIZE } from '../design/tokens';
import { Icon, type IconName } from './Icon';

type IconBoxProps = { icon: IconName; tone?: Tone };

export function IconBox({ icon, tone = 'accent' }: IconBoxProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.box, { backgroundColor: getTintColor(colors, tone) }]}>
      <Icon name={icon} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    borderRadius: RADIUS.input,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
