import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { usePlatformServices } from '../../../platform/PlatformServices';

/** Asks on mount, and checks again on return from the system settings. Null until it is known. */
export function useCameraPermission(): boolean | null {
  const { barcodeScanner } = usePlatformServices();
  const [isGranted, setIsGranted] = useState<boolean | null>(null);

  useEffect(() => {
    const applyResult = (result: Promise<boolean>) =>
      void result.then(setIsGranted, () => setIsGranted(false));

    applyResult(barcodeScanner.requestPermission());
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') applyResult(barcodeScanner.hasPermission());
    });
    return () => subscription.remove();
  }, [barcodeScanner]);

  return isGranted;
}
