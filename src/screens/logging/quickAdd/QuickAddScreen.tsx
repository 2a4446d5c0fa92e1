import type { ReactElement } from 'react';
import type { StackScreenProps } from '../../../navigation/routeTypes';
import { QuickAddForm } from './QuickAddForm';

export function QuickAddScreen({ route }: StackScreenProps<'QuickAdd'>): ReactElement {
  const { name, ...target } = route.params;
  return <QuickAddForm source={target} initialName={name} />;
}
