import { addCaregiver, createProfile } from '../../dev/node/api/profiles.ts';
import { sendRequest } from '../../dev/node/api/sendRequest.ts';
import { MAX_MEMBER_COUNT } from '../../domain/invites/invite.ts';
import { getBirthDate, openProfileRow } from '../profiles/profileActions.ts';
import { confirmDialog } from '../support/dialogs.ts';
import { expect, test } from '../support/test.ts';
import { captureDialog } from './support/captureDialog.ts';
import { captureScreen } from './support/captureScreen.ts';
import { holdRequests, sendServerError } from './support/routes.ts';

const LONG_NAME = 'Rosalind Featherstonehaugh-Okonkwo';

test('an owner', async ({ user, createUser, openPhone }) => {
  const profile = await createProfile(user, { birthDate: getBirthDate(14) });
  await addCaregiver(user, profile.id, await createUser({ name: 'Sam' }));
  await addCaregiver(user, profile.id, await createUser({ name: LONG_NAME }));
  const { page, goOffline } = await openPhone({ user, profile });

  await openProfileRow(page, 'Care team');
  await expect(page.getByText('Count together')).toBeVisible();
  await captureScreen(page, 'care-team', { isFullHeight: true });

  await page.getByRole('button', { name: 'Invite a caregiver' }).click();
  await expect(page.getByTestId('invite-code')).toBeVisible();
  await captureScreen(page, 'care-team-invite', { isFullHeight: true });
  await captureDialog(page, 'Revoke', 'care-team-revoke-dialog');

  await page.getByRole('button', { name: 'to their own profile' }).click();
  await expect(page.getByText('Invite code for Maya')).toBeVisible();
  await captureScreen(page, 'care-team-patient-invite', { isFullHeight: true });

  await page.getByRole('button', { name: `Options for ${LONG_NAME}` }).click();
  await captureScreen(page, 'care-team-member-menu');
  await captureDialog(page, 'Make owner', 'care-team-transfer-dialog');
  await page.getByRole('button', { name: 'Options for Sam' }).click();
  await captureDialog(page, 'Remove from care team', 'care-team-remove-dialog');
  await page.getByRole('button', { name: 'Back' }).click();

  await openProfileRow(page, 'Research');
  await page.getByRole('switch').click();
  await captureScreen(page, 'research-dialog');
  await confirmDialog(page, 'I agree');
  await expect(page.getByText('Agreed by you')).toBeVisible();
  await captureScreen(page, 'research', { isFullHeight: true });

  await goOffline();
  await page.getByRole('switch').click();
  await expect(page.getByText('Your withdrawal is pending')).toBeVisible();
  await captureScreen(page, 'research-withdrawal-pending');
});

test('a caregiver', async ({ user, profile, createUser, openPhone }) => {
  const caregiver = await createUser({ name: 'Sam' });
  await addCaregiver(user, profile.id, caregiver);
  const { page, restartApp } = await openPhone({ user: caregiver, profile });

  await openProfileRow(page, 'Care team');
  await expect(page.getByRole('button', { name: 'Leave this care team' })).toBeVisible();
  await captureScreen(page, 'care-team-caregiver', { isFullHeight: true });
  await captureDialog(page, 'Leave this care team', 'care-team-leave-dialog');

  await sendRequest(user, 'DELETE', `/profiles/${profile.id}/members/${caregiver.user.id}`);
  await restartApp();
  await expect(page.getByText('Who are you counting for?')).toBeVisible();
  await expect(page.getByText('You no longer have access')).toBeVisible();
  await captureScreen(page, 'care-team-removed');
});

test('invites that fail to load', async ({ user, profile, openPhone }) => {
  const { page } = await openPhone({ user, profile });
  const heldRequest = holdRequests(page, '**/invites');

  await openProfileRow(page, 'Care team');
  await expect(page.getByText('Dana (you)')).toBeVisible();
  await captureScreen(page, 'care-team-loading');

  await sendServerError(await heldRequest);
  await expect(page.getByText('We couldn’t load the invites')).toBeVisible();
  await captureScreen(page, 'care-team-invites-error');
});

test('a full care team', async ({ user, profile, createUser, openPhone }) => {
  for (let memberCount = 1; memberCount < MAX_MEMBER_COUNT; memberCount += 1) {
    await addCaregiver(user, profile.id, await createUser({ name: `Caregiver ${memberCount}` }));
  }
  const { page } = await openPhone({ user, profile });

  await openProfileRow(page, 'Care team');

  await expect(page.getByText('This care team is full.')).toBeVisible();
  await captureScreen(page, 'care-team-full', { isFullHeight: true });
});

test('an owner under 18', async ({ createUser, openPhone }) => {
  const birthDate = getBirthDate(15);
  const user = await createUser({ name: 'Maya', birthDate });
  const profile = await createProfile(user, { birthDate });
  const { page, goOffline, goOnline } = await openPhone({ user, profile });

  await openProfileRow(page, 'Research');
  await expect(page.getByRole('switch')).toBeDisabled();
  await captureScreen(page, 'research-under-18');

  await goOffline();
  await page.getByRole('button', { name: 'Invite a guardian' }).click();
  await expect(page.getByText('You can invite people when you reconnect.')).toBeVisible();
  await captureScreen(page, 'care-team-offline');

  await goOnline();
  await expect(page.getByText('Count together')).toBeVisible();
  await captureScreen(page, 'care-team-under-18', { isFullHeight: true });
});
