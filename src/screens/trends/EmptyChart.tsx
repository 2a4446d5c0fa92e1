import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Column } from '../../components/layout/Column';

type EmptyChartProps = { message: string; actionLabel: string; onPress: () => void };

export function EmptyChart({ message, actionLabel, onPress }: EmptyChartProps): ReactElement {
  return (
    <Column gap="sm" align="flex-start">
      <AppText color="secondaryText">{message}</AppText>
      <Button variant="secondary" isCompact label={actionLabel} onPress={onPress} />
    </Column>
  );
}
