import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getTintColor, type Tone } from '../design/colors';
import { useColors } from '../design/theme';
import { RADIUS, SIZE, SPACING } from '../design/tokens';
import { translate } from '../i18n/translate';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';
import type { PressHandler } from './usePressHandler';

type BannerProps = {
  title?: string;
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: PressHandler };
  onDismiss?: PressHandler;
};

/** An inline notice. With the `error` tone, a screen reader announces it when it appears. */
export function Banner({
  title,
  message,
  tone = 'blue',
  icon = tone === 'error' ? 'alert-circle-outline' : 'information-circle-outline',
  action,
  onDismiss,
}: BannerProps): ReactElement {
  const colors = useColors();
  useAnnouncement(tone === 'error' ? message : undefined);
  const toneStyle = {
    backgroundColor: getTintColor(colors, tone, 0.1),
    borderColor: getTintColor(colors, tone, 0.35),
  };

  return (
    <View role={tone === 'error' ? 'alert' : undefined} style={[styles.banner, toneStyle]}>
      <View style={styles.icon}>
        <Icon name={icon} color={tone} />
      </View>
      <View style={styles.content}>
        <AppText variant="secondary" color="text">
          {title ? <AppText variant="secondaryStrong">{title} </AppText> : null}
          {message}
        </AppText>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <AppText variant="bodyStrong" color={tone}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
      {onDismiss && (
        <IconButton
          icon="close"
          variant="plain"
          color="secondaryText"
          label={translate('common.dismiss')}
          onPress={onDismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', borderWidth: 1, borderRadius: RADIUS.input },
  icon: { paddingLeft: SPACING.sm, paddingTop: SPACING.sm - 1 },
  content: { flex: 1, padding: SPACING.sm },
  action: {
    minHeight: SIZE.touchTarget,
    justifyContent: 'center',
    alignSelf: 'flex-start',
    paddingVertical: SPACING.sm,
    marginTop: -SPACING.xxs,
    marginBottom: -SPACING.sm,
  },
});
