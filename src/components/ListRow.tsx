import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../design/colors';
import { SIZE, SPACING } from '../design/tokens';
import { AppText, type TextColor } from './AppText';
import { Avatar } from './Avatar';
import { Icon, type IconName } from './Icon';
import { IconBox } from './IconBox';
import { Column } from './layout/Column';
import { Row } from './layout/Row';
import { Touchable } from './Touchable';
import { useIsLargeTextLayout } from './useIsLargeTextLayout';
import type { PressHandler } from './usePressHandler';

type ListRowProps = {
  title: string;
  titleColor?: TextColor;
  subtitle?: string;
  /** Shown in a tinted box of `tone`. */
  icon?: IconName;
  tone?: Tone;
  /** Shown as an avatar with its initial. */
  avatarName?: string;
  leading?: ReactNode;
  /** Shown after the subtitle. */
  badges?: ReactNode;
  /** Content that is part of the row's press target, such as a value. */
  trailing?: ReactNode;
  /** A control of its own, placed outside the row's press target. */
  action?: ReactNode;
  onPress?: PressHandler;
  hasChevron?: boolean;
  /** Marks the current choice in a list of options. */
  isSelected?: boolean;
};

export function ListRow({
  title,
  titleColor,
  subtitle,
  icon,
  tone,
  avatarName,
  leading,
  badges,
  trailing,
  action,
  onPress,
  isSelected,
  hasChevron = Boolean(onPress && !trailing && !action),
}: ListRowProps): ReactElement {
  // Large text gets the width of the decorative icon or avatar and of the trailing content.
  const isLargeText = useIsLargeTextLayout();
  const content = (
    <>
      {icon && !isLargeText && <IconBox icon={icon} tone={tone} />}
      {avatarName !== undefined && !isLargeText && <Avatar name={avatarName} />}
      {!icon && leading}
      <Column fill>
        <AppText variant="bodyStrong" color={titleColor}>
          {title}
        </AppText>
        <Row wrap style={styles.details}>
          {subtitle ? <AppText variant="secondary">{subtitle}</AppText> : null}
          {badges}
        </Row>
        {trailing && isLargeText ? <View style={styles.stacked}>{trailing}</View> : null}
      </Column>
      {trailing && !isLargeText ? <View style={styles.trailing}>{trailing}</View> : null}
      {isSelected && <Icon name="checkmark-circle" color="accent" />}
      {hasChevron && <Icon name="chevron-forward" size={18} color="secondaryText" />}
    </>
  );

  return (
    <Row>
      {onPress ? (
        <Touchable
          onPress={onPress}
          accessibilityState={{ selected: isSelected }}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  details: { rowGap: SPACING.xxs },
  stacked: { alignItems: 'flex-start', paddingTop: SPACING.xxs },
  trailing: { maxWidth: '50%', alignItems: 'flex-end' },
});
