import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Divider } from '../../../components/Divider';
import type { IconName } from '../../../components/Icon';
import { Row } from '../../../components/layout/Row';
import { SIZE, SPACING } from '../../../design/tokens';

type SummaryNoticeProps = {
  badge?: { label: string; icon: IconName };
  message: string;
  action?: { label: string; onPress: () => void };
};

export function SummaryNotice({ badge, message, action }: SummaryNoticeProps): ReactElement {
  return (
    <>
      <Divider />
      <Row wrap style={styles.row}>
        {badge && <Badge {...badge} />}
        <AppText variant="secondary" style={styles.message}>
          {message}
        </AppText>
        {action && <Button variant="link" {...action} />}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZE.touchTarget,
    marginVertical: -SPACING.xs,
    rowGap: 0,
    alignContent: 'center',
  },
  message: { flexGrow: 1, flexBasis: 90 },
});
