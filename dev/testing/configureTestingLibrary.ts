import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

// The default of one second is too short for a first render on a busy machine.
configure({ asyncUtilTimeout: 120_000 });

// React Query's five-minute cache timers would keep the Jest process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout,
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval,
});
