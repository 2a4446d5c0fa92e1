import { matchDayDoses } from '../../../domain/medications/dayDoses.ts';
import { listMedicationChanges } from '../../../domain/medications/medicationHistory.ts';
import {
  buildDoseEntry,
  buildMedication,
  buildRevision,
} from '../../../domain/medications/testing/medicationFactories.ts';
import { addMemberPhone, createTestPhone } from '../../../dev/testing/testPhone';

const DATE = '2026-01-10';

function buildEditedMedication(dose) {
  const revisions = [buildRevision(), buildRevision({ effectiveFrom: DATE, dose })];
  return buildMedication({ dose, revisions });
}

/** The owner changes the dose to 200 mg and gives it; a caregiver's change to 300 mg arrives last. */
async function syncConcurrentEdits() {
  const testPhone = await createTestPhone({
    records: [{ collection: 'medications', fields: buildMedication() }],
  });
  const { account: owner, profileId, recordIds } = testPhone;
  const { account: caregiver } = await addMemberPhone(testPhone);
  const [id] = recordIds;

  await owner.records.saveRecords(profileId, [
    { collection: 'medications', id, fields: buildEditedMedication('200 mg') },
    { collection: 'dose-entries', fields: buildDoseEntry({ medicationId: id, dose: '200 mg' }) },
  ]);
  await caregiver.records.saveRecord(profileId, 'medications', buildEditedMedication('300 mg'), id);
  for (const account of [owner, caregiver, owner]) await account.sync.syncNow();

  return {
    medications: await owner.records.listRecords(profileId, 'medications'),
    entries: await owner.records.listRecords(profileId, 'dose-entries'),
  };
}

describe('two offline edits of one medication', () => {
  it.each([
    ['an earlier day keeps its dose', '2026-01-09', ['100 mg', '100 mg']],
    ['a dose given under the replaced edit keeps its amount', DATE, ['200 mg', '300 mg']],
  ])('%s', async (_title, date, expectedDoses) => {
    const { medications, entries } = await syncConcurrentEdits();

    const { scheduled } = matchDayDoses(medications, entries, date);

    expect(scheduled.map(({ dose }) => dose)).toEqual(expectedDoses);
  });

  it('the history holds only the edit that arrived last', async () => {
    const { medications } = await syncConcurrentEdits();

    expect(listMedicationChanges(medications[0])).toMatchObject([
      { kind: 'changed', previousDose: '100 mg', revision: { dose: '300 mg' } },
      { kind: 'added' },
    ]);
  });
});
