import { listRecords, putRecord } from '../../dev/node/api/records.ts';
import { openRecordsPane } from '../labs/labsPage.ts';
import { confirmDialog } from '../support/dialogs.ts';
import { expect, test } from '../support/test.ts';

const ASTHMA = { name: 'Asthma', diagnosedAt: '2024-10-02', note: '' };

test('lists a new diagnosis on the emergency card', async ({ user, profile, openPhone }) => {
  const { page } = await openPhone({ user, profile });
  await openRecordsPane(page, 'Diagnoses');

  await page.getByRole('button', { name: 'Add diagnosis' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Penicillin allergy');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: /^Emergency card/ }).click();

  await expect(page.getByRole('heading', { name: 'Emergency card' })).toBeVisible();
  await expect(page.getByText('Penicillin allergy').filter({ visible: true })).toBeVisible();
});

test("clears a diagnosis's date", async ({ user, profile, openPhone }) => {
  const { id } = await putRecord(user, profile.id, 'diagnoses', ASTHMA);
  const { page } = await openPhone({ user, profile });
  await openRecordsPane(page, 'Diagnoses');

  await page.getByRole('button', { name: /^Asthma/ }).click();
  await page.getByRole('button', { name: /^Clear Date/ }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect
    .poll(() => listRecords(user, profile.id, 'diagnoses'))
    .toMatchObject([{ id, diagnosedAt: null }]);
});

test('deletes a diagnosis after confirmation', async ({ user, profile, openPhone }) => {
  await putRecord(user, profile.id, 'diagnoses', ASTHMA);
  const { page } = await openPhone({ user, profile });
  await openRecordsPane(page, 'Diagnoses');

  await page.getByRole('button', { name: /^Asthma/ }).click();
  await page.getByRole('button', { name: 'Delete diagnosis' }).click();
  await confirmDialog(page, 'Delete');

  await expect(page.getByText('No diagnoses yet')).toBeVisible();
});
