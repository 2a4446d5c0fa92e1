import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getTintColor, type Tone } from '../design/colors';
import { useColors } from '../design/theme';
import { RADIUS, SPACING } from '../design/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type BadgeProps = { label: string; tone?: Tone; icon?: IconName };

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: getTintColor(colors, tone) }]}>
      {icon && <Icon name={icon} size={13} color={tone} />}
      <AppText variant="captionStrong" color={tone}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: SPACING.xxs,
    paddingHorizontal: SPACING.xs + 2,
    paddingVertical: 2,
    borderRadius: RADIUS.input,
  },
});
