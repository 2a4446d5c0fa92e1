import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Divider } from '../../../components/Divider';
import { Row } from '../../../components/layout/Row';
import { useIsLargeTextLayout } from '../../../components/useIsLargeTextLayout';
import { SIZE, SPACING } from '../../../design/tokens';

type SummaryNoticeProps = {
  badge?: ComponentProps<typeof Badge>;
  message: string;
  action?: { label: string; onPress: () => void };
};

export function SummaryNotice({ badge, message, action }: SummaryNoticeProps): ReactElement {
  const isLargeText = useIsLargeTextLayout();
  return (
    <>
      <Divider />
      <Row wrap={isLargeText} style={styles.row}>
        <Row wrap style={[styles.text, isLargeText && styles.fullWidth]}>
          {badge && <Badge {...badge} />}
          <AppText variant="secondary" style={styles.message}>
            {message}
          </AppText>
        </Row>
        {action && <Button variant="link" {...action} />}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZE.touchTarget, marginVertical: -SPACING.xs, rowGap: 0 },
  fullWidth: { flexBasis: '100%' },
  text: { flexGrow: 1, flexBasis: 0, rowGap: SPACING.xxs, paddingVertical: SPACING.xxs },
  message: { flexGrow: 1, flexBasis: 140 },
});
