import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Coordinates } from '../../../../domain/places/coordinates.ts';
import { calculateMapRegion } from '../../../../domain/places/mapRegion.ts';
import type { NearbyPlace } from '../../../../domain/places/place.ts';
import { Banner } from '../../../components/Banner';
import { ErrorBoundary } from '../../../components/ErrorBoundary';
import { createThemedStyles, useColors } from '../../../design/theme';
import { RADIUS } from '../../../design/tokens';
import { translate } from '../../../i18n/translate';
import { usePlatformServices } from '../../../platform/PlatformServices';
import { PLACE_STYLES } from './formatPlace';

const MAP_HEIGHT = 200;

type PlaceMapProps = {
  center: Coordinates;
  showsUserPosition: boolean;
  places: NearbyPlace[];
  onSelect: (place: NearbyPlace | undefined) => void;
};

export function PlaceMap({
  center,
  showsUserPosition,
  places,
  onSelect,
}: PlaceMapProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { isAvailable, PinMap } = usePlatformServices().maps;
  const notice = (
    <Banner icon="map-outline" message={translate('discover.nearby.mapUnavailable')} />
  );
  if (!isAvailable()) return notice;

  const pins = places.map(({ id, lat, lng, name, type }) => ({
    id,
    lat,
    lng,
    label: name,
    color: colors[PLACE_STYLES[type].tone],
  }));
  return (
    <ErrorBoundary fallback={notice}>
      <View style={styles.frame}>
        <PinMap
          region={calculateMapRegion(center, places)}
          showsUserPosition={showsUserPosition}
          pins={pins}
          onSelectPin={(id) => onSelect(places.find((place) => place.id === id))}
        />
      </View>
    </ErrorBoundary>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    height: MAP_HEIGHT,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
