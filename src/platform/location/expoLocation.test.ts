import * as Location from 'expo-location';
import { expoLocation } from './expoLocation';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

const POSITION = { coords: { latitude: 42.36, longitude: -71.06 } };

afterEach(() => jest.useRealTimers());

describe('expoLocation', () => {
  it.each([
    [true, 'undetermined'],
    [false, 'denied'],
  ])('reports a denial whose canAskAgain is %s as %s', async (canAskAgain, expectedPermission) => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain });

    await expect(expoLocation.getPermission()).resolves.toBe(expectedPermission);
  });

  it('returns the answer to the permission prompt', async () => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ status: 'denied' });

    await expect(expoLocation.requestPermission()).resolves.toBe('denied');
  });

  it.each([
    ['recent', POSITION, null],
    ['current', null, POSITION],
  ])('returns the %s position', async (_, recentPosition, currentPosition) => {
    Location.getLastKnownPositionAsync.mockResolvedValue(recentPosition);
    Location.getCurrentPositionAsync.mockResolvedValue(currentPosition);

    await expect(expoLocation.getCoordinates()).resolves.toEqual({ lat: 42.36, lng: -71.06 });
  });

  it('rejects when no position arrives', async () => {
    jest.useFakeTimers();
    Location.getLastKnownPositionAsync.mockResolvedValue(null);
    Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));

    const result = expoLocation.getCoordinates().catch((error) => error.message);
    await jest.runAllTimersAsync();

    expect(await result).toMatch('No position');
  });
});
