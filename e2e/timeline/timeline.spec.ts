import { addCaregiver } from '../../dev/node/api/profiles.ts';
import { putRecord } from '../../dev/node/api/records.ts';
import { runConcurrently } from '../../dev/node/support/runConcurrently.ts';
import { getButton, putDose, putMedication } from '../medications/medicationsPage.ts';
import { expect, test } from '../support/test.ts';
import { getDateDaysAgo } from '../today/todayPage.ts';
import { openTimeline, putTimelineRecords } from './timelinePage.ts';

test('each kind of row opens its editor', async ({ user, profile, createUser, openPhone }) => {
  const caregiver = await createUser({ name: 'Sam' });
  await addCaregiver(user, profile.id, caregiver);
  await putTimelineRecords(user, caregiver, profile.id);
  const { page } = await openPhone({ user, profile });
  await openTimeline(page);

  for (const rowName of [
    /Bananas, raw.*by you.*60 mg/,
    /Headache \(moderate\).*by you/,
    /Sapropterin.*by Sam.*Given/,
    /Phenylalanine.*by you.*410 µmol\/L.*High/,
    /Limits changed.*max 300 mg \(was max 250 mg\).*by you/,
  ]) {
    await getButton(page, rowName).click();
    await expect(getButton(page, /^Save/)).toBeVisible();
    await getButton(page, 'Back').click();
  }
});

test('a replaced limit says so before it opens the current limits', async ({
  user,
  profile,
  openPhone,
}) => {
  await putTimelineRecords(user, user, profile.id);
  const { page } = await openPhone({ user, profile });
  await openTimeline(page);
  await expect(getButton(page, /Limits changed/)).toBeVisible();

  await getButton(page, /Limits set.*max 250 mg/).click();

  await expect(page.getByRole('alertdialog')).toContainText(/Replaced on.*max 250 mg/);
});

test("a row names the member who edited another member's record", async ({
  user,
  profile,
  createUser,
  openPhone,
}) => {
  const caregiver = await createUser({ name: 'Sam' });
  await addCaregiver(user, profile.id, caregiver);
  await putDose(caregiver, await putMedication(user, profile.id));
  const { page } = await openPhone({ user, profile });
  await openTimeline(page);

  await getButton(page, /Sapropterin.*by Sam/).click();
  await page.getByRole('radio', { name: 'Skipped' }).click();
  await getButton(page, 'Save').click();

  await expect(getButton(page, /by Sam · edited by you.*Skipped/)).toBeVisible();
});

test("a day's heading says that it was a sick day", async ({ user, profile, openPhone }) => {
  await putDose(user, await putMedication(user, profile.id));
  await putRecord(user, profile.id, 'day-statuses', {
    localDate: getDateDaysAgo(0),
    status: 'sick',
  });
  const { page } = await openPhone({ user, profile });

  await openTimeline(page);

  await expect(page.getByText(/^Sick day · \w+ \d+$/)).toBeVisible();
});

test('filters show only the chosen kinds', async ({ user, profile, openPhone }) => {
  await putTimelineRecords(user, user, profile.id);
  const { page } = await openPhone({ user, profile });
  await openTimeline(page);
  const rows = getButton(page, /Bananas|Headache|Sapropterin|Phenylalanine/);
  await expect(rows).toHaveCount(6);

  await page.getByRole('checkbox', { name: 'Doses' }).click();
  await page.getByRole('checkbox', { name: 'Labs' }).click();

  await expect(rows).toHaveText([/Sapropterin/, /Phenylalanine/]);
});

test('scrolling loads the records beyond the first page', async ({ user, profile, openPhone }) => {
  const recordCount = 110;
  const medication = await putMedication(user, profile.id);
  await runConcurrently(
    Array.from({ length: recordCount }, (_, daysAgo) => daysAgo),
    (daysAgo) =>
      putDose(user, medication, { localDate: getDateDaysAgo(daysAgo), note: `#${daysAgo}` }),
  );
  const { page } = await openPhone({ user, profile });
  await openTimeline(page);
  await getButton(page, /#0 /).hover();
  expect(await getButton(page, /Sapropterin/).count()).toBeLessThan(recordCount / 2);

  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    expect(await getButton(page, `#${recordCount - 1}`).count()).toBe(1);
  }).toPass({ intervals: [250] });
});
