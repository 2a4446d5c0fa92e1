import { create } from 'zustand';

type Toast = {
  message: string;
  tone?: 'neutral' | 'error';
  action?: { label: string; onPress: () => unknown };
};

type ToastState = {
  toast: Toast | null;
  /** In mounting order. Only the last host draws the toast. */
  hostIds: string[];
};

export const useToastStore = create<ToastState>(() => ({ toast: null, hostIds: [] }));

/** Returns the function that unregisters the host. */
export function registerToastHost(hostId: string): () => void {
  useToastStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
  return () => {
    useToastStore.setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
  };
}

/** Shows a brief message above the tab bar or footer, replacing the previous one. */
export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}

/** For a newly opened screen or sheet, whose controls the toast would cover. An error stays. */
export function hideNeutralToast(): void {
  if (useToastStore.getState().toast?.tone !== 'error') hideToast();
}
