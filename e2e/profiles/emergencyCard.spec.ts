import { readFile } from 'node:fs/promises';
import { putRecord } from '../../dev/node/api/records.ts';
import { expect, test } from '../support/test.ts';
import { openProfileRow } from './profileActions.ts';

const CARD = {
  conditionDetails: 'Classical PKU.',
  sickDayPlan: 'Ring the clinic first.',
  contacts: [{ name: 'Metabolic clinic', phone: '(555) 010-0199' }],
};

test('a card typed offline opens after a restart', async ({ user, profile, openPhone }) => {
  const { page, goOffline, restartApp } = await openPhone({ user, profile });
  await openProfileRow(page, 'Emergency card');
  await page.getByRole('button', { name: 'Fill in the card' }).click();
  await page.getByRole('textbox', { name: 'Sick-day plan' }).fill(CARD.sickDayPlan);
  await goOffline();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('button', { name: 'Share as text' })).toBeVisible();

  await restartApp();
  await openProfileRow(page, 'Emergency card');

  await expect(page.getByText(CARD.sickDayPlan)).toBeVisible();
});

test('tapping a contact opens the dialer', async ({ user, profile, openPhone }) => {
  await putRecord(user, profile.id, 'emergency-cards', CARD);
  const { page } = await openPhone({ user, profile });
  await openProfileRow(page, 'Emergency card');

  await page.getByRole('button', { name: 'Call Metabolic clinic' }).click();

  await expect(page.getByText('tel:5550100199')).toBeVisible();
});

test('shares the card as text, without inactive medications', async ({
  user,
  profile,
  openPhone,
}) => {
  const medication = { dose: '100 mg', schedule: 'With breakfast' };
  await putRecord(user, profile.id, 'medications', {
    ...medication,
    name: 'Sapropterin',
    active: true,
  });
  await putRecord(user, profile.id, 'medications', {
    ...medication,
    name: 'Tyrosine',
    active: false,
  });
  await putRecord(user, profile.id, 'diagnoses', { name: 'Asthma', diagnosedAt: null });
  await putRecord(user, profile.id, 'emergency-cards', CARD);
  const { page } = await openPhone({ user, profile });
  await openProfileRow(page, 'Emergency card');
  await expect(page.getByText(CARD.sickDayPlan)).toBeVisible();

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Share as text' }).click();

  const text = await readFile(await (await download).path(), 'utf8');
  expect(text.split('\n\n').slice(1)).toEqual([
    'Contacts:\nMetabolic clinic: (555) 010-0199',
    'Sick-day plan from the clinic:\nRing the clinic first.',
    'Active medications:\nSapropterin · 100 mg · With breakfast',
    'Diagnoses:\nAsthma',
  ]);
});
