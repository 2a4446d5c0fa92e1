import { openAuthSessionAsync } from 'expo-web-browser';
import { systemLinks } from './systemLinks';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

it.each([
  [{ type: 'success', url: 'plumtally://devices?code=1' }, 'plumtally://devices?code=1'],
  [{ type: 'cancel' }, null],
  [{ type: 'dismiss' }, null],
])('resolves the sign-in result %j to %s', async (result, expectedUrl) => {
  jest.mocked(openAuthSessionAsync).mockResolvedValue(result);

  const url = await systemLinks.openAuthSession('https://vendor.invalid', 'plumtally://devices');

  expect(url).toBe(expectedUrl);
});
