import type { SeedContext } from './seedContext.ts';

/** The link behind the daily activity that wellbeing.seeder.ts writes. */
export async function seedRecords(context: SeedContext): Promise<void> {
  const { profiles, caregiver, now, putRecords } = context;
  await putRecords(profiles.PKU, 'device-links', [
    {
      key: 'appleHealth',
      author: caregiver,
      fields: {
        kind: 'healthStore',
        provider: 'appleHealth',
        status: 'connected',
        lastSyncAt: now,
        missingMetrics: [],
      },
    },
  ]);
}
