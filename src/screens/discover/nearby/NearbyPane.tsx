import { useState, type ReactElement, type ReactNode } from 'react';
import { IconButton } from '../../../components/IconButton';
import { PageHeader } from '../../../components/layout/PageHeader';
import { ScreenLayout } from '../../../components/layout/ScreenLayout';
import { translate } from '../../../i18n/translate';
import { useIsOnline } from '../../../services/sync/useIsOnline';
import { RequestState } from '../RequestState';
import { CityField } from './CityField';
import { LocationPrompt } from './LocationPrompt';
import { PlaceResults } from './PlaceResults';
import type { PlaceSearch } from './usePlaceSearch';

type NearbyPaneProps = { search: PlaceSearch; sectionControl: ReactNode };

function formatSubtitle({ criteria, position, query }: PlaceSearch): string {
  const locality = query.data?.localities[criteria.localityIndex];
  if (locality) return translate('discover.nearby.near', { locality: locality.label });
  const isNearPhone = criteria.city === undefined && position.status === 'located';
  return translate(isNearPhone ? 'discover.nearby.nearYou' : 'discover.nearby.subtitle');
}

export function NearbyPane({ search, sectionControl }: NearbyPaneProps): ReactElement {
  const isOnline = useIsOnline();
  const [isCityFieldRequested, setIsCityFieldRequested] = useState(false);
  const { criteria, position, hasOrigin, query } = search;
  const hasLocationProblem = position.status !== 'located' && position.status !== 'locating';
  const showsCityField = isCityFieldRequested || hasLocationProblem || criteria.city !== undefined;

  function searchAroundPhone(): Promise<void> {
    setIsCityFieldRequested(false);
    return search.searchAroundPhone();
  }

  function renderContent(): ReactElement {
    if (isOnline && hasOrigin && query.data) {
      return <PlaceResults search={search} list={query.data} />;
    }
    if (isOnline && !hasOrigin && hasLocationProblem) {
      return <LocationPrompt status={position.status} onLocate={searchAroundPhone} />;
    }
    return <RequestState query={query} section="nearby" />;
  }

  const actions = isOnline && (
    <>
      {!showsCityField && (
        <IconButton
          icon="search-outline"
          label={translate('discover.nearby.searchElsewhere')}
          onPress={() => setIsCityFieldRequested(true)}
        />
      )}
      <IconButton
        icon="locate-outline"
        label={translate('discover.nearby.useLocation')}
        onPress={searchAroundPhone}
      />
    </>
  );

  return (
    <ScreenLayout
      header={
        <>
          <PageHeader
            title={translate('common.tabs.discover')}
            subtitle={formatSubtitle(search)}
            action={actions}
          />
          {sectionControl}
        </>
      }
    >
      {isOnline && showsCityField && (
        <CityField
          initialText={criteria.city ?? ''}
          autoFocus={isCityFieldRequested}
          onSearch={search.searchCity}
        />
      )}
      {renderContent()}
    </ScreenLayout>
  );
}
