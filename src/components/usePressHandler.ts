import { useRef, useState } from 'react';
import { translate } from '../i18n/translate';
import { showToast } from './overlays/toastStore';

/** A press handler. One that returns a promise is not started again until that promise settles. */
export type PressHandler = () => unknown;

/** Runs `onPress`, and tells the user when it throws or rejects. */
export async function runPressHandler(onPress: PressHandler): Promise<void> {
  try {
    await onPress();
  } catch (error) {
    console.warn('Press handler failed', error instanceof Error ? error.name : typeof error);
    showToast({ message: translate('common.actionFailed'), tone: 'error' });
  }
}

export function usePressHandler(onPress: PressHandler): {
  handlePress: () => void;
  isRunning: boolean;
} {
  const [isRunning, setIsRunning] = useState(false);
  // State updates are asynchronous, so only a ref can reject the second press of a double tap.
  const isRunningRef = useRef(false);

  async function awaitResult(result: Promise<unknown>): Promise<void> {
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await result;
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  function handlePress(): void {
    if (isRunningRef.current) return;
    void runPressHandler(() => {
      const result = onPress();
      return result instanceof Promise ? awaitResult(result) : undefined;
    });
  }

  return { handlePress, isRunning };
}
