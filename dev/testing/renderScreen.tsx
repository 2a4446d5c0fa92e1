import { render } from '@testing-library/react-native';

import type { SimulatedPhone } from '../node/simulatedPhone/simulatedPhone';
import { App } from '../../src/App';
import type { StackParams } from '../../src/navigation/routeTypes';
import type { PlatformServices } from '../../src/platform/PlatformServices';
import { requestNavigation } from '../../src/state/navigationRequestStore';
import { createPlatformFakes } from './platformFakes';
import './configureTestingLibrary';

type RenderOptions<Name extends keyof StackParams> = {
  params?: StackParams[Name];
  services?: Partial<PlatformServices>;
};

/**
 * Launches the whole app on `phone`, with automatic sync, and opens the route `name` of the active
 * profile. Returns the platform services. The screen appears asynchronously: use `findBy` queries.
 */
export function renderScreen<Name extends keyof StackParams>(
  phone: SimulatedPhone,
  name?: Name,
  { params, services: overrides }: RenderOptions<Name> = {},
): PlatformServices {
  const services = { ...phone.services, ...createPlatformFakes(), ...overrides };
  if (name) {
    requestNavigation({ profileId: phone.account.state.getState().activeProfileId, name, params });
  }
  render(<App services={services} client={phone.client} />);
  return services;
}
