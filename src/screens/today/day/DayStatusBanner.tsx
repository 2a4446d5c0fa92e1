import type { ReactElement } from 'react';
import type { LocalDate } from '../../../../domain/dates/dateTypes.ts';
import type { DayStatusKind } from '../../../../domain/diary/dayStatus.ts';
import { Banner } from '../../../components/Banner';
import { translate } from '../../../i18n/translate';
import { DAY_STATUS_ICONS } from './dayStatusIcons';
import { useSetDayStatus } from './useSetDayStatus';

type DayStatusBannerProps = { date: LocalDate; dayStatus: DayStatusKind };

export function DayStatusBanner({ date, dayStatus }: DayStatusBannerProps): ReactElement {
  const setDayStatus = useSetDayStatus(date);
  return (
    <Banner
      tone="violet"
      icon={DAY_STATUS_ICONS[dayStatus]}
      title={`${translate(`nutrition.dayStatuses.${dayStatus}`)}.`}
      message={translate(`today.day.statusDescriptions.${dayStatus}`)}
      action={{ label: translate('today.day.removeMark'), onPress: () => setDayStatus(null) }}
    />
  );
}
