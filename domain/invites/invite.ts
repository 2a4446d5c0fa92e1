import type { LocalDate } from '../dates/dateTypes.ts';

export const INVITE_VALIDITY_HOURS = 72;
export const MAX_MEMBER_COUNT = 10;
export const MAX_OPEN_INVITE_COUNT = 20;

export const INVITE_ROLES = ['caregiver', 'self'] as const;
export type InviteRole = (typeof INVITE_ROLES)[number];

export const INVITE_STATUSES = ['open', 'used', 'revoked', 'expired'] as const;

/** The role `owner` does not say whether its holder is the patient, so the birth dates decide. */
export function isPresumedPatient(
  owner: { birthDate: LocalDate },
  profile: { birthDate: LocalDate },
): boolean {
  return owner.birthDate === profile.birthDate;
}
