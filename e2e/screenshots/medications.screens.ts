import { addCaregiver, createProfile } from '../../dev/node/api/profiles.ts';
import { buildRevision } from '../../domain/medications/testing/medicationFactories.ts';
import { stopMedicationThenEditNote } from '../medications/concurrentEdits.ts';
import {
  getButton,
  openDoses,
  openMedication,
  openRecords,
  putDose,
  putMedication,
} from '../medications/medicationsPage.ts';
import { signIn } from '../profiles/profileActions.ts';
import { confirmDialog } from '../support/dialogs.ts';
import { pickTime } from '../support/pickers.ts';
import { expect, test } from '../support/test.ts';
import { openTimeline } from '../timeline/timelinePage.ts';
import { getDateDaysAgo } from '../today/todayPage.ts';
import { captureDialog } from './support/captureDialog.ts';
import { captureScreen } from './support/captureScreen.ts';

const FULL_HEIGHT = { isFullHeight: true };

test("the pane, a medication's page and its editor", async ({ demo, openPhone }) => {
  const { page, setDevSwitch } = await openPhone({ user: demo.owner, profile: demo.profiles.PKU });
  await openMedication(page);
  await page.getByRole('switch', { name: /Remind me/ }).click();
  await expect(page.getByRole('switch', { name: /Remind me/ })).toBeChecked();
  await expect(page.getByText('30 of 30 given')).toBeVisible();
  await captureScreen(page, 'medications-page', FULL_HEIGHT);

  await captureDialog(page, 'Stop this medication', 'medications-stop-dialog');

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

  await getButton(page, /Amoxicillin/).click();
  await expect(getButton(page, 'Restart this medication')).toBeVisible();
  await captureScreen(page, 'medications-page-stopped', FULL_HEIGHT);
  await captureDialog(page, 'Restart this medication', 'medications-restart-dialog');
  await getButton(page, 'Back').click();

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
  await captureDialog(page, 'Delete this record', 'medications-dose-delete-dialog');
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

  await getButton(page, 'Add a medication').click();
  await page.getByRole('radio', { name: 'Certain days' }).click();
  await getButton(page, 'Save').click();
  await expect(page.getByText('Enter the dose')).toBeVisible();
  await captureScreen(page, 'medications-editor-errors', FULL_HEIGHT);

  await page.getByRole('radio', { name: 'Every few days' }).click();
  await captureScreen(page, 'medications-editor-interval', FULL_HEIGHT);
});

test("a patient's own doses", async ({ user, createUser, openPhone }) => {
  const profile = await createProfile(user, {
    name: 'Dana',
    birthDate: user.user.birthDate,
    condition: 'MSUD',
  });
  const caregiver = await createUser({ name: 'Sam' });
  await addCaregiver(user, profile.id, caregiver);
  const times = ['08:30', '20:00'];
  await putDose(user, await putMedication(user, profile.id, { name: 'Isoleucine', times }));
  await putMedication(user, profile.id, { name: 'Valine', times });
  const { page } = await openPhone({ user, profile });
  await openDoses(page);

  await expect(getButton(page, /Isoleucine.*taken 8:35/)).toBeVisible();
  await expect(getButton(page, 'See yesterday')).toBeVisible();
  await captureScreen(page, 'medications-doses-patient', FULL_HEIGHT);
});

test('an as-needed medication with a long name', async ({
  user,
  profile,
  createUser,
  openPhone,
}) => {
  const caregiver = await createUser({ name: 'Sam' });
  await addCaregiver(user, profile.id, caregiver);
  const dose = '1 tablet, dissolved on the tongue';
  const revision = buildRevision({
    effectiveFrom: getDateDaysAgo(0),
    dose,
    timing: { kind: 'asNeeded' },
    changedAt: new Date().toISOString(),
    changedByUserId: caregiver.user.id,
  });
  await putMedication(caregiver, profile.id, {
    name: 'Ondansetron orally disintegrating tablets, strawberry flavor',
    dose,
    schedule: 'As needed',
    note: 'Only as the sick-day plan says.',
    revisions: [revision],
  });
  const { page } = await openPhone({ user, profile });
  await openDoses(page);
  await expect(page.getByText('No doses scheduled')).toBeVisible();
  await expect(page.getByText(/Sam added Ondansetron/).last()).toBeVisible();
  await captureScreen(page, 'medications-doses-none-due', FULL_HEIGHT);

  await getButton(page, 'Back').click();
  await openMedication(page, 'Ondansetron');
  await expect(page.getByText('No doses due or recorded')).toBeVisible();
  await captureScreen(page, 'medications-page-as-needed', FULL_HEIGHT);

  await captureDialog(page, 'Delete medication', 'medications-delete-dialog');
});

test('doses before the first pull has completed', async ({ user, profile, openPhone }) => {
  const { page } = await openPhone();
  await page.route('**/changes*', (route) => route.abort());
  await signIn(page, user);
  await getButton(page, profile.name).click();

  await openDoses(page);
  await expect(page.getByText('haven’t reached this phone yet')).toBeVisible();
  await captureScreen(page, 'medications-doses-first-sync');

  await getButton(page, 'Back').click();
  await openTimeline(page);
  await expect(page.getByRole('heading', { name: 'Timeline' })).toBeVisible();
  await captureScreen(page, 'timeline-first-sync');
});

test('a replaced change', async ({ user, profile, createUser, openPhone }) => {
  const phone = await openPhone({ user, profile });
  const careTeam = { owner: user, caregiver: await createUser(), profileId: profile.id };
  await stopMedicationThenEditNote(phone, careTeam, 'outdated');
  await expect(phone.page.getByText(/was replaced/)).toBeVisible();
  await captureScreen(phone.page, 'medications-change-replaced');
});

test('no active and no stopped medications', async ({ user, profile, openPhone }) => {
  await putMedication(user, profile.id, { active: false, stopDate: getDateDaysAgo(2) });
  const { page } = await openPhone({ user, profile });
  await openRecords(page);
  await expect(page.getByText('No active medications')).toBeVisible();
  await captureScreen(page, 'medications-none-active');

  await getButton(page, /Stopped medications/).click();
  await getButton(page, /^Sapropterin/).click();
  await getButton(page, 'Restart this medication').click();
  await confirmDialog(page, 'Restart');
  await getButton(page, 'Stop this medication').waitFor();
  await getButton(page, 'Back').click();
  await expect(page.getByText('No stopped medications')).toBeVisible();
  await captureScreen(page, 'medications-none-stopped');
});
