import { useRef } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 400;

/**
 * Returns a function that records a tap on `targetId` and tells whether it ends a double tap. A
 * local save resolves between the two taps, so a control's pending state does not catch the second.
 */
export function useDoubleTapGuard(): (targetId: string) => boolean {
  const lastTapRef = useRef({ targetId: '', timeMs: 0 });

  return function isSecondTap(targetId) {
    const lastTap = lastTapRef.current;
    const timeMs = performance.now();
    lastTapRef.current = { targetId, timeMs };
    return lastTap.targetId === targetId && timeMs - lastTap.timeMs < DOUBLE_TAP_INTERVAL_MS;
  };
}
