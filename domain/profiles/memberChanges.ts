import type { Instant } from '../dates/dateTypes.ts';

export type MemberChange = { changedByUserId: string | null; changedAt: Instant };

/** Returns true for a change that someone else made after `viewer` joined the profile. */
export function isAnnouncedTo(
  change: MemberChange,
  viewer: { userId: string; addedAt: Instant },
): boolean {
  return change.changedByUserId !== viewer.userId && change.changedAt >= viewer.addedAt;
}
