import { createProfile } from '../../dev/node/api/profiles.ts';
import { fillNewProfile, openProfileRow, signIn } from '../profiles/profileActions.ts';
import { confirmDialog } from '../support/dialogs.ts';
import { pickDate } from '../support/pickers.ts';
import { expect, test } from '../support/test.ts';
import { getDateDaysAgo, putPheMaximum } from '../today/todayPage.ts';
import { captureScreen } from './support/captureScreen.ts';
import { holdRequests } from './support/routes.ts';

test('first profile', async ({ user, openPhone }) => {
  const { page } = await openPhone({ user });
  await expect(page.getByText('Who are you counting for?')).toBeVisible();
  await captureScreen(page, 'profiles-picker-empty');

  await page.getByRole('button', { name: 'Accept invite (code)' }).click();
  await page.getByRole('textbox', { name: 'Invite code' }).fill('K7MQ 4XWP');
  await page.getByRole('button', { name: 'Join' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'profiles-invite-error');
  await page.getByRole('button', { name: 'Back' }).click();

  await fillNewProfile(page);
  await page.getByRole('textbox', { name: 'Phenylalanine maximum' }).fill('300');
  await captureScreen(page, 'profiles-editor', { isFullHeight: true });

  await page.getByRole('radio', { name: 'Organic acidemia' }).click();
  await page.getByRole('textbox', { name: 'Protein maximum' }).fill('14');
  await page.getByRole('textbox', { name: 'Valine maximum' }).fill('1,200');
  await page.getByRole('button', { name: 'Save profile' }).click();
  await expect(page.getByText('This could mean')).toBeVisible();
  await captureScreen(page, 'profiles-editor-errors', { isFullHeight: true });

  await page.getByRole('button', { name: 'Back' }).click();
  await captureScreen(page, 'profiles-discard-dialog');
});

test('profile tab', async ({ demo, openPhone }) => {
  const { page } = await openPhone({ user: demo.owner });
  await expect(page.getByRole('button', { name: demo.profiles.PKU.name })).toBeVisible();
  await captureScreen(page, 'profiles-picker');

  await page.getByRole('button', { name: demo.profiles.PKU.name }).click();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByRole('button', { name: 'Limits and units Phe' })).toBeVisible();
  await expect(page.getByText('Still fetching')).toHaveCount(0, { timeout: 120_000 });
  await captureScreen(page, 'profiles-tab', { isFullHeight: true });

  await openProfileRow(page, 'Limits and units');
  await expect(page.getByRole('heading', { name: 'History' })).toBeVisible();
  await captureScreen(page, 'profiles-limits', { isFullHeight: true });

  await page.getByRole('button', { name: 'Formula (protein equivalent) options' }).click();
  await captureScreen(page, 'profiles-nutrient-options');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: 'Track formula or another nutrient' }).click();
  await captureScreen(page, 'profiles-add-nutrient');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await openProfileRow(page, 'Emergency card');
  await expect(page.getByRole('button', { name: 'Share as text' })).toBeVisible();
  await captureScreen(page, 'profiles-emergency-card', { isFullHeight: true });

  await page.getByRole('button', { name: 'Edit emergency card' }).click();
  await expect(page.getByRole('textbox', { name: 'Sick-day plan' })).toBeVisible();
  await captureScreen(page, 'profiles-emergency-editor');
});

test('a long name, exchanges and an empty emergency card', async ({ user, openPhone }) => {
  const profile = await createProfile(user, { name: 'Maximiliana Featherstonehaugh-Wolfe' });
  await putPheMaximum(user, profile.id, 300, { effectiveFrom: getDateDaysAgo(3) });
  const { page } = await openPhone({ user, profile });
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByRole('button', { name: 'Limits and units Phe' })).toBeVisible();
  await captureScreen(page, 'profiles-tab-long-name');

  await page.getByRole('button', { name: 'Switch profile' }).click();
  await expect(page.getByRole('button', { name: 'Add profile' })).toBeVisible();
  await captureScreen(page, 'profiles-picker-switch');
  await page.getByRole('button', { name: 'Back' }).click();

  await openProfileRow(page, 'Edit profile');
  await expect(page.getByRole('radio', { name: 'MSUD' })).toBeVisible();
  await captureScreen(page, 'profiles-edit', { isFullHeight: true });
  await page.getByRole('button', { name: 'Back' }).click();

  await openProfileRow(page, 'Emergency card');
  await expect(page.getByRole('button', { name: 'Fill in the card' })).toBeVisible();
  await captureScreen(page, 'profiles-emergency-empty', { isFullHeight: true });

  await page.getByRole('button', { name: 'Fill in the card' }).click();
  await page.getByRole('textbox', { name: 'Contact 1 phone' }).fill('ask at the desk');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Enter a phone number')).toBeVisible();
  await captureScreen(page, 'profiles-emergency-errors', { isFullHeight: true });
  await page.getByRole('button', { name: 'Back' }).click();
  await confirmDialog(page, 'Discard');
  await page.getByRole('button', { name: 'Back' }).click();

  await openProfileRow(page, 'Limits and units');
  await page.getByRole('radio', { name: 'Exchanges' }).click();
  await page.getByRole('textbox', { name: 'One exchange is' }).fill('50');
  await pickDate(page, 'Changed limits apply from', getDateDaysAgo(10));
  await captureScreen(page, 'profiles-limits-exchanges', { isFullHeight: true });

  await page.getByRole('button', { name: 'Delete the limits from' }).click();
  await captureScreen(page, 'profiles-limit-deletion');
});

test('profiles that cannot be fetched', async ({ user, openPhone }) => {
  const { page } = await openPhone();
  const heldRequest = holdRequests(page, '**/profiles');
  await signIn(page, user);
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, 'profiles-picker-loading');

  await page.route('**/profiles', (route) => route.abort());
  await (await heldRequest).abort();
  await expect(page.getByText('We couldn’t load your profiles')).toBeVisible();
  await captureScreen(page, 'profiles-picker-error');
});
