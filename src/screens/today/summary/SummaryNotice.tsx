import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Divider } from '../../../components/Divider';
import { Row } from '../../../components/layout/Row';
import { SIZE, SPACING } from '../../../design/tokens';

type SummaryNoticeProps = {
  badge?: ComponentProps<typeof Badge>;
  message: string;
  action?: { label: string; onPress: () => void };
};

export function SummaryNotice({ badge, message, action }: SummaryNoticeProps): ReactElement {
  return (
    <>
      <Divider />
      <Row style={styles.row}>
        <Row wrap style={styles.text}>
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
  row: { minHeight: SIZE.touchTarget, marginVertical: -SPACING.xs },
  text: { flex: 1, rowGap: SPACING.xxs, paddingVertical: SPACING.xxs },
  message: { flexGrow: 1, flexBasis: 140 },
});
