import type { LocalDate } from '../dates/dateTypes.ts';

export const DAY_STATUS_KINDS = ['sick', 'notFullyLogged'] as const;
export type DayStatusKind = (typeof DAY_STATUS_KINDS)[number];

/** An ordinary day has no record. */
export type DayStatus = { localDate: LocalDate; status: DayStatusKind };
