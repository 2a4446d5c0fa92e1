import '@expo/metro-runtime';
import { randomUUID } from 'expo-crypto';
import { readApiUrl } from '../../src/platform/readApiUrl';
import { registerApp } from '../../src/registerApp';
import { mountDevPanel } from './devPanel/mountDevPanel';
import { backgroundTaskStandIn } from './standIns/backgroundTaskStandIn';
import { browserLinks } from './standIns/browserLinks';
import { browserConnectivity, fetchInBrowser } from './standIns/browserNetwork';
import { browserPickers } from './standIns/browserPickers';
import { browserSharing } from './standIns/browserSharing';
import { faultInjectingDatabaseDriver } from './standIns/faultInjectingDatabaseDriver';
import { healthSourceStandIn } from './standIns/healthSourceStandIn';
import { localStorageSecureStore } from './standIns/localStorageSecureStore';
import { createRemindersStandIn } from './standIns/remindersStandIn';
import { simulatedBarcodeScanner } from './standIns/simulatedBarcodeScanner';
import { simulatedLocation } from './standIns/simulatedLocation';
import { simulatedMaps } from './standIns/simulatedMaps';

const apiUrlParameter = new URLSearchParams(location.search).get('apiUrl');

mountDevPanel();

registerApp({
  apiUrl: readApiUrl(apiUrlParameter ?? process.env.EXPO_PUBLIC_API_URL, false),
  backgroundTask: backgroundTaskStandIn,
  barcodeScanner: simulatedBarcodeScanner,
  connectivity: browserConnectivity,
  createUuid: randomUUID,
  databaseDriver: faultInjectingDatabaseDriver,
  fetch: fetchInBrowser,
  healthSource: healthSourceStandIn,
  links: browserLinks,
  location: simulatedLocation,
  maps: simulatedMaps,
  pickers: browserPickers,
  reminders: createRemindersStandIn(),
  secureStore: localStorageSecureStore,
  sharing: browserSharing,
});
