import { runExpoCommand } from './runExpoCommand.ts';

const ALLOWED_PERMISSIONS = new Set([
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.CAMERA',
  'android.permission.INTERNET',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.SCHEDULE_EXACT_ALARM',
  'android.permission.VIBRATE',
  'android.permission.health.READ_HEALTH_DATA_IN_BACKGROUND',
  'android.permission.health.READ_RESTING_HEART_RATE',
  'android.permission.health.READ_SLEEP',
  'android.permission.health.READ_STEPS',
  'NSCameraUsageDescription',
  'NSHealthShareUsageDescription',
  // HealthKit requires it even of an app that only reads.
  'NSHealthUpdateUsageDescription',
  // expo-dev-client finds Metro with it.
  'NSLocalNetworkUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'com.apple.developer.healthkit',
  'com.apple.developer.usernotifications.time-sensitive',
]);

type AndroidPermission = { $: { 'android:name': string; 'tools:node'?: string } };

type NativeSettings = {
  android: { manifest: { manifest: { 'uses-permission': AndroidPermission[] } } };
  ios: { infoPlist: object; entitlements: object };
};

/** Returns one line per permission that the config plugins declare and the allowlist lacks. */
export async function checkPermissions(): Promise<string[]> {
  const config = JSON.parse(await runExpoCommand(['config', '--type', 'introspect', '--json']));
  // The introspection command prints its result under this key.
  const { android, ios }: NativeSettings = config._internal.modResults;
  const permissions = [
    ...android.manifest.manifest['uses-permission']
      .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
      .map(({ $: attributes }) => attributes['android:name']),
    ...Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription')),
    ...Object.keys(ios.entitlements),
  ];
  console.log(`${permissions.length} permissions and entitlements declared`);
  return permissions
    .filter((permission) => !ALLOWED_PERMISSIONS.has(permission))
    .map((permission) => `${permission} is declared but is not in ALLOWED_PERMISSIONS`);
}
