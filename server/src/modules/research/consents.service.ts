import type { Pool } from 'pg';
import type { LocalDate } from '../../../../domain/dates/dateTypes.ts';
import { getLatestCurrentDate } from '../../../../domain/dates/futureDates.ts';
import {
  canGiveResearchConsent,
  canWithdrawResearchConsent,
  RESEARCH_CONSENT_TEXT_VERSION,
} from '../../../../domain/research/consent.ts';
import { withTransaction } from '../../db/transaction.ts';
import { HttpError } from '../../http/HttpError.ts';
import { getUser } from '../account/users.repository.ts';
import { getProfile, lockProfileAsMember, lockProfileAsOwner } from '../profiles/profileAccess.ts';
import { incrementProfileVersion } from '../profiles/profiles.repository.ts';
import type { Profile } from '../profiles/profiles.schemas.ts';
import { claimIdempotencyKey, type IdempotentRequest } from '../sync/idempotency.repository.ts';
import { insertConsent, withdrawOpenConsent } from './consents.repository.ts';

/** Changes nothing while the profile is opted in, so a repeat does not move the window. */
export async function giveConsent(
  pool: Pool,
  request: IdempotentRequest,
  consent: { textVersion: number; consentDate: LocalDate },
): Promise<Profile> {
  if (consent.textVersion !== RESEARCH_CONSENT_TEXT_VERSION) {
    throw new HttpError(
      'consent_version_outdated',
      `textVersion must be ${RESEARCH_CONSENT_TEXT_VERSION}, received ${consent.textVersion}`,
    );
  }

  return withTransaction(pool, async (client) => {
    const isFirstRequest = await claimIdempotencyKey(client, request);
    const { role, researchOptIn } = await lockProfileAsOwner(client, request);
    const { birthDate } = await getUser(client, request.userId);
    if (!canGiveResearchConsent({ role, birthDate }, getLatestCurrentDate(new Date()))) {
      throw new HttpError('adult_required', 'The owner must be 18 or over to consent');
    }

    if (isFirstRequest && !researchOptIn) {
      await insertConsent(client, request, consent);
      await incrementProfileVersion(client, request.profileId);
    }
    return getProfile(client, request);
  });
}

export function withdrawConsent(pool: Pool, request: IdempotentRequest): Promise<Profile> {
  return withTransaction(pool, async (client) => {
    const isFirstRequest = await claimIdempotencyKey(client, request);
    const { role, researchOptIn } = await lockProfileAsMember(client, request);
    if (!canWithdrawResearchConsent(role)) {
      throw new HttpError('owner_required', `role must be owner or self, is ${role}`);
    }

    if (isFirstRequest && researchOptIn) {
      await withdrawOpenConsent(client, request.profileId);
      await incrementProfileVersion(client, request.profileId);
    }
    return getProfile(client, request);
  });
}
