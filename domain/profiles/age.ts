import type { LocalDate } from '../dates/dateTypes.ts';

const MINIMUM_ACCOUNT_AGE_YEARS = 13;
const ADULT_AGE_YEARS = 18;

/** Returns completed years. A 29 February birthday counts from 1 March in a common year. */
export function calculateAgeYears(birthDate: LocalDate, today: LocalDate): number {
  const yearDifference = Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4));
  const hasHadBirthday = today.slice(5) >= birthDate.slice(5);
  return hasHadBirthday ? yearDifference : yearDifference - 1;
}

export function canHoldAccount(birthDate: LocalDate, today: LocalDate): boolean {
  return calculateAgeYears(birthDate, today) >= MINIMUM_ACCOUNT_AGE_YEARS;
}

export function isAdult(birthDate: LocalDate, today: LocalDate): boolean {
  return calculateAgeYears(birthDate, today) >= ADULT_AGE_YEARS;
}

/** Only an adult may own the profile of a patient who is too young for an account. */
export function canOwnProfile(
  birthDates: { owner: LocalDate; patient: LocalDate },
  today: LocalDate,
): boolean {
  return canHoldAccount(birthDates.patient, today) || isAdult(birthDates.owner, today);
}
