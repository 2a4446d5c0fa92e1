import type { ReactElement } from 'react';
import type { RangeStatus } from '../../../domain/labs/rangeStatus.ts';
import { Badge } from '../../components/Badge';
import { translate } from '../../i18n/translate';

const BADGE_STYLES = {
  inRange: { tone: 'accent', icon: 'checkmark' },
  high: { tone: 'error', icon: 'arrow-up' },
  low: { tone: 'error', icon: 'arrow-down' },
  undetermined: { tone: 'neutral', icon: 'help' },
} as const;

export function RangeStatusBadge({ status }: { status: RangeStatus }): ReactElement | null {
  if (status === 'noRange') return null;
  return <Badge label={translate(`labs.statuses.${status}`)} {...BADGE_STYLES[status]} />;
}
