import { createProfile } from '../../dev/node/api/profiles.ts';
import { pickDate, pickTime } from '../support/pickers.ts';
import { expect, test } from '../support/test.ts';
import { getDateDaysAgo } from '../today/todayPage.ts';
import { getButton, openMedication, openRecords, putMedication } from './medicationsPage.ts';

const REMINDER_SWITCH = { name: /Remind me on this phone/ };

test('a reminder opens its dose on its own profile', async ({ user, profile, openPhone }) => {
  await createProfile(user, { name: 'Leo' });
  await putMedication(user, profile.id, { times: ['08:30', '21:00'] });
  const { page, withDevPanel } = await openPhone({ user, profile });
  await openMedication(page);
  await page.getByRole('switch', REMINDER_SWITCH).click();
  await expect(page.getByRole('switch', REMINDER_SWITCH)).toBeChecked();
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Today' }).click();
  await getButton(page, /Maya/).click();
  await getButton(page, /Leo/).click();
  await expect(page.getByText('Nothing logged today')).toBeVisible();

  await withDevPanel((panel) =>
    panel.getByRole('button', { name: 'Deliver next reminder' }).click(),
  );
  await expect(page.getByText(/Maya has a dose due at 9:00\sPM/)).toBeVisible();
  await page.getByRole('button', { name: 'Open', exact: true }).click();

  await expect(page.getByText('From your reminder')).toBeVisible();
  await expect(getButton(page, /Mark given/).first()).toHaveAccessibleName(/Sapropterin, 9:00\sPM/);
});

test('denied permission gets an explanation and a settings link', async ({
  user,
  profile,
  openPhone,
}) => {
  await putMedication(user, profile.id);
  const { page, setDevSwitch } = await openPhone({ user, profile });
  await setDevSwitch('Notifications denied', true);

  await openMedication(page);
  await page.getByRole('switch', REMINDER_SWITCH).click();

  await expect(page.getByText(/until you allow notifications/).last()).toBeVisible();
  await expect(getButton(page, 'Open phone settings')).toBeVisible();
});

test('schedules a repeating blood-sample reminder', async ({ user, profile, openPhone }) => {
  const { page, withDevPanel } = await openPhone({ user, profile });
  await openRecords(page);
  await page.getByRole('radio', { name: 'Labs' }).click();
  await getButton(page, /sample reminder/i).click();

  await page.getByRole('radio', { name: 'Every 2 weeks' }).click();
  await pickDate(page, 'Next sample', getDateDaysAgo(-3));
  await pickTime(page, 'Time', '07:30');
  await getButton(page, 'Save').click();
  await expect(page.getByText(/Next reminder: .*7:30\sAM/)).toBeVisible();
  await withDevPanel((panel) =>
    panel.getByRole('button', { name: 'Deliver next reminder' }).click(),
  );

  await expect(page.getByText('It’s time for Maya’s blood sample.')).toBeVisible();
});
