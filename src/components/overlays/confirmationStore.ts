import { Keyboard } from 'react-native';
import { create } from 'zustand';

export type ConfirmationOptions = {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
};

type Confirmation = ConfirmationOptions & { resolve: (isConfirmed: boolean) => void };

export const useConfirmationStore = create<{ confirmation: Confirmation | null }>(() => ({
  confirmation: null,
}));

export function answerConfirmation(isConfirmed: boolean): void {
  const { confirmation } = useConfirmationStore.getState();
  useConfirmationStore.setState({ confirmation: null });
  confirmation?.resolve(isConfirmed);
}

/** Opens the dialog, and resolves to false if it is dismissed. Close any open `Sheet` first. */
export function requestConfirmation(options: ConfirmationOptions): Promise<boolean> {
  answerConfirmation(false);
  Keyboard.dismiss();
  return new Promise((resolve) => {
    useConfirmationStore.setState({ confirmation: { ...options, resolve } });
  });
}
