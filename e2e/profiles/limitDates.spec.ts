import { listRecords } from '../../dev/node/api/records.ts';
import { addDays, toLocalDate } from '../../domain/dates/localDate.ts';
import { openSettings, refuseLimitSets } from '../account/accountActions.ts';
import { confirmDialog } from '../support/dialogs.ts';
import { pickDate } from '../support/pickers.ts';
import { expect, test } from '../support/test.ts';
import { putPheMaximum } from '../today/todayPage.ts';
import { openProfileRow } from './profileActions.ts';

function getDate(dayOffset) {
  return addDays(toLocalDate(new Date()), dayOffset);
}

async function enterLimit(page, maximum, effectiveFrom) {
  await openProfileRow(page, 'Limits and units');
  await page.getByRole('textbox', { name: 'Phenylalanine maximum' }).fill(maximum);
  await pickDate(page, 'Changed limits apply from', effectiveFrom);
}

test.beforeEach(async ({ user, profile }) => {
  await putPheMaximum(user, profile.id, 300, { effectiveFrom: getDate(-3) });
});

test('a future limit is saved as scheduled', async ({ user, profile, openPhone }) => {
  const { page } = await openPhone({ user, profile });
  await enterLimit(page, '350', getDate(7));

  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await expect(page.getByText('The new limits start on')).toBeVisible();
  await expect(page.getByText('0 / 300 mg')).toBeVisible();
});

test('a backdated limit names the later change that ends it', async ({
  user,
  profile,
  openPhone,
}) => {
  const { page } = await openPhone({ user, profile });

  await enterLimit(page, '350', getDate(-10));

  await expect(page.getByText('Another change starts on')).toBeVisible();
});

test.describe('a refused future limit', () => {
  async function openRefusedLimit({ page }) {
    await refuseLimitSets(page);
    await enterLimit(page, '350', getDate(7));
    await page.getByRole('button', { name: 'Save', exact: true }).click();
    await openSettings(page);
    await page.getByRole('button', { name: 'Sync status' }).click();
    return page;
  }

  test('opens for editing with its own values', async ({ user, profile, openPhone }) => {
    const page = await openRefusedLimit(await openPhone({ user, profile }));

    await page.getByRole('button', { name: 'Edit', exact: true }).click();

    await expect(page.getByRole('textbox', { name: 'Phenylalanine maximum' })).toHaveValue('350');
  });

  test('can be discarded', async ({ user, profile, openPhone }) => {
    const page = await openRefusedLimit(await openPhone({ user, profile }));

    await page.getByRole('button', { name: 'Discard' }).click();
    await confirmDialog(page, 'Discard');

    await expect(page.getByRole('heading', { name: 'Everything is synced' })).toBeVisible();
    expect(await listRecords(user, profile.id, 'limit-sets')).toHaveLength(1);
  });
});
