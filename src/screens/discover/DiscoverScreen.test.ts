import { fireEvent, screen } from '@testing-library/react-native';
import { createPlatformFakes } from '../../../dev/testing/platformFakes';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { createTestPhone } from '../../../dev/testing/testPhone';

const MARKET = {
  id: 'market',
  name: 'Corner Market',
  type: 'store',
  lat: 42.36,
  lng: -71.06,
  distanceKm: 1,
  note: '',
  address: null,
  website: null,
  evidence: { kind: 'confirmed', source: 'Visit', date: '2025-03-25' },
};

async function renderNearby({ location = {}, maps = {} }) {
  const { server, phone } = await createTestPhone();
  const listPlaces = jest.fn(() => ({ items: [MARKET], isTruncated: false, localities: [] }));
  server.addRoute('GET /places', listPlaces);
  const fakes = createPlatformFakes();
  const services = renderScreen(phone, 'Tabs', {
    params: { screen: 'Discover' },
    services: {
      location: { ...fakes.location, getPermission: async () => 'granted', ...location },
      maps: { ...fakes.maps, ...maps },
    },
  });
  await screen.findByText('Recipes');
  return { services, listPlaces };
}

afterEach(() => jest.restoreAllMocks());

describe('Nearby', () => {
  it('asks for permission only when the user chooses to use the location', async () => {
    const requestPermission = jest.fn(async () => 'granted');
    await renderNearby({
      location: { getPermission: async () => 'undetermined', requestPermission },
    });
    await screen.findByText('Find places near you');
    expect(requestPermission).not.toHaveBeenCalled();

    fireEvent.press(screen.getByText('Use my location'));

    expect(await screen.findByText('Corner Market')).toBeOnTheScreen();
  });

  it('sends the position to about 100 m', async () => {
    const getCoordinates = async () => ({ lat: 42.358431, lng: -71.059773 });
    const { listPlaces } = await renderNearby({ location: { getCoordinates } });
    await screen.findByText('Corner Market');

    const query = new URLSearchParams(listPlaces.mock.calls[0][0].query);

    expect([query.get('lat'), query.get('lng')]).toEqual(['42.358', '-71.06']);
  });

  it('offers the city field when the position cannot be read', async () => {
    await renderNearby({ location: { getCoordinates: () => Promise.reject(new Error('Off')) } });

    expect(await screen.findByText('We couldn’t find your location')).toBeOnTheScreen();
    expect(screen.getByPlaceholderText('City or postcode')).toBeOnTheScreen();
  });

  it('lists places without mounting a map that has no key', async () => {
    const { services } = await renderNearby({ maps: { isAvailable: () => false } });

    expect(await screen.findByText('Corner Market')).toBeOnTheScreen();
    expect(services.maps.PinMap).not.toHaveBeenCalled();
  });

  it('lists places when the map throws', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    const PinMap = () => {
      throw new Error('Map failed');
    };
    await renderNearby({ maps: { PinMap } });

    expect(await screen.findByText(/The map isn’t available/)).toBeOnTheScreen();
    expect(screen.getByText('Corner Market')).toBeOnTheScreen();
  });
});
