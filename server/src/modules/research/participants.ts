import type { LocalDate } from '../../../../domain/dates/dateTypes.ts';
import { calculateAgeYears } from '../../../../domain/profiles/age.ts';
import type { Condition } from '../../../../domain/profiles/conditions.ts';
import type { Queryable } from '../../db/pool.ts';

/** The conditions are rare, so an age band is omitted for a smaller group of one condition. */
export const MIN_AGE_BAND_GROUP_SIZE = 11;

// Written with "to", since a spreadsheet reads "5-12" as a date.
const AGE_BANDS = [
  { label: '0 to 4', maxAgeYears: 4 },
  { label: '5 to 12', maxAgeYears: 12 },
  { label: '13 to 17', maxAgeYears: 17 },
  { label: '18 to 39', maxAgeYears: 39 },
];
const OLDEST_AGE_BAND = '40 and over';

type ConsentRow = {
  participantId: string;
  profileId: string;
  condition: Condition;
  birthDate: LocalDate;
  consentDate: LocalDate;
};

export type Participant = Omit<ConsentRow, 'birthDate'> & { ageBand: string | null };

// Uses the age at consent: a band that changed between exports would reveal a birthday.
function getAgeBand({ birthDate, consentDate }: ConsentRow): string {
  const ageYears = calculateAgeYears(birthDate, consentDate);
  return AGE_BANDS.find(({ maxAgeYears }) => ageYears <= maxAgeYears)?.label ?? OLDEST_AGE_BAND;
}

/** Lists the profiles that are opted in now, in the order of their random ids. */
export async function listParticipants(database: Queryable): Promise<Participant[]> {
  const { rows } = await database.query<ConsentRow>(
    `SELECT participant_id AS "participantId", profile_id AS "profileId", condition,
       birth_date AS "birthDate", consent_date AS "consentDate"
     FROM research_consents JOIN profiles ON profiles.id = profile_id
     WHERE withdrawn_at IS NULL ORDER BY participant_id`,
  );

  const getGroup = (row: ConsentRow) => `${row.condition} ${getAgeBand(row)}`;
  const groupSizes = new Map<string, number>();
  for (const group of rows.map(getGroup)) groupSizes.set(group, (groupSizes.get(group) ?? 0) + 1);

  return rows.map((row) => {
    const { birthDate, ...participant } = row;
    const isGroupLarge = (groupSizes.get(getGroup(row)) ?? 0) >= MIN_AGE_BAND_GROUP_SIZE;
    return { ...participant, ageBand: isGroupLarge ? getAgeBand(row) : null };
  });
}
