import { create } from 'zustand';

type RouteParams = ReactNavigation.RootParamList;

export type NavigationRequest = {
  [Name in keyof RouteParams]: { profileId: string; name: Name; params: RouteParams[Name] };
}[keyof RouteParams];

export const useNavigationRequestStore = create<{ request: NavigationRequest | null }>(() => ({
  request: null,
}));

/** Opens a route from outside the navigator, as soon as `profileId` is the active profile. */
export function requestNavigation(request: NavigationRequest): void {
  useNavigationRequestStore.setState({ request });
}
