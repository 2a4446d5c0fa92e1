import { addCaregiver } from '../../dev/node/api/profiles.ts';
import { listRecords } from '../../dev/node/api/records.ts';
import { MEDICATION_LIMITS } from '../../domain/medications/medication.ts';
import { buildRevision } from '../../domain/medications/testing/medicationFactories.ts';
import { confirmDialog } from '../support/dialogs.ts';
import { pickTime } from '../support/pickers.ts';
import { expect, test } from '../support/test.ts';
import { getDateDaysAgo } from '../today/todayPage.ts';
import {
  getButton,
  openMedication,
  openRecords,
  putDose,
  putMedication,
} from './medicationsPage.ts';

test('adds a suggested medication on chosen weekdays', async ({ user, profile, openPhone }) => {
  const { page } = await openPhone({ user, profile });
  await openRecords(page);
  await getButton(page, 'Add medication').click();

  await page.getByRole('radio', { name: 'Certain days' }).click();
  await getButton(page, 'Pegvaliase').click();
  await page.getByRole('textbox', { name: 'Dose' }).fill('10 mg');
  await page.getByRole('checkbox', { name: 'Thursday' }).click();
  await page.getByRole('checkbox', { name: 'Monday' }).click();
  await pickTime(page, 'Time 1', '19:00');
  await getButton(page, 'Save').click();

  await expect(getButton(page, /Pegvaliase.*Mon and Thu at 7:00\sPM/)).toBeVisible();
  await expect
    .poll(() => listRecords(user, profile.id, 'medications'))
    .toMatchObject([
      { dose: '10 mg', schedule: expect.stringMatching(/^Mon and Thu at 7:00\sPM$/) },
    ]);
});

test('a new dose is announced to another member', async ({
  user,
  profile,
  createUser,
  openPhone,
}) => {
  const caregiver = await createUser({ name: 'Sam' });
  await addCaregiver(user, profile.id, caregiver);
  await putMedication(user, profile.id, { times: ['08:30'] });
  const first = await openPhone({ user, profile });

  await openMedication(first.page);
  await getButton(first.page, 'Edit medication').click();
  await first.page.getByRole('textbox', { name: 'Dose' }).fill('200 mg');
  await getButton(first.page, 'Save').click();
  await expect
    .poll(() => listRecords(user, profile.id, 'medications'))
    .toMatchObject([{ dose: '200 mg' }]);

  const { page } = await openPhone({ user: caregiver, profile });
  await expect(page.getByText(/Dana changed Sapropterin.*200 mg \(was 100 mg\)/)).toBeVisible();
});

test('moving the time of a dose that was given today starts tomorrow', async ({
  user,
  profile,
  openPhone,
}) => {
  await putDose(user, await putMedication(user, profile.id, { times: ['08:30'] }));
  const { page } = await openPhone({ user, profile });

  await openMedication(page);
  await getButton(page, 'Edit medication').click();
  await pickTime(page, 'Time 1', '09:00');
  await expect(page.getByRole('radio', { name: 'Tomorrow' })).toBeChecked();
  await getButton(page, 'Save').click();

  await expect(page.getByText(/^Changed, starting/)).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getButton(page, /9:00.*start tomorrow/)).toBeVisible();
  await expect(page.getByText('1 of 1 given').last()).toBeVisible();
  await expect(getButton(page, /Mark given/)).toHaveCount(0);
});

test("stopping a medication removes today's doses", async ({ user, profile, openPhone }) => {
  await putMedication(user, profile.id);
  const { page } = await openPhone({ user, profile });
  await openMedication(page);

  await getButton(page, 'Stop this medication').click();
  await confirmDialog(page, 'Stop');

  await expect(page.getByText('0 of 58 given')).toBeVisible();
});

test('restarting a medication makes its doses due from today', async ({
  user,
  profile,
  openPhone,
}) => {
  await putMedication(user, profile.id, { stopDate: getDateDaysAgo(10) });
  const { page } = await openPhone({ user, profile });
  await openRecords(page);
  await getButton(page, 'Stopped medications').click();
  await getButton(page, 'Sapropterin').click();

  await getButton(page, 'Restart this medication').click();
  await confirmDialog(page, 'Restart');

  await expect(page.getByText('0 of 42 given')).toBeVisible();
});

test('deletes a medication after a confirmation', async ({ user, profile, openPhone }) => {
  await putMedication(user, profile.id);
  const { page } = await openPhone({ user, profile });
  await openMedication(page);

  await getButton(page, 'Delete medication').click();
  await confirmDialog(page, 'Delete');

  await expect(page.getByText('No medications yet')).toBeVisible();
});

test('keeps the form when a change exceeds the revision limit', async ({
  user,
  profile,
  openPhone,
}) => {
  const revisions = Array(MEDICATION_LIMITS.revisionCount - 1).fill(
    buildRevision({ changedByUserId: null }),
  );
  await putMedication(user, profile.id, { revisions });
  const { page } = await openPhone({ user, profile });
  await openMedication(page);
  await getButton(page, 'Edit medication').click();

  await page.getByRole('textbox', { name: 'Dose' }).fill('200 mg');
  await getButton(page, 'Save').click();

  await expect(page.getByText(/history is full/)).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Dose' })).toHaveValue('200 mg');
});
