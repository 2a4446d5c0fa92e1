import { addCaregiver } from '../../dev/node/api/profiles.ts';
import {
  getButton,
  openDoses,
  openMedication,
  openRecords,
  putDose,
  putMedication,
} from '../medications/medicationsPage.ts';
import { pickTime } from '../support/pickers.ts';
import { expect, test } from '../support/test.ts';
import { captureScreen } from './support/captureScreen.ts';

const FULL_HEIGHT = { isFullHeight: true };

test("the pane, a medication's page and its editor", async ({ demo, openPhone }) => {
  const { page, setDevSwitch } = await openPhone({ user: demo.owner, profile: demo.profiles.PKU });
  await openMedication(page);
  await page.getByRole('switch', { name: /Remind me/ }).click();
  await expect(page.getByRole('switch', { name: /Remind me/ })).toBeChecked();
  await expect(page.getByText('30 of 30 given')).toBeVisible();
  await captureScreen(page, 'medications-page', FULL_HEIGHT);

  await getButton(page, 'Edit medication').click();
  await pickTime(page, 'Time 1', '09:00');
  await captureScreen(page, 'medications-editor-change', FULL_HEIGHT);
  await pickTime(page, 'Time 1', '08:00');
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await captureScreen(page, 'medications-pane', FULL_HEIGHT);

  await getButton(page, /Stopped medications/).click();
  await expect(getButton(page, /Amoxicillin/)).toBeVisible();
  await captureScreen(page, 'medications-stopped');

  await setDevSwitch('Notifications denied', true);
  await getButton(page, 'Back').click();
  await openMedication(page, 'Tyrosine');
  await page.getByRole('switch', { name: /Remind me/ }).click();
  await expect(getButton(page, 'Open phone settings')).toBeVisible();
  await captureScreen(page, 'medications-reminders-denied');
});

test("a day's doses and the dose editor", async ({ user, profile, createUser, openPhone }) => {
  const caregiver = await createUser({ name: 'Sam' });
  await addCaregiver(user, profile.id, caregiver);
  const medication = await putMedication(user, profile.id, { times: ['08:30', '12:30', '18:00'] });
  await putMedication(user, profile.id, {
    name: 'Calcium and vitamin D chewable tablets, orange flavor',
    dose: '1 tablet with dinner',
    times: ['18:00'],
  });
  await putDose(caregiver, medication);
  await putDose(user, medication, { time: '08:50' });
  await putDose(user, medication, { scheduledTime: '12:30', time: '12:40', status: 'skipped' });
  await putDose(caregiver, medication, { scheduledTime: null, time: '14:05', dose: '50 mg' });
  const { page, goOffline } = await openPhone({ user, profile });
  await openDoses(page);
  await expect(page.getByText(/Recorded more than once/)).toBeVisible();
  await captureScreen(page, 'medications-doses', FULL_HEIGHT);

  await getButton(page, /given 8:35/).click();
  await captureScreen(page, 'medications-dose-editor');
  await getButton(page, 'Back').click();

  await goOffline();
  await getButton(page, 'Previous day').click();
  await expect(page.getByText(/won’t show yet/)).toBeVisible();
  await captureScreen(page, 'medications-doses-offline');

  await getButton(page, 'Next day').click();
  await getButton(page, 'Add a dose').click();
  await page.getByRole('radio', { name: 'Sapropterin' }).click();
  await page.getByRole('radio', { name: /8:30/ }).click();
  await captureScreen(page, 'medications-dose-new');
});

test('empty states and new forms', async ({ user, profile, openPhone }) => {
  const { page } = await openPhone({ user, profile });
  await openRecords(page);
  await expect(page.getByText('No medications yet')).toBeVisible();
  await captureScreen(page, 'medications-empty');

  await page.getByRole('radio', { name: 'Labs' }).click();
  await getButton(page, /sample reminder/i).click();
  await captureScreen(page, 'medications-blood-sample');
  await getButton(page, 'Back').click();

  await page.getByRole('radio', { name: 'Medications' }).click();
  await getButton(page, 'Add medication').last().click();
  await page.getByRole('radio', { name: 'Certain days' }).click();
  await getButton(page, 'Save').click();
  await expect(page.getByText('Enter the dose')).toBeVisible();
  await captureScreen(page, 'medications-editor-errors', FULL_HEIGHT);
});
