import type { ReactElement } from 'react';
import type { ScheduledDose } from '../../../../domain/medications/dayDoses.ts';
import { Icon, type IconName } from '../../../components/Icon';

const ICON_NAMES: Record<ScheduledDose['status'], IconName> = {
  given: 'checkmark-circle',
  skipped: 'remove-circle-outline',
  unrecorded: 'ellipse-outline',
};

export function DoseStatusIcon({ status }: Pick<ScheduledDose, 'status'>): ReactElement {
  const color = status === 'given' ? 'accent' : 'secondaryText';
  return <Icon name={ICON_NAMES[status]} size={26} color={color} />;
}
