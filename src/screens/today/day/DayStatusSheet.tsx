import type { ReactElement } from 'react';
import { DAY_STATUS_KINDS } from '../../../../domain/diary/dayStatus.ts';
import type { DaySummary } from '../../../../domain/diary/daySummary.ts';
import { ActionSheet, type SheetAction } from '../../../components/overlays/ActionSheet';
import { formatRelativeDate } from '../../../i18n/formatDate';
import { joinDetails } from '../../../i18n/joinDetails';
import { translate } from '../../../i18n/translate';
import { useCurrentProfile } from '../../../services/data/useCurrentProfile';
import { DAY_STATUS_ICONS } from './dayStatusIcons';
import { useSetDayStatus } from './useSetDayStatus';

type DayStatusSheetProps = { day: DaySummary; onClose: () => void };

export function DayStatusSheet({ day, onClose }: DayStatusSheetProps): ReactElement {
  const { name } = useCurrentProfile();
  const setDayStatus = useSetDayStatus(day.date);

  const actions: SheetAction[] = [
    {
      label: translate('today.day.ordinary'),
      description: translate('today.day.ordinaryDescription'),
      icon: 'sunny-outline',
      isSelected: day.dayStatus === null,
      onPress: () => setDayStatus(null),
    },
    ...DAY_STATUS_KINDS.map((status) => ({
      label: translate(`nutrition.dayStatuses.${status}`),
      description: translate(`today.day.statusDescriptions.${status}`),
      icon: DAY_STATUS_ICONS[status],
      tone: 'violet' as const,
      isSelected: day.dayStatus === status,
      onPress: () => setDayStatus(status),
    })),
  ];

  return (
    <ActionSheet
      title={translate('today.day.mark')}
      subtitle={joinDetails(name, formatRelativeDate(day.date))}
      actions={actions}
      onClose={onClose}
    />
  );
}
