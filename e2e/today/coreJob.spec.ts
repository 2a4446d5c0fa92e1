import { randomUUID } from 'node:crypto';
import { logFood } from '../../dev/node/api/foodEntries.ts';
import { listRecords } from '../../dev/node/api/records.ts';
import { logPortion } from '../logging/loggingActions.ts';
import { fillNewProfile, fillRegistration, signIn } from '../profiles/profileActions.ts';
import { FIXTURE_FOODS } from '../support/fixtureFoods.ts';
import { expect, test } from '../support/test.ts';
import { getSummaryCard, putPheMaximum } from './todayPage.ts';

const { riceCrackers } = FIXTURE_FOODS;
const DARK_THEME_COLORS = { green: 'rgb(103, 230, 56)', amber: 'rgb(245, 181, 68)' };

test('acceptance check 4: passing the maximum turns the bar amber, and the entry is saved', async ({
  user,
  profile,
  openPhone,
}) => {
  await putPheMaximum(user, profile.id, 300);
  await logFood(user, profile.id, { query: riceCrackers.query, grams: 125 });
  const { page } = await openPhone({ user, profile, colorScheme: 'dark' });
  const summaryCard = getSummaryCard(page);
  const barFill = summaryCard.getByTestId('progress-fill');
  await expect(summaryCard).toContainText('250 / 300 mg');
  await expect(summaryCard).not.toContainText('over limit');
  await expect(barFill).toHaveCSS('background-color', DARK_THEME_COLORS.green);

  await logPortion(page, riceCrackers, '50');

  await expect(summaryCard).toContainText('350 / 300 mg');
  await expect(summaryCard.getByText('over limit')).toBeVisible();
  await expect(barFill).toHaveCSS('background-color', DARK_THEME_COLORS.amber);
  await expect.poll(() => listRecords(user, profile.id, 'food-entries')).toHaveLength(2);
});

test('an entry logged offline before a restart reaches a second device', async ({ openPhone }) => {
  test.slow();
  const credentials = { email: `${randomUUID()}@example.com`, password: 'plum-orchard-ladder' };
  const { page, goOffline, goOnline, restartApp } = await openPhone();
  const pendingBadge = page.getByText('pending', { exact: true });

  await test.step('register, add a profile with a limit, and log a food', async () => {
    await fillRegistration(page, { email: credentials.email, ageYears: 35 });
    await page.getByRole('textbox', { name: 'Password' }).fill(credentials.password);
    await page.getByRole('button', { name: 'Create account' }).click();
    await fillNewProfile(page, { condition: 'PKU', ageYears: 8 });
    await page.getByRole('textbox', { name: 'Phenylalanine maximum' }).fill('300');
    await page.getByRole('button', { name: 'Save profile' }).click();
    await logPortion(page, riceCrackers, '50');
    await expect(getSummaryCard(page)).toContainText('100 / 300 mg');
    await expect(pendingBadge).toBeHidden();
  });

  await test.step('log offline, and restart', async () => {
    await goOffline();
    await logPortion(page, riceCrackers, '20');
    await expect(pendingBadge).toBeVisible();
    await restartApp();
    await expect(getSummaryCard(page)).toContainText('140 / 300 mg');
    await expect(pendingBadge).toBeVisible();
  });

  await test.step('reconnect, and sign in on a second device', async () => {
    await goOnline();
    await expect(pendingBadge).toBeHidden();
    const { page: secondPage } = await openPhone();
    await signIn(secondPage, credentials);
    await secondPage.getByRole('button', { name: 'Maya' }).click();
    await expect(getSummaryCard(secondPage)).toContainText('140 / 300 mg');
    await expect(secondPage.getByRole('button', { name: /^Rice crackers/ })).toHaveCount(2);
  });
});
