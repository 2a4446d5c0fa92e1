const TARGET_LOCAL_HOUR = 15;

/**
 * Returns a fixed-offset zone in which `now` is mid-afternoon, so that no test run crosses local
 * midnight, and breakfast and lunch are always in the past.
 */
export function findAfternoonTimeZone(now: Date): string {
  const offsetHours = ((TARGET_LOCAL_HOUR - now.getUTCHours() + 35) % 24) - 11;
  // The Etc zones have the opposite sign: Etc/GMT-3 is UTC+3.
  return `Etc/GMT${offsetHours > 0 ? '-' : '+'}${Math.abs(offsetHours)}`;
}
