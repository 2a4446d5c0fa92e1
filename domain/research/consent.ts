import type { LocalDate } from '../dates/dateTypes.ts';
import { isAdult } from '../profiles/age.ts';
import type { MemberRole } from '../profiles/profile.ts';

/** Stored with each consent. Increment it whenever the app's consent text changes in meaning. */
export const RESEARCH_CONSENT_TEXT_VERSION = 1;

export function canGiveResearchConsent(
  member: { role: MemberRole; birthDate: LocalDate },
  today: LocalDate,
): boolean {
  return member.role === 'owner' && isAdult(member.birthDate, today);
}

export function canWithdrawResearchConsent(role: MemberRole): boolean {
  return role === 'owner' || role === 'self';
}
