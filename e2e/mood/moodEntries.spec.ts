import { listRecords } from '../../dev/node/api/records.ts';
import { expect, test } from '../support/test.ts';
import { putMoodEntry } from '../trends/trendsPage.ts';

test('acceptance check 5: a symptom logged offline is pending until the phone reconnects', async ({
  user,
  profile,
  openPhone,
}) => {
  const { page, goOffline, goOnline } = await openPhone({ user, profile });
  await expect(page.getByText('Nothing logged today')).toBeVisible();
  await goOffline();

  await page.getByRole('button', { name: 'Mood/Symptom' }).click();
  await page.getByRole('checkbox', { name: 'Headache' }).click();
  await page.getByRole('radio', { name: 'Moderate' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('heading', { name: 'Timeline' })).toBeVisible();
  const timelineRow = page.getByRole('button', { name: /Headache \(moderate\)/ });
  await expect(timelineRow).toContainText('pending');
  expect(await listRecords(user, profile.id, 'mood-symptom-entries')).toEqual([]);

  await goOnline();

  await expect(timelineRow).not.toContainText('pending');
  expect(await listRecords(user, profile.id, 'mood-symptom-entries')).toMatchObject([
    { mood: null, symptoms: [{ code: 'headache', severity: 2 }] },
  ]);
});

test('saves a symptom that is not listed', async ({ user, profile, openPhone }) => {
  const { page } = await openPhone({ user, profile });
  await page.getByRole('button', { name: 'Mood/Symptom' }).click();

  await page.getByRole('button', { name: 'More…' }).click();
  await page.getByRole('searchbox').fill('Sore throat');
  await page.getByRole('button', { name: 'Use “Sore throat”' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: /Sore throat \(mild\)/ })).toBeVisible();
});

test('offers the emergency card after a severe symptom', async ({ user, profile, openPhone }) => {
  const { page } = await openPhone({ user, profile });
  await page.getByRole('button', { name: 'Mood/Symptom' }).click();

  await page.getByRole('checkbox', { name: 'Headache' }).click();
  await page.getByRole('radio', { name: 'Severe' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Open card' }).click();

  await expect(page.getByRole('heading', { name: 'Emergency card' })).toBeVisible();
});

test('an edit from the Timeline keeps the time of the entry', async ({
  user,
  profile,
  openPhone,
}) => {
  const { id, at, localDate } = await putMoodEntry(user, profile.id, 3, {
    mood: 2,
    note: 'After swimming',
  });
  const { page } = await openPhone({ user, profile });
  await page.getByRole('button', { name: 'Timeline' }).click();

  await page.getByRole('button', { name: /After swimming/ }).click();
  await page.getByRole('radio', { name: 'Great' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect
    .poll(() => listRecords(user, profile.id, 'mood-symptom-entries'))
    .toMatchObject([{ id, at, localDate, mood: 5 }]);
});
