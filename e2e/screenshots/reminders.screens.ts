import {
  getButton,
  openMedication,
  openRecords,
  putMedication,
} from '../medications/medicationsPage.ts';
import { expect, test } from '../support/test.ts';
import { captureScreen } from './support/captureScreen.ts';

test('reminders that may be late or missing', async ({ user, profile, openPhone }) => {
  await putMedication(user, profile.id, { times: ['08:30', '21:00'] });
  const { page, setDevSwitch, withDevPanel } = await openPhone({ user, profile });
  const reminderSwitch = page.getByRole('switch', { name: /Remind me/ });
  await setDevSwitch('Exact alarms denied', true);
  await openMedication(page);
  await reminderSwitch.click();
  await expect(page.getByText('Reminders may come late.').last()).toBeVisible();
  await captureScreen(page, 'reminders-exact-alarms-denied', { isFullHeight: true });

  await withDevPanel((panel) =>
    panel.getByRole('button', { name: 'Deliver next reminder' }).click(),
  );
  await page.getByRole('button', { name: 'Open', exact: true }).click();
  await expect(page.getByText('From your reminder')).toBeVisible();
  await captureScreen(page, 'reminders-opened-dose', { isFullHeight: true });

  await setDevSwitch('Reminder scheduling fails', true);
  await getButton(page, /^Mark given/)
    .first()
    .click();
  await getButton(page, 'Back').click();
  await expect(page.getByRole('alert').filter({ hasText: 'couldn’t be set' })).toBeVisible();
  await captureScreen(page, 'reminders-schedule-failed', { isFullHeight: true });
});

test('the blood sample reminder', async ({ user, profile, openPhone }) => {
  const { page } = await openPhone({ user, profile });
  await openRecords(page);
  await page.getByRole('radio', { name: 'Labs' }).click();
  await getButton(page, /sample reminder/i).click();
  await captureScreen(page, 'reminders-blood-sample');

  await getButton(page, 'Save').click();
  await expect(page.getByText('Please check the marked fields.')).toBeVisible();
  await captureScreen(page, 'reminders-blood-sample-errors', { isFullHeight: true });
});
