import { useAccount } from '../session/useAccount';
import type { ProfileActions } from './profileActions';

export function useProfileActions(): ProfileActions {
  return useAccount().profiles;
}
