import NetInfo from '@react-native-community/netinfo';

import { createNetInfoConnectivity } from './createNetInfoConnectivity';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

it("checks reachability against the app's own server", () => {
  createNetInfoConnectivity('https://api.invalid');

  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: 'https://api.invalid/health' }),
  );
});

it('counts an error response as a connection', async () => {
  createNetInfoConnectivity('https://api.invalid');

  const [{ reachabilityTest }] = jest.mocked(NetInfo.configure).mock.lastCall;

  expect(await reachabilityTest({ ok: false, status: 502 })).toBe(true);
});

it.each([
  [true, true, true],
  [true, null, true],
  [null, null, true],
  [true, false, false],
  [false, null, false],
])('reports connected %s and reachable %s as %s', (isConnected, isInternetReachable, isOnline) => {
  const listener = jest.fn();
  createNetInfoConnectivity('https://api.invalid').subscribe(listener);

  jest.mocked(NetInfo.addEventListener).mock.lastCall[0]({ isConnected, isInternetReachable });

  expect(listener).toHaveBeenLastCalledWith(isOnline);
});
