import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../design/theme';
import { RADIUS, SIZE, SPACING } from '../design/tokens';
import { translate } from '../i18n/translate';
import { Card } from './Card';
import { Column } from './layout/Column';
import { Row } from './layout/Row';

/** Stands in for a card while its content loads. */
export function SkeletonCard({ rowCount = 3 }: { rowCount?: number }): ReactElement {
  const styles = useStyles();
  return (
    <Card
      accessible
      role="progressbar"
      aria-label={translate('common.loading')}
      style={styles.card}
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} gap="sm">
          <View style={styles.box} />
          <Column fill gap="xs">
            <View style={[styles.line, { width: index % 2 === 0 ? '70%' : '55%' }]} />
            <View style={[styles.line, { width: '40%' }]} />
          </Column>
        </Row>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: SPACING.lg },
  box: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    borderRadius: RADIUS.input,
    backgroundColor: colors.raised,
  },
  line: { height: SPACING.sm, borderRadius: RADIUS.pill, backgroundColor: colors.raised },
}));
