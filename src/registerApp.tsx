import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { App } from './App';
import { hideToast } from './components/overlays/toastStore';
import type { PlatformServices } from './platform/PlatformServices';
import { importHealthDataIfDue } from './services/health/scheduledImport';
import { refreshReminders } from './services/reminders/refreshReminders';
import { createDataClient } from './services/session/dataClient';

/** Starts the app on `services`. An entry point calls this once, at module scope. */
export function registerApp(services: PlatformServices): void {
  const client = createDataClient(services);
  client.addSignOutListener(services.sharing.deleteSharedFiles);
  client.addSignOutListener(hideToast);
  services.backgroundTask.register(async () => {
    await refreshReminders(client, services.reminders);
    await importHealthDataIfDue(client, services.healthSource, { isBackground: true });
  });

  void preventAutoHideAsync();
  registerRootComponent(() => <App services={services} client={client} />);
}
