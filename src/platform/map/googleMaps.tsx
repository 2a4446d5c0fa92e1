import Constants from 'expo-constants';
import { useEffect, useRef, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE } from 'react-native-maps';
import { useThemeName } from '../../design/theme';
import type { Maps, PinMapProps } from './Maps';

function GooglePinMap({ region, showsUserPosition, pins, onSelectPin }: PinMapProps): ReactElement {
  const themeName = useThemeName();
  const mapRef = useRef<MapView>(null);
  const { lat: latitude, lng: longitude } = region.center;
  const { latitudeSpan: latitudeDelta, longitudeSpan: longitudeDelta } = region;

  useEffect(() => {
    mapRef.current?.animateToRegion({ latitude, longitude, latitudeDelta, longitudeDelta });
  }, [latitude, longitude, latitudeDelta, longitudeDelta]);

  return (
    <MapView
      // Android reads `userInterfaceStyle` only when it creates the map.
      key={themeName}
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      userInterfaceStyle={themeName}
      initialRegion={{ latitude, longitude, latitudeDelta, longitudeDelta }}
      showsUserLocation={showsUserPosition}
      showsMyLocationButton={false}
      toolbarEnabled={false}
      pitchEnabled={false}
      rotateEnabled={false}
      style={StyleSheet.absoluteFill}
    >
      {pins.map(({ id, lat, lng, label, color }) => (
        <Marker
          key={id}
          coordinate={{ latitude: lat, longitude: lng }}
          title={label}
          pinColor={color}
          onPress={() => onSelectPin(id)}
        />
      ))}
    </MapView>
  );
}

export const googleMaps: Maps = {
  isAvailable: () => Constants.expoConfig?.extra?.hasGoogleMapsKey?.[Platform.OS] === true,
  PinMap: GooglePinMap,
  getDirectionsUrl: ({ lat, lng }) =>
    Platform.OS === 'ios'
      ? `https://maps.apple.com/?daddr=${lat},${lng}`
      : `geo:${lat},${lng}?q=${lat},${lng}`,
};
