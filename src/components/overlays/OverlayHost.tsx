import type { ReactElement, ReactNode } from 'react';
import { Column } from '../layout/Column';
import { ConfirmationDialog } from './ConfirmationDialog';
import { useConfirmationStore } from './confirmationStore';
import { ToastHost } from './ToastHost';

/** Draws the toast and the confirmation dialog above `children`. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const confirmation = useConfirmationStore((state) => state.confirmation);
  return (
    <Column fill>
      {/* Were this view flattened, toggling aria-hidden would reparent the native navigator. */}
      <Column fill collapsable={false} aria-hidden={confirmation !== null}>
        {children}
        <ToastHost />
      </Column>
      {confirmation && <ConfirmationDialog {...confirmation} />}
    </Column>
  );
}
