import type { ReactElement } from 'react';
import type { NearbyPlace } from '../../../../domain/places/place.ts';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { ListRow } from '../../../components/ListRow';
import { describeEvidence, formatDistance, PLACE_STYLES } from './formatPlace';

type PlaceRowProps = { place: NearbyPlace; onPress: () => void };

export function PlaceRow({ place, onPress }: PlaceRowProps): ReactElement {
  const isConfirmed = place.evidence.kind === 'confirmed';
  return (
    <ListRow
      {...PLACE_STYLES[place.type]}
      title={place.name}
      subtitle={isConfirmed ? undefined : describeEvidence(place)}
      badges={
        isConfirmed && <Badge label={describeEvidence(place)} tone="accent" icon="checkmark" />
      }
      trailing={<AppText variant="secondaryStrong">{formatDistance(place.distanceKm)}</AppText>}
      onPress={onPress}
    />
  );
}
