import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { googleMaps } from './googleMaps';

jest.mock('expo-constants', () => ({
  __esModule: true,
  default: { expoConfig: { extra: { hasGoogleMapsKey: { android: true, ios: false } } } },
}));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  PROVIDER_GOOGLE: 'google',
}));

const CENTER = { lat: 42.36, lng: -71.06 };

afterEach(() => jest.restoreAllMocks());

describe('googleMaps', () => {
  it.each([
    ['android', true],
    ['ios', false],
  ])('is available on %s only with that platform’s key', (platform, isAvailable) => {
    jest.replaceProperty(Platform, 'OS', platform);

    expect(googleMaps.isAvailable()).toBe(isAvailable);
  });

  it.each([
    ['android', 'geo:42.36,-71.06?q=42.36,-71.06'],
    ['ios', 'https://maps.apple.com/?daddr=42.36,-71.06'],
  ])('links to the map app of %s', (platform, expectedUrl) => {
    jest.replaceProperty(Platform, 'OS', platform);

    expect(googleMaps.getDirectionsUrl(CENTER)).toBe(expectedUrl);
  });

  it('reports the pin that is pressed on the Google map', () => {
    const onSelectPin = jest.fn();
    const region = { center: CENTER, latitudeSpan: 0.1, longitudeSpan: 0.1 };
    const pins = [{ ...CENTER, id: 'market', label: 'Market', color: 'green' }];
    render(
      <googleMaps.PinMap region={region} showsUserPosition pins={pins} onSelectPin={onSelectPin} />,
    );

    fireEvent.press(screen.root.findByProps({ title: 'Market' }));

    expect(screen.root.props.provider).toBe('google');
    expect(onSelectPin).toHaveBeenCalledWith('market');
  });
});
