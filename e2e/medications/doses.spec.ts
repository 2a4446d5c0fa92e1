import { addCaregiver } from '../../dev/node/api/profiles.ts';
import { listRecords } from '../../dev/node/api/records.ts';
import { confirmDialog } from '../support/dialogs.ts';
import { pickTime } from '../support/pickers.ts';
import { expect, test } from '../support/test.ts';
import { getButton, openDoses, putDose, putMedication } from './medicationsPage.ts';

const MARK_FIRST_DOSE = /Mark given: Sapropterin, 8:30/;

test("a second caregiver's device shows a dose that the first marked", async ({
  user,
  profile,
  createUser,
  openPhone,
}) => {
  const caregiver = await createUser({ name: 'Sam' });
  await addCaregiver(user, profile.id, caregiver);
  await putMedication(user, profile.id);
  const first = await openPhone({ user, profile });
  const second = await openPhone({ user: caregiver, profile });

  await openDoses(first.page);
  await getButton(first.page, MARK_FIRST_DOSE).dblclick();
  await expect.poll(() => listRecords(user, profile.id, 'dose-entries')).toHaveLength(1);
  await openDoses(second.page);

  await expect(getButton(second.page, /Sapropterin.*given .* by Dana/)).toHaveCount(1);
  await expect(getButton(second.page, MARK_FIRST_DOSE)).toHaveCount(0);
  await expect(getButton(second.page, /Mark given: Sapropterin, 12:30/)).toBeVisible();
});

test('a dose marked offline after another member gave it is flagged as a duplicate', async ({
  user,
  profile,
  createUser,
  openPhone,
}) => {
  const caregiver = await createUser({ name: 'Sam' });
  await addCaregiver(user, profile.id, caregiver);
  const medication = await putMedication(user, profile.id);
  const { page, goOffline, goOnline } = await openPhone({ user, profile });
  await openDoses(page);
  await expect(page.getByText(/Up to date as of/)).toBeVisible();
  await expect(getButton(page, MARK_FIRST_DOSE)).toBeVisible();

  await goOffline();
  await expect(page.getByText(/someone else marked after .* won’t show yet/)).toBeVisible();
  await putDose(caregiver, medication);
  await getButton(page, MARK_FIRST_DOSE).click();
  await expect(getButton(page, /given .* by you.*pending/)).toBeVisible();
  await goOnline();

  await expect(page.getByText(/This dose was first given 8:35\sAM by Sam/)).toBeVisible();
  expect(await listRecords(user, profile.id, 'dose-entries')).toHaveLength(2);
});

test('Undo makes a skipped dose due again', async ({ user, profile, openPhone }) => {
  await putMedication(user, profile.id);
  const { page } = await openPhone({ user, profile });
  await openDoses(page);

  await getButton(page, /Skip: Sapropterin, 8:30/).click();
  await expect(getButton(page, /100 mg · skipped/)).toBeVisible();
  await getButton(page, 'Undo').click();

  await expect(getButton(page, MARK_FIRST_DOSE)).toBeVisible();
});

test.describe('a recorded dose', () => {
  async function openDoseEditor({ user, profile, openPhone }) {
    await putDose(user, await putMedication(user, profile.id));
    const { page } = await openPhone({ user, profile });
    await openDoses(page);
    await getButton(page, /given 8:35/).click();
    return page;
  }

  test('stays the 8:30 dose when corrected to 11:19', async ({ user, profile, openPhone }) => {
    const page = await openDoseEditor({ user, profile, openPhone });

    await pickTime(page, 'Time', '11:19');
    await getButton(page, 'Save').click();

    await expect(getButton(page, /given 11:19/)).toBeVisible();
    await expect(getButton(page, /Mark given/)).toHaveAccessibleName(/12:30/);
  });

  test('is due again after its deletion', async ({ user, profile, openPhone }) => {
    const page = await openDoseEditor({ user, profile, openPhone });

    await getButton(page, 'Delete this record').click();
    await confirmDialog(page, 'Delete');

    await expect(getButton(page, MARK_FIRST_DOSE)).toBeVisible();
  });
});

test('an unscheduled dose leaves the scheduled doses due', async ({ user, profile, openPhone }) => {
  await putMedication(user, profile.id);
  const { page } = await openPhone({ user, profile });
  await openDoses(page);

  await getButton(page, 'Add a dose').click();
  await page.getByRole('textbox', { name: 'Dose' }).fill('50 mg');
  await getButton(page, 'Save').click();

  await expect(getButton(page, /50 mg · given/)).toBeVisible();
  await expect(getButton(page, /Mark given/)).toHaveCount(2);
});
