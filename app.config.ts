import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const ICON_BACKGROUND_COLOR = '#0B0F0A';
const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;
const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_API_KEY;
const apiUrl = process.env.EXPO_PUBLIC_API_URL || 'http://localhost:4000';

// Expo sets NODE_ENV to production when it bundles a release, which sends health data.
if (process.env.NODE_ENV === 'production' && !apiUrl.startsWith('https://')) {
  throw new Error(
    `EXPO_PUBLIC_API_URL must be an https:// URL in a release build, received ${apiUrl}`,
  );
}

const config: ExpoConfig = {
  name: 'Plumtally',
  slug: 'plumtally',
  scheme: 'plumtally',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: 'app.plumtally',
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
  },
  android: {
    package: 'app.plumtally',
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      // Also the small icon of reminder notifications.
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: ICON_BACKGROUND_COLOR,
    },
    permissions: [
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.health.READ_STEPS',
      'android.permission.health.READ_SLEEP',
      'android.permission.health.READ_RESTING_HEART_RATE',
      'android.permission.health.READ_HEALTH_DATA_IN_BACKGROUND',
    ],
    // Libraries declare these for features that the app does not use.
    blockedPermissions: [
      'android.permission.ACCESS_NOTIFICATION_POLICY',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_FULL_SCREEN_INTENT',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  web: { bundler: 'metro' },
  extra: {
    hasGoogleMapsKey: {
      android: Boolean(androidGoogleMapsApiKey),
      ios: Boolean(iosGoogleMapsApiKey),
    },
  },
  plugins: [
    [
      'expo-build-properties',
      {
        android: {
          // Health Connect needs Android 8.
          minSdkVersion: 26,
          extraMavenRepos: ['../../node_modules/@notifee/react-native/android/libs'],
        },
        ios: { enableSceneSupport: true },
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: '#F3F6FA',
        dark: { backgroundColor: '#000000' },
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: 'Plumtally uses the camera to scan food barcodes.',
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Plumtally uses your location to find stores and restaurants nearby. It is not stored.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      '@kingstinct/react-native-healthkit',
      {
        NSHealthShareUsageDescription:
          'Plumtally reads steps, sleep and resting heart rate to show them beside food and labs.',
        NSHealthUpdateUsageDescription: 'Plumtally never writes to Apple Health.',
        background: false,
      },
    ],
    'react-native-health-connect',
    [
      './src/platform/health/healthRationale.config.js',
      {
        privacyUrl: new URL('/privacy', apiUrl).href,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey, iosGoogleMapsApiKey }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-sqlite', { useSQLCipher: true }],
    './src/platform/database/backupExclusion.config.js',
    'expo-background-task',
    'expo-font',
    'expo-localization',
    'expo-web-browser',
    '@react-native-community/datetimepicker',
  ],
};

export default config;
