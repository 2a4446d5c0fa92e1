import { useNavigationState } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { QueryPauseContext } from '../services/data/queryPauseContext';
import type { TabParams } from './routeTypes';

type TabQueryScopeProps = { name: keyof TabParams; children: ReactElement };

/**
 * Pauses a tab's queries while another tab is selected, so that a save does not redraw hidden
 * charts. Today is never paused: its totals must be current in its first frame.
 */
export function TabQueryScope({ name, children }: TabQueryScopeProps): ReactElement {
  const isSelected = useNavigationState((state) => state.routeNames[state.index] === name);
  return <QueryPauseContext value={!isSelected && name !== 'Today'}>{children}</QueryPauseContext>;
}
