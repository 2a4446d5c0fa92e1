import type { ComponentProps, ReactElement } from 'react';
import { Button } from './Button';

type DeleteButtonProps = Pick<ComponentProps<typeof Button>, 'label' | 'onPress'>;

export function DeleteButton(props: DeleteButtonProps): ReactElement {
  return <Button variant="dangerLink" icon="trash-outline" {...props} />;
}
