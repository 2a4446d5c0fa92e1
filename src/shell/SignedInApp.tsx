import { onlineManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { AppNavigator } from '../navigation/AppNavigator';
import { usePlatformServices } from '../platform/PlatformServices';
import { useActiveProfile } from '../services/data/useActiveProfile';
import { FoodLibraryProvider } from '../services/foods/FoodLibraryProvider';

// A request fails at once when offline, so that its screen can say so and offer a retry.
const QUERY_OPTIONS = {
  networkMode: 'always',
  retry: false,
  staleTime: 60_000,
  refetchOnReconnect: true,
} as const;

/** Mounted once per account, so that no cached response outlives a sign-out. */
export function SignedInApp(): ReactElement {
  const [queryClient] = useState(
    () => new QueryClient({ defaultOptions: { queries: QUERY_OPTIONS } }),
  );
  const profileId = useActiveProfile()?.id ?? null;
  const { connectivity } = usePlatformServices();

  // By default TanStack Query listens to a browser's online events, which a phone never sends.
  useEffect(
    () => connectivity.subscribe((isOnline) => onlineManager.setOnline(isOnline)),
    [connectivity],
  );

  const navigator = <AppNavigator isSignedIn profileId={profileId} />;

  return (
    <QueryClientProvider client={queryClient}>
      {profileId === null ? (
        navigator
      ) : (
        // The key discards the screens of the previous profile, so that none writes to the next.
        <FoodLibraryProvider key={profileId}>{navigator}</FoodLibraryProvider>
      )}
    </QueryClientProvider>
  );
}
