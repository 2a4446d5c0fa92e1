import { logFood } from '../../dev/node/api/foodEntries.ts';
import { createProfile } from '../../dev/node/api/profiles.ts';
import { listRecords } from '../../dev/node/api/records.ts';
import { confirmDialog } from '../support/dialogs.ts';
import { pickDate } from '../support/pickers.ts';
import { expect, test } from '../support/test.ts';
import { getDateDaysAgo } from '../today/todayPage.ts';
import { getMeasurementCard, openRecordsPane, putLabResult, startLabResult } from './labsPage.ts';

test('saves several analytes from one sample, listed or not', async ({
  user,
  profile,
  openPhone,
}) => {
  const { page } = await openPhone({ user, profile });
  await startLabResult(page, 4);

  await page.getByRole('checkbox', { name: 'Plasma' }).click();
  await page.getByLabel('Value').fill('240,5');
  await page.getByRole('button', { name: 'Add another test' }).click();
  await page.getByRole('button', { name: 'Test: Tyrosine' }).click();
  await page.getByRole('searchbox').fill('Ferritin');
  await page.getByRole('button', { name: 'Use “Ferritin”' }).click();
  const ferritinCard = getMeasurementCard(page, 'Ferritin');
  await ferritinCard.getByLabel('Value').fill('5');
  await ferritinCard.getByRole('checkbox', { name: 'Less than' }).click();
  await ferritinCard.getByRole('button', { name: /^Unit:/ }).click();
  await page.getByRole('searchbox').fill('ng/mL');
  await page.getByRole('button', { name: 'Use “ng/mL”' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  const sample = { takenAt: getDateDaysAgo(4), specimen: 'plasma' };
  await expect
    .poll(() => listRecords(user, profile.id, 'lab-results'))
    .toEqual(
      expect.arrayContaining([
        expect.objectContaining({
          ...sample,
          analyte: 'phenylalanine',
          value: 240.5,
          unit: 'µmol/L',
        }),
        expect.objectContaining({
          ...sample,
          analyte: 'Ferritin',
          value: 5,
          comparator: '<',
          unit: 'ng/mL',
        }),
      ]),
    );
});

test("shows the three days of intake before a result's sample", async ({
  user,
  profile,
  openPhone,
}) => {
  await putLabResult(user, profile.id, 2);
  for (const daysAgo of [2, 3, 5, 6]) {
    await logFood(user, profile.id, {
      query: 'rice crackers',
      grams: daysAgo * 10,
      localDate: getDateDaysAgo(daysAgo),
    });
  }
  const { page } = await openPhone({ user, profile });
  await openRecordsPane(page, 'Labs');

  await page.getByRole('button', { name: /240 µmol\/L/ }).click();

  await expect(page.getByText(/^(\d+ mg|Nothing logged)$/).filter({ visible: true })).toHaveText([
    '100 mg',
    'Nothing logged',
    '60 mg',
  ]);
});

test('edits a result', async ({ user, profile, openPhone }) => {
  const result = await putLabResult(user, profile.id, 2);
  const { page } = await openPhone({ user, profile });
  await openRecordsPane(page, 'Labs');
  await page.getByRole('button', { name: /240 µmol\/L/ }).click();

  await page.getByRole('button', { name: 'Edit result' }).click();
  await page.getByLabel('Value').fill('420');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect
    .poll(() => listRecords(user, profile.id, 'lab-results'))
    .toMatchObject([{ id: result.id, value: 420, rangeHigh: 360 }]);
});

test('deletes a result after confirmation', async ({ user, profile, openPhone }) => {
  await putLabResult(user, profile.id, 2);
  const { page } = await openPhone({ user, profile });
  await openRecordsPane(page, 'Labs');
  await page.getByRole('button', { name: /240 µmol\/L/ }).click();

  await page.getByRole('button', { name: 'Edit result' }).click();
  await page.getByRole('button', { name: 'Delete result' }).click();
  await confirmDialog(page, 'Delete');

  await expect(page.getByText('No lab results yet')).toBeVisible();
  await expect.poll(() => listRecords(user, profile.id, 'lab-results')).toEqual([]);
});

test('removing an analyte from the form keeps the values of the others', async ({
  user,
  profile,
  openPhone,
}) => {
  const { page } = await openPhone({ user, profile });
  await startLabResult(page, 1);
  await page.getByLabel('Value').fill('240');
  await page.getByRole('button', { name: 'Add another test' }).click();
  await getMeasurementCard(page, 'Tyrosine').getByLabel('Value').fill('60');
  await page.getByRole('button', { name: 'Add another test' }).click();

  for (const analyte of ['Weight', 'Phenylalanine']) {
    await getMeasurementCard(page, analyte).getByRole('button', { name: 'Remove' }).click();
  }
  await page.getByRole('button', { name: 'Save' }).click();

  await expect
    .poll(() => listRecords(user, profile.id, 'lab-results'))
    .toMatchObject([{ analyte: 'tyrosine', value: 60 }]);
});

test('judges each analyte of a sample by its own last range', async ({ user, openPhone }) => {
  const profile = await createProfile(user, {
    name: 'Noor',
    condition: 'MSUD',
    trackedNutrients: ['leu_mg'],
  });
  await putLabResult(user, profile.id, 30, { analyte: 'leucine', rangeLow: 75, rangeHigh: 300 });
  await putLabResult(user, profile.id, 30, {
    analyte: 'Ile',
    value: 3,
    unit: 'mg/dl',
    rangeLow: 2.6,
    rangeHigh: 5.2,
  });
  const { page } = await openPhone({ user, profile });
  await openRecordsPane(page, 'Labs');
  await page.getByRole('button', { name: 'Add a result for this test' }).click();

  await pickDate(page, 'Sample taken', getDateDaysAgo(2));
  await page.getByLabel('Value').fill(' 410 ');
  await page.getByRole('button', { name: 'Add another test' }).click();
  await getMeasurementCard(page, 'Isoleucine').getByLabel('Value').fill('1,9');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: /High 410 µmol\/L/ })).toBeVisible();
  await page.getByRole('radio', { name: 'Isoleucine' }).click();
  await expect(
    page.getByRole('button', { name: /entered as 1.9 mg\/dL.*Low 144.9 µmol\/L/ }),
  ).toBeVisible();
});
