import { addDays } from '../../../domain/dates/localDate.ts';
import { getPresetRange } from '../../../domain/reports/reportRange.ts';
import { countReports, createReport } from '../api/reports.ts';
import type { SeedContext } from './seedContext.ts';

/** The records of these sections come from seeders that run before this one. */
const SECTIONS = ['intake', 'labs', 'medications', 'diagnoses'] as const;

export async function seedRecords({
  profiles,
  owner,
  caregiver,
  today,
}: SeedContext): Promise<void> {
  const profileId = profiles.PKU.id;
  if ((await countReports(owner, profileId)) > 0) return;

  const quarter = getPresetRange('quarter', addDays(today, -60));
  const month = getPresetRange('month', addDays(today, -30));
  await createReport(owner, profileId, { ...quarter, sections: SECTIONS });
  await createReport(caregiver, profileId, { ...month, sections: SECTIONS });
}
