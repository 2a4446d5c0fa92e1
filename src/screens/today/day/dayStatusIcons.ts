import type { DayStatusKind } from '../../../../domain/diary/dayStatus.ts';
import type { IconName } from '../../../components/Icon';

export const DAY_STATUS_ICONS: Record<DayStatusKind, IconName> = {
  sick: 'thermometer-outline',
  notFullyLogged: 'ellipsis-horizontal-circle-outline',
};
