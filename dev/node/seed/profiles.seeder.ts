import { addDays } from '../../../domain/dates/localDate.ts';
import type { EmergencyCard } from '../../../domain/profiles/emergencyCard.ts';
import { createDemoLimitSets } from './demoLimits.ts';
import { SICK_DAYS_AGO, type SeedContext } from './seedContext.ts';

const EMERGENCY_CARD: EmergencyCard = {
  conditionDetails: 'Classical PKU, found by newborn screening. No aspartame in any medicine.',
  sickDayPlan: 'Our clinic’s plan: call the dietitian on the first day of fever or vomiting.',
  contacts: [
    { name: 'Metabolic clinic, on call', phone: '+1 202 555 0142' },
    { name: 'Dietitian', phone: '+1 202 555 0177' },
  ],
};

export async function seedRecords({ profiles, today, putRecords }: SeedContext): Promise<void> {
  for (const profile of Object.values(profiles)) {
    const limitSets = createDemoLimitSets(profile.condition, today);
    const records = limitSets.map((fields) => ({ key: fields.effectiveFrom, fields }));
    await putRecords(profile, 'limit-sets', records);
  }
  await putRecords(profiles.PKU, 'emergency-cards', [{ key: 'card', fields: EMERGENCY_CARD }]);
  await putRecords(profiles.PKU, 'day-statuses', [
    { key: 'sick', fields: { localDate: addDays(today, -SICK_DAYS_AGO), status: 'sick' } },
  ]);
}
