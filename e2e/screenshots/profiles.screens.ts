import { fillNewProfile, openProfileRow } from '../profiles/profileActions.ts';
import { expect, test } from '../support/test.ts';
import { captureScreen } from './support/captureScreen.ts';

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
  await captureScreen(page, 'profiles-editor');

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
  await captureScreen(page, 'profiles-tab');

  await openProfileRow(page, 'Limits and units');
  await expect(page.getByRole('heading', { name: 'History' })).toBeVisible();
  await captureScreen(page, 'profiles-limits', { isFullHeight: true });

  await page.getByRole('button', { name: 'Track formula or another nutrient' }).click();
  await captureScreen(page, 'profiles-add-nutrient');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await openProfileRow(page, 'Emergency card');
  await expect(page.getByRole('button', { name: 'Share as text' })).toBeVisible();
  await captureScreen(page, 'profiles-emergency-card');

  await page.getByRole('button', { name: 'Edit emergency card' }).click();
  await expect(page.getByRole('textbox', { name: 'Sick-day plan' })).toBeVisible();
  await captureScreen(page, 'profiles-emergency-editor');
});
