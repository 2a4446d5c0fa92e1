import { create } from 'zustand';
import type { ReminderPermission } from '../../platform/reminders/Reminders';

type ReminderStatus = {
  /** Null until it has been read. */
  permission: ReminderPermission | null;
  /** True when the last attempt to schedule the notifications failed. */
  hasFailed: boolean;
};

export const useReminderStatusStore = create<ReminderStatus>(() => ({
  permission: null,
  hasFailed: false,
}));
