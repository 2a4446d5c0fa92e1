import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { translate } from '../../i18n/translate';
import { QueryView } from '../shared/QueryView';
import { AnalyteBrowser } from './AnalyteBrowser';
import { useLabSeries } from './useLabSeries';

export function LabsPane(): ReactElement {
  const navigation = useNavigation();
  const seriesQuery = useLabSeries();

  return (
    <>
      <QueryView query={seriesQuery}>
        {(seriesList) =>
          seriesList.length > 0 ? (
            <AnalyteBrowser seriesList={seriesList} />
          ) : (
            <EmptyState
              icon="flask-outline"
              tone="blue"
              title={translate('labs.emptyTitle')}
              message={translate('labs.emptyMessage')}
              action={{
                label: translate('labs.emptyAction'),
                icon: 'add',
                onPress: () => navigation.navigate('LabEditor'),
              }}
            />
          )
        }
      </QueryView>
      <ListCard>
        <ListRow
          icon="notifications-outline"
          tone="violet"
          title={translate('labs.reminder')}
          subtitle={translate('labs.reminderHint')}
          onPress={() => navigation.navigate('BloodSampleReminder')}
        />
      </ListCard>
    </>
  );
}
