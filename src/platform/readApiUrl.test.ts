import { readApiUrl } from './readApiUrl';

it.each([undefined, 'http://api.example.org'])('refuses %s in a release build', (url) => {
  expect(() => readApiUrl(url, true)).toThrow('EXPO_PUBLIC_API_URL');
});

it('removes a trailing slash', () => {
  expect(readApiUrl('https://api.example.org/', true)).toBe('https://api.example.org');
});

it('defaults to the local server in a development build', () => {
  expect(readApiUrl(undefined, false)).toBe('http://localhost:4000');
});
