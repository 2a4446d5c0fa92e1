import { useFonts } from 'expo-font';
import { useEffect, type ReactElement } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './components/ErrorBoundary';
import { OverlayHost } from './components/overlays/OverlayHost';
import { FONT_ASSETS } from './design/fonts';
import { PlatformServicesContext, type PlatformServices } from './platform/PlatformServices';
import { useForegroundHealthImport } from './services/health/useForegroundHealthImport';
import { useReminderService } from './services/reminders/useReminderService';
import { DataProvider } from './services/session/DataProvider';
import type { DataClient } from './services/session/sessionTypes';
import { SessionSwitch } from './shell/SessionSwitch';
import { ThemeProvider } from './shell/ThemeProvider';
import { loadThemePreference, useThemePreferenceStore } from './state/themePreference';

type AppProps = { services: PlatformServices; client: DataClient };

export function App({ services, client }: AppProps): ReactElement {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const themePreference = useThemePreferenceStore((state) => state.preference);
  const isReady = (areFontsLoaded || fontError !== null) && themePreference !== null;

  useReminderService(client, services.reminders);
  useForegroundHealthImport(client, services.healthSource);

  useEffect(() => {
    void loadThemePreference(services.secureStore);
  }, [services]);

  return (
    <PlatformServicesContext value={services}>
      <DataProvider client={client}>
        <SafeAreaProvider>
          <KeyboardProvider>
            {isReady && (
              <ThemeProvider preference={themePreference}>
                <ErrorBoundary>
                  <OverlayHost>
                    <SessionSwitch />
                  </OverlayHost>
                </ErrorBoundary>
              </ThemeProvider>
            )}
          </KeyboardProvider>
        </SafeAreaProvider>
      </DataProvider>
    </PlatformServicesContext>
  );
}
