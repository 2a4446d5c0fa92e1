import { Platform } from 'react-native';
import { appleHealthSource } from './appleHealthSource';
import { healthConnectSource } from './healthConnectSource';
import type { HealthSource } from './HealthSource';

// Each library can be imported on the other's platform, where it exports stubs.
export const systemHealthSource: HealthSource =
  Platform.OS === 'ios' ? appleHealthSource : healthConnectSource;
