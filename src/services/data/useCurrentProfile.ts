import type { LocalProfile } from '../../storage/recordTypes';
import { useRetainedValue } from '../session/useRetainedValue';
import { useActiveProfile } from './useActiveProfile';

/** For components that mount only while a profile is active. */
export function useCurrentProfile(): LocalProfile {
  return useRetainedValue(useActiveProfile(), 'active profile');
}
