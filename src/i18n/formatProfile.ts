import type { LocalDate } from '../../domain/dates/dateTypes.ts';
import { calculateAgeYears } from '../../domain/profiles/age.ts';
import type { Condition } from '../../domain/profiles/conditions.ts';
import type { MemberRole } from '../../domain/profiles/profile.ts';
import { translate } from './translate';

export function formatConditionName(condition: Condition): string {
  return translate(`profiles.conditions.${condition}.name`);
}

export function formatConditionShortName(condition: Condition): string {
  return translate(`profiles.conditions.${condition}.shortName`);
}

export function formatRoleName(role: MemberRole): string {
  return translate(`profiles.roles.${role}`);
}

export function formatAge(birthDate: LocalDate, today: LocalDate): string {
  const count = calculateAgeYears(birthDate, today);
  return count < 1 ? translate('profiles.ageUnderOne') : translate('profiles.age', { count });
}
