import { renderHook } from '@testing-library/react-native';

import type { SimulatedPhone } from '../node/simulatedPhone/simulatedPhone';
import { DataClientContext } from '../../src/services/session/dataClientContext';
import './configureTestingLibrary';

/** Renders a hook on the phone's data. Nothing syncs until the test calls `syncNow`. */
export function renderDataHook<Result, Props>(
  phone: SimulatedPhone,
  useHook: (props: Props) => Result,
  initialProps?: Props,
) {
  return renderHook(useHook, {
    initialProps,
    wrapper: ({ children }) => (
      <DataClientContext value={phone.client}>{children}</DataClientContext>
    ),
  });
}
