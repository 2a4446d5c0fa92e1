/** A calendar day as `YYYY-MM-DD`. It has no time zone, and sorts correctly as a string. */
export type LocalDate = string;

/** A wall-clock time as 24-hour `HH:mm`. */
export type LocalTime = string;

/** An ISO 8601 instant in UTC, as `Date.prototype.toISOString` returns it. */
export type Instant = string;

/** Both bounds are inclusive. */
export type DateRange = { from: LocalDate; to: LocalDate };
