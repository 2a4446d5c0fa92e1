import { pickDate } from '../support/pickers.ts';
import { expect, test } from '../support/test.ts';
import { getDateDaysAgo } from '../today/todayPage.ts';
import { chooseUnit, openRecordsPane, putLabResult } from './labsPage.ts';

test('saves an implausible value despite the question about its unit', async ({
  user,
  profile,
  openPhone,
}) => {
  await putLabResult(user, profile.id, 10);
  const { page } = await openPhone({ user, profile });
  await openRecordsPane(page, 'Labs');
  await expect(page.getByText('1 of 1 in range')).toBeVisible();
  await page.getByRole('button', { name: 'Add lab result' }).click();

  await pickDate(page, 'Sample taken', getDateDaysAgo(1));
  await page.getByLabel('Value').fill('4');
  await expect(page.getByText('Is the unit right?')).toBeVisible();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: /Low 4 µmol\/L/ })).toBeVisible();
});

test('changes a value typed in the wrong unit to mg/dL in one tap', async ({
  user,
  profile,
  openPhone,
}) => {
  await putLabResult(user, profile.id, 10);
  const { page } = await openPhone({ user, profile });
  await openRecordsPane(page, 'Labs');
  await page.getByRole('button', { name: 'Add a result for this test' }).click();
  await pickDate(page, 'Sample taken', getDateDaysAgo(1));

  await page.getByLabel('Value').fill('6');
  await expect(page.getByText('is 6 mg/dL, that equals 363.2 µmol/L')).toBeVisible();
  await page.getByRole('button', { name: 'Change to mg/dL' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: /High 363.2 µmol\/L/ })).toBeVisible();
});

test('asks about the unit of a value without a target that is far from the earlier ones', async ({
  user,
  profile,
  openPhone,
}) => {
  await putLabResult(user, profile.id, 10, { rangeLow: null, rangeHigh: null });
  const { page } = await openPhone({ user, profile });
  await openRecordsPane(page, 'Labs');
  await page.getByRole('button', { name: 'Add a result for this test' }).click();

  await page.getByLabel('Value').fill('6');

  await expect(page.getByRole('button', { name: 'Change to mg/dL' })).toBeVisible();
});

test('restores a target that was typed before its unit was chosen', async ({
  user,
  profile,
  openPhone,
}) => {
  const { page } = await openPhone({ user, profile });
  await openRecordsPane(page, 'Labs');
  await page.getByRole('button', { name: 'Add lab result' }).click();
  await page.getByLabel('Target up to').fill('6');
  await chooseUnit(page, 'Phenylalanine', 'mg/dL');

  await page.getByRole('button', { name: 'Undo: it was already in mg/dL' }).click();

  await expect(page.getByLabel('Target up to')).toHaveValue('6');
});
