import { randomUUID } from 'expo-crypto';
import { expoBackgroundTask } from './src/platform/backgroundTask/expoBackgroundTask';
import { systemHealthSource } from './src/platform/health/systemHealthSource';
import { expoLocation } from './src/platform/location/expoLocation';
import { googleMaps } from './src/platform/map/googleMaps';
import { readApiUrl } from './src/platform/readApiUrl';
import { cameraBarcodeScanner } from './src/platform/barcodeScanner/cameraBarcodeScanner';
import { createNetInfoConnectivity } from './src/platform/connectivity/createNetInfoConnectivity';
import { expoDatabaseDriver } from './src/platform/database/expoDatabaseDriver';
import { systemPickers } from './src/platform/datePicker/systemPickers';
import { systemLinks } from './src/platform/links/systemLinks';
import { createNotifeeReminders } from './src/platform/reminders/notifeeReminders';
import { expoSecureStore } from './src/platform/secureStore/expoSecureStore';
import { systemSharing } from './src/platform/sharing/systemSharing';
import { registerApp } from './src/registerApp';
import { syncNativeAppearance } from './src/shell/syncNativeAppearance';

const apiUrl = readApiUrl(process.env.EXPO_PUBLIC_API_URL, !__DEV__);

syncNativeAppearance();

registerApp({
  apiUrl,
  backgroundTask: expoBackgroundTask,
  barcodeScanner: cameraBarcodeScanner,
  connectivity: createNetInfoConnectivity(apiUrl),
  createUuid: randomUUID,
  databaseDriver: expoDatabaseDriver,
  fetch: (url, init) => fetch(url, init),
  healthSource: systemHealthSource,
  links: systemLinks,
  location: expoLocation,
  maps: googleMaps,
  pickers: systemPickers,
  reminders: createNotifeeReminders(),
  secureStore: expoSecureStore,
  sharing: systemSharing,
});
