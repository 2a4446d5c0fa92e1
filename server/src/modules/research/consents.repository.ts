import type { PoolClient } from 'pg';
import type { LocalDate } from '../../../../domain/dates/dateTypes.ts';
import type { ProfileMember } from '../profiles/profileAccess.ts';

export async function insertConsent(
  client: PoolClient,
  { profileId, userId }: ProfileMember,
  { textVersion, consentDate }: { textVersion: number; consentDate: LocalDate },
): Promise<void> {
  await client.query(
    `INSERT INTO research_consents (profile_id, consented_by, text_version, consent_date)
     VALUES ($1, $2, $3, $4)`,
    [profileId, userId, textVersion, consentDate],
  );
}

export async function withdrawOpenConsent(client: PoolClient, profileId: string): Promise<void> {
  await client.query(
    `UPDATE research_consents SET withdrawn_at = now()
     WHERE profile_id = $1 AND withdrawn_at IS NULL`,
    [profileId],
  );
}
