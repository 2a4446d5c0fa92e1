import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import {
  getTrendRange,
  TREND_PERIODS,
  type TrendPeriod,
} from '../../../domain/trends/trendPeriods.ts';
import { IconButton } from '../../components/IconButton';
import { PageHeader } from '../../components/layout/PageHeader';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { SegmentedControl } from '../../components/SegmentedControl';
import { formatDateRange } from '../../i18n/formatDate';
import { joinDetails } from '../../i18n/joinDetails';
import { translate } from '../../i18n/translate';
import { useCurrentProfile } from '../../services/data/useCurrentProfile';
import { useToday } from '../../services/diary/useToday';
import { useSyncNow } from '../../services/sync/useSyncNow';
import { SyncBanner } from '../shared/SyncBanner';
import { TrendCards } from './TrendCards';

export function TrendsScreen(): ReactElement {
  const navigation = useNavigation();
  const profile = useCurrentProfile();
  const today = useToday();
  const syncNow = useSyncNow();
  const [period, setPeriod] = useState<TrendPeriod>('month');
  const range = useMemo(() => getTrendRange(period, today), [period, today]);

  return (
    <ScreenLayout
      onRefresh={syncNow}
      header={
        <>
          <PageHeader
            title={translate('trends.title')}
            subtitle={joinDetails(profile.name, formatDateRange(range))}
            action={
              <IconButton
                icon="document-text-outline"
                label={translate('trends.reports')}
                onPress={() => navigation.navigate('Reports')}
              />
            }
          />
          <SegmentedControl
            label={translate('trends.periodLabel')}
            options={TREND_PERIODS.map((value) => ({
              value,
              label: translate(`trends.periods.${value}`),
            }))}
            value={period}
            onChange={setPeriod}
          />
        </>
      }
    >
      <SyncBanner />
      <TrendCards range={range} />
    </ScreenLayout>
  );
}
