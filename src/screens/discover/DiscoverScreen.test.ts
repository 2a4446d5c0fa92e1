import { fireEvent, screen, waitFor } from '@testing-library/react-native';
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
  it('does not ask for permission when it opens', async () => {
    const { services } = await renderNearby({
      location: { getPermission: async () => 'undetermined' },
    });

    await screen.findByText('Find places near you');

    expect(services.location.requestPermission).not.toHaveBeenCalled();
  });

  it('lists places after the user grants permission', async () => {
    await renderNearby({
      location: {
        getPermission: async () => 'undetermined',
        requestPermission: async () => 'granted',
      },
    });

    fireEvent.press(await screen.findByText('Use my location'));

    expect(await screen.findByText('Corner Market')).toBeOnTheScreen();
  });

  it('sends the position to about 100 m', async () => {
    const getCoordinates = async () => ({ lat: 42.358431, lng: -71.059773 });
    const { listPlaces } = await renderNearby({ location: { getCoordinates } });
    await screen.findByText('Corner Market');

    const query = new URLSearchParams(listPlaces.mock.calls[0][0].query);

    expect([query.get('lat'), query.get('lng')]).toEqual(['42.358', '-71.06']);
  });

  it('searches around the new position when the tab is opened again', async () => {
    const getCoordinates = jest.fn(async () => ({ lat: 42, lng: -71 }));
    const { listPlaces } = await renderNearby({ location: { getCoordinates } });
    await screen.findByText('Corner Market');
    fireEvent.press(screen.getByRole('button', { name: 'Profile' }));
    await screen.findByText('Care team');
    getCoordinates.mockResolvedValue({ lat: 41, lng: -74 });

    fireEvent.press(screen.getByRole('button', { name: 'Discover' }));

    await waitFor(() => expect(listPlaces.mock.lastCall[0].query.get('lat')).toBe('41'));
  });

  it('measures the distance from a searched city, not from the phone', async () => {
    const { listPlaces } = await renderNearby({
      location: { getPermission: async () => 'denied' },
    });
    const localities = [{ label: 'Boston, MA', lat: 42.35, lng: -71.06 }];
    listPlaces.mockReturnValue({ items: [MARKET], isTruncated: false, localities });
    fireEvent.changeText(await screen.findByLabelText('City or postcode'), 'boston');
    fireEvent.press(screen.getByRole('button', { name: 'Search' }));

    fireEvent.press(await screen.findByText('Corner Market'));

    expect(await screen.findByText(/from the center of Boston, MA/)).toBeOnTheScreen();
  });

  it('offers the city field when the position cannot be read', async () => {
    await renderNearby({ location: { getCoordinates: () => Promise.reject(new Error('Off')) } });

    expect(await screen.findByText('We couldn’t find your location')).toBeOnTheScreen();
    expect(screen.getByLabelText('City or postcode')).toBeOnTheScreen();
  });

  it('opens the details of a pressed pin', async () => {
    const { services } = await renderNearby({});
    await screen.findByText('Corner Market');

    fireEvent(screen.UNSAFE_getByType(services.maps.PinMap), 'selectPin', MARKET.id);

    expect(await screen.findByText('Source: Visit, Mar 25, 2025')).toBeOnTheScreen();
  });

  it('opens the map app for directions', async () => {
    const { services } = await renderNearby({});
    fireEvent.press(await screen.findByText('Corner Market'));

    fireEvent.press(await screen.findByRole('button', { name: 'Directions' }));

    await waitFor(() => expect(services.links.openUrl).toHaveBeenCalledWith('geo:42.36,-71.06'));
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
