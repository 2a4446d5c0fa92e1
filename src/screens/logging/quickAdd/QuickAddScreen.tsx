import type { ReactElement } from 'react';
import type { StackScreenProps } from '../../../navigation/routeTypes';
import { QuickAddForm } from './QuickAddForm';

export function QuickAddScreen({ route }: StackScreenProps<'QuickAdd'>): ReactElement {
  return <QuickAddForm source={route.params} />;
}
