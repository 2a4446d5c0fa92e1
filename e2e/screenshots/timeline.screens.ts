import { addCaregiver } from '../../dev/node/api/profiles.ts';
import { getButton } from '../medications/medicationsPage.ts';
import { expect, test } from '../support/test.ts';
import { openTimeline, putTimelineRecords } from '../timeline/timelinePage.ts';
import { captureScreen } from './support/captureScreen.ts';

test('a shared Timeline', async ({ user, profile, createUser, openPhone }) => {
  const caregiver = await createUser({ name: 'Sam' });
  await addCaregiver(user, profile.id, caregiver);
  await putTimelineRecords(user, caregiver, profile.id);
  const { page, goOffline } = await openPhone({ user, profile });
  await openTimeline(page);

  await expect(getButton(page, /Headache/)).toBeVisible();
  await expect(page.getByText(/Still fetching/)).toHaveCount(0);
  await captureScreen(page, 'timeline', { isFullHeight: true });

  await getButton(page, /Limits set/).click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await captureScreen(page, 'timeline-replaced-limits');
  await getButton(page, 'Cancel').click();

  await goOffline();
  await getButton(page, /Sapropterin/).click();
  await page.getByRole('radio', { name: 'Skipped' }).click();
  await getButton(page, 'Save').click();
  await expect(getButton(page, /Sapropterin.*pending/)).toBeVisible();
  await captureScreen(page, 'timeline-offline');
});

test('an empty Timeline', async ({ user, profile, openPhone }) => {
  const { page } = await openPhone({ user, profile });
  await openTimeline(page);

  await expect(page.getByText('Nothing logged yet')).toBeVisible();
  await captureScreen(page, 'timeline-empty');

  await page.getByRole('checkbox', { name: 'Food' }).click();
  await expect(page.getByText('Nothing of this kind yet')).toBeVisible();
  await captureScreen(page, 'timeline-filtered-empty');
});
