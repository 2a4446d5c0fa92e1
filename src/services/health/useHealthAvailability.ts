import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { HealthAvailability } from '../../platform/health/HealthSource';
import { usePlatformServices } from '../../platform/PlatformServices';

/** Returns null until it is known. Checks again when the user returns from the app store. */
export function useHealthAvailability(): HealthAvailability | null {
  const { healthSource } = usePlatformServices();
  const [availability, setAvailability] = useState<HealthAvailability | null>(null);

  useEffect(() => {
    function checkAvailability(): void {
      healthSource.getAvailability().then(setAvailability, () => setAvailability('unavailable'));
    }
    checkAvailability();
    const subscription = AppState.addEventListener('change', checkAvailability);
    return () => subscription.remove();
  }, [healthSource]);

  return availability;
}
