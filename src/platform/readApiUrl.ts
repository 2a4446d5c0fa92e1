const DEVELOPMENT_API_URL = 'http://localhost:4000';

/** Returns the API's base URL. A release build accepts only HTTPS, since it sends health data. */
export function readApiUrl(configuredUrl: string | undefined, isRelease: boolean): string {
  if (isRelease && !configuredUrl?.startsWith('https://')) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an https:// URL in a release build, received ${configuredUrl}`,
    );
  }
  return (configuredUrl || DEVELOPMENT_API_URL).replace(/\/+$/, '');
}
