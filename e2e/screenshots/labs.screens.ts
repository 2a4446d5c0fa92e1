import { putRecord } from '../../dev/node/api/records.ts';
import { chooseUnit, getMeasurementCard, openRecordsPane, putLabResult } from '../labs/labsPage.ts';
import { pickDate } from '../support/pickers.ts';
import { expect, test } from '../support/test.ts';
import { getDateDaysAgo } from '../today/todayPage.ts';
import { captureDialog } from './support/captureDialog.ts';
import { captureScreen } from './support/captureScreen.ts';

test('labs and diagnoses with history', async ({ demo, openPhone }) => {
  const { page } = await openPhone({ user: demo.owner, profile: demo.profiles.PKU });
  await openRecordsPane(page, 'Labs');
  await expect(page.getByText('23 of 26 in range')).toBeVisible();
  await expect(page.getByText('Still fetching')).toHaveCount(0);
  await captureScreen(page, 'labs-history');

  await page.getByRole('button', { name: /640 µmol/ }).click();
  await expect(page.getByText('/ 300 mg').filter({ visible: true })).not.toHaveCount(0);
  await captureScreen(page, 'labs-result', { isFullHeight: true });

  await page.getByRole('button', { name: 'Edit result' }).click();
  await chooseUnit(page, 'Phenylalanine', 'mg/dL');
  await expect(page.getByText('Is the unit right?')).toBeVisible();
  await captureScreen(page, 'labs-editor-unit-check', { isFullHeight: true });

  await chooseUnit(page, 'Phenylalanine', 'µmol/L');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('radio', { name: 'Diagnoses' }).click();
  await expect(page.getByText('Mild asthma')).toBeVisible();
  await captureScreen(page, 'diagnoses-list');

  await page.getByText('Mild asthma').click();
  await expect(page.getByText('Edit diagnosis')).toBeVisible();
  await captureScreen(page, 'diagnoses-editor');
  await captureDialog(page, 'Delete diagnosis', 'diagnoses-delete-dialog');
});

test('labs and diagnoses without records', async ({ user, profile, openPhone }) => {
  const { page } = await openPhone({ user, profile });
  await openRecordsPane(page, 'Diagnoses');
  await expect(page.getByText('No diagnoses yet')).toBeVisible();
  await captureScreen(page, 'diagnoses-empty');

  await page.getByRole('button', { name: 'Add a diagnosis' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Enter the name of the diagnosis')).toBeVisible();
  await captureScreen(page, 'diagnoses-editor-errors');
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('radio', { name: 'Labs' }).click();
  await expect(page.getByText('No lab results yet')).toBeVisible();
  await captureScreen(page, 'labs-empty');

  await page.getByRole('button', { name: 'Add a result' }).click();
  await page.getByRole('button', { name: 'Add another test' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Choose the day the sample was taken')).toBeVisible();
  await captureScreen(page, 'labs-editor-errors', { isFullHeight: true });

  await getMeasurementCard(page, 'Tyrosine')
    .getByRole('button', { name: /^Test:/ })
    .click();
  await expect(page.getByRole('searchbox')).toBeVisible();
  await captureScreen(page, 'labs-analyte-sheet');
});

test('labs in several units', async ({ user, profile, openPhone }) => {
  await putLabResult(user, profile.id, 500);
  await putLabResult(user, profile.id, 60, { value: 30, comparator: '<' });
  await putLabResult(user, profile.id, 30, { value: 9, unit: 'mg/dL', rangeLow: 2, rangeHigh: 6 });
  await putLabResult(user, profile.id, 2, { rangeHigh: 600 });
  await putLabResult(user, profile.id, 9, {
    specimen: 'urine',
    value: 18,
    unit: 'mmol/mol creatinine',
    rangeLow: null,
    rangeHigh: 20,
  });
  const { page } = await openPhone({ user, profile });

  await openRecordsPane(page, 'Labs');
  await expect(page.getByText('Shown apart')).toBeVisible();
  await captureScreen(page, 'labs-mixed-units', { isFullHeight: true });
});

test('labs and diagnoses with long text', async ({ user, profile, openPhone }) => {
  const analyte = '3-Hydroxyisovalerylcarnitine to free carnitine ratio, fasting';
  const note =
    'Found at the yearly visit. The specialist wants to be called before any antibiotic.';
  await putLabResult(user, profile.id, 3, {
    analyte,
    value: 1250.5,
    comparator: '<',
    unit: 'mmol/mol creatinine',
    rangeHigh: 1000,
    note,
  });
  await putRecord(user, profile.id, 'diagnoses', {
    name: 'Tetrahydrobiopterin-responsive hyperphenylalaninemia with attention difficulties',
    diagnosedAt: '2024-10-02',
    note,
  });
  const { page } = await openPhone({ user, profile });
  await openRecordsPane(page, 'Diagnoses');
  await expect(page.getByText(/^Tetrahydro/)).toBeVisible();
  await captureScreen(page, 'diagnoses-long-text', { isFullHeight: true });

  await page.getByRole('radio', { name: 'Labs' }).click();
  await expect(page.getByRole('radio', { name: analyte })).toBeVisible();
  await captureScreen(page, 'labs-long-text', { isFullHeight: true });

  await page.getByRole('button', { name: /1,250.5/ }).click();
  await expect(page.getByText('Nothing logged', { exact: true })).toHaveCount(3);
  await captureScreen(page, 'labs-result-undetermined', { isFullHeight: true });

  await page.getByRole('button', { name: 'Edit result' }).click();
  await captureDialog(page, 'Delete result', 'labs-delete');
});

test('labs without a target, offline', async ({ user, profile, openPhone }) => {
  await putLabResult(user, profile.id, 9, { rangeLow: null, rangeHigh: null });
  const { page, goOffline } = await openPhone({ user, profile });
  await openRecordsPane(page, 'Labs');
  await page.getByRole('button', { name: 'Add a result for this test' }).click();
  await goOffline();
  await pickDate(page, 'Sample taken', getDateDaysAgo(1));
  await page.getByLabel('Value').fill('6');
  await expect(page.getByText('Is the unit right?')).toBeVisible();
  await captureScreen(page, 'labs-editor-history-check', { isFullHeight: true });

  await page.getByRole('button', { name: /^Unit:/ }).click();
  await expect(page.getByRole('searchbox')).toBeVisible();
  await captureScreen(page, 'labs-unit-sheet');

  await page.getByRole('dialog').getByRole('button', { name: 'mg/dL', exact: true }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('pending', { exact: true })).toBeVisible();
  await captureScreen(page, 'labs-offline', { isFullHeight: true });
});
