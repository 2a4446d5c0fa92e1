import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { NearbyPlace } from '../../../../domain/places/place.ts';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { Sheet } from '../../../components/overlays/Sheet';
import { SectionLabel } from '../../../components/SectionLabel';
import { formatDate } from '../../../i18n/formatDate';
import { joinDetails } from '../../../i18n/joinDetails';
import { translate } from '../../../i18n/translate';
import { usePlatformServices } from '../../../platform/PlatformServices';
import { describeEvidence, formatDistance } from './formatPlace';

type PlaceSheetProps = {
  place: NearbyPlace;
  /** What the distance is measured from. Undefined means the phone. */
  localityLabel: string | undefined;
  onClose: () => void;
};

export function PlaceSheet({ place, localityLabel, onClose }: PlaceSheetProps): ReactElement {
  const { links, maps } = usePlatformServices();
  const { evidence, website } = place;
  const isConfirmed = evidence.kind === 'confirmed';
  const distance = formatDistance(place.distanceKm);

  return (
    <Sheet
      title={place.name}
      subtitle={joinDetails(
        translate(`discover.place.types.${place.type}`),
        localityLabel === undefined
          ? translate('discover.place.distance', { distance })
          : translate('discover.place.distanceFromLocality', { distance, locality: localityLabel }),
      )}
      onClose={onClose}
      footer={
        <Row wrap>
          <Button
            label={translate('discover.place.directions')}
            icon="navigate-outline"
            onPress={() => links.openUrl(maps.getDirectionsUrl(place))}
            style={styles.button}
          />
          {website !== null && (
            <Button
              label={translate('discover.place.website')}
              variant="secondary"
              onPress={() => links.openWebPage(website)}
              style={styles.button}
            />
          )}
        </Row>
      }
    >
      <Card>
        <SectionLabel label={translate('discover.place.evidence')} />
        <Column gap="xxs">
          <AppText variant="bodyStrong" color={isConfirmed ? 'accent' : 'text'}>
            {describeEvidence(place)}
          </AppText>
          {place.note !== '' && <AppText>{place.note}</AppText>}
          <AppText variant="secondary">
            {translate(`discover.place.${isConfirmed ? 'confirmedDetail' : 'unconfirmedDetail'}`)}
          </AppText>
        </Column>
        <AppText variant="caption">
          {translate('discover.place.source', {
            source: evidence.source,
            date: formatDate(evidence.date, 'dayMonthYear'),
          })}
        </AppText>
      </Card>
      <Card>
        <SectionLabel label={translate('discover.place.address')} />
        <AppText selectable>{place.address ?? translate('discover.place.noAddress')}</AppText>
      </Card>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
