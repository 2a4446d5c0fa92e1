import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '../design/colors';
import { SPACING } from '../design/tokens';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconBox } from './IconBox';
import { Column } from './layout/Column';
import type { PressHandler } from './usePressHandler';

export type EmptyStateAction = { label: string; icon?: IconName; onPress: PressHandler };

type EmptyStateProps = {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: EmptyStateAction;
  children?: ReactNode;
};

/** Explains why there is nothing to show, and offers the next action. */
export function EmptyState({
  icon,
  tone,
  title,
  message,
  action,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <Card style={styles.card}>
      <IconBox icon={icon} tone={tone} />
      <Column gap="xxs">
        <AppText variant="header" align="center" role="heading" aria-level={2}>
          {title}
        </AppText>
        {message ? (
          <AppText variant="secondary" align="center">
            {message}
          </AppText>
        ) : null}
      </Column>
      {action && <Button variant="secondary" isCompact {...action} />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: SPACING.lg },
});
