import type { BackgroundTask } from '../../../src/platform/backgroundTask/BackgroundTask';
import { defineDevAction } from '../devPanel/devControls';

export const backgroundTaskStandIn: BackgroundTask = {
  register: (task) => defineDevAction('Run background task', () => void task()),
};
