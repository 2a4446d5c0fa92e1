import { screen } from '@testing-library/react-native';
import { renderScreen } from './renderScreen';
import { createTestPhone } from './testPhone';
import { toLocalDate } from '../../domain/dates/localDate.ts';
import { buildEntry, buildLimitSet } from '../../domain/diary/testing/diaryFactories.ts';
import type { ProfileFields } from '../../domain/profiles/profile.ts';
import type { RecordWrite } from '../../src/storage/recordTypes';

export const NOW = new Date('2026-03-10T12:30:00');

export function buildLimitWrite(...parameters: Parameters<typeof buildLimitSet>): RecordWrite {
  return { collection: 'limit-sets', fields: buildLimitSet(...parameters) };
}

export const PHE_LIMIT = buildLimitWrite({ phe_mg: { min: null, max: 300 } });

/** The entry is a lunch at `NOW`, unless `overrides` says otherwise. */
export function buildEntryWrite(
  ...[amounts, overrides]: Parameters<typeof buildEntry>
): RecordWrite {
  const timing = { localDate: toLocalDate(NOW), loggedAt: NOW.toISOString() };
  return { collection: 'food-entries', fields: buildEntry(amounts, { ...timing, ...overrides }) };
}

export async function renderToday(
  records: RecordWrite[],
  profile?: Partial<ProfileFields>,
): Promise<void> {
  renderScreen((await createTestPhone({ profile, records })).phone);
  await screen.findByLabelText('Days');
}
