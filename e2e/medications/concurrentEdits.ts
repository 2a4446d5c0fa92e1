import { addCaregiver } from '../../dev/node/api/profiles.ts';
import { listRecords, putRecord } from '../../dev/node/api/records.ts';
import type { ApiUser } from '../../dev/node/api/users.ts';
import { confirmDialog } from '../support/dialogs.ts';
import type { Phone } from '../support/phone.ts';
import { expect } from '../support/test.ts';
import { getButton, openMedication, putMedication } from './medicationsPage.ts';

type CareTeam = { owner: ApiUser; caregiver: ApiUser; profileId: string };

/** The owner stops a medication on `phone`. The caregiver then saves `caregiverCopy` with a note. */
export async function stopMedicationThenEditNote(
  phone: Phone,
  { owner, caregiver, profileId }: CareTeam,
  caregiverCopy: 'outdated' | 'current',
): Promise<void> {
  await addCaregiver(owner, profileId, caregiver);
  const outdatedCopy = await putMedication(owner, profileId, { times: ['08:30'] });
  await phone.restartApp();
  await openMedication(phone.page);
  await getButton(phone.page, 'Stop this medication').click();
  await confirmDialog(phone.page, 'Stop');
  const listMedications = () => listRecords(caregiver, profileId, 'medications');
  await expect.poll(listMedications).toMatchObject([{ active: false }]);

  const [currentCopy] = await listMedications();
  const fields = {
    ...(caregiverCopy === 'outdated' ? outdatedCopy : currentCopy),
    note: 'With food',
  };
  await putRecord(caregiver, profileId, 'medications', fields, { id: outdatedCopy.id });
  await phone.restartApp();
}
