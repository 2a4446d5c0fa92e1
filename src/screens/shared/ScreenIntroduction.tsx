import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import type { IconName } from '../../components/Icon';
import { IconBox } from '../../components/IconBox';
import { Column } from '../../components/layout/Column';
import type { Tone } from '../../design/colors';
import { SPACING } from '../../design/tokens';

type ScreenIntroductionProps = { icon: IconName; tone?: Tone; title: string; message: string };

/** Says what a screen with a single task is for. */
export function ScreenIntroduction({
  icon,
  tone,
  title,
  message,
}: ScreenIntroductionProps): ReactElement {
  return (
    <Column gap="xs" align="center" style={styles.container}>
      <IconBox icon={icon} tone={tone} />
      <AppText variant="pageTitle" role="heading" align="center">
        {title}
      </AppText>
      <AppText color="secondaryText" align="center" style={styles.message}>
        {message}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: SPACING.xs },
  message: { alignSelf: 'stretch' },
});
