import { listProfiles } from '../../dev/node/api/profiles.ts';
import { listRecords, putRecord } from '../../dev/node/api/records.ts';
import { compareDates, toLocalDate } from '../../domain/dates/localDate.ts';
import { expect, test } from '../support/test.ts';
import { fillNewProfile, openProfileRow } from './profileActions.ts';

const EARLIER_LIMIT_SET = {
  effectiveFrom: '2020-01-01',
  limits: { phe_mg: { min: null, max: 300 } },
  proteinBasis: null,
};

async function listLimitSets(user, profile) {
  const limitSets = await listRecords(user, profile.id, 'limit-sets');
  return limitSets
    .map(({ effectiveFrom, limits, proteinBasis }) => ({ effectiveFrom, limits, proteinBasis }))
    .sort((first, second) => compareDates(first.effectiveFrom, second.effectiveFrom));
}

test('acceptance check 2: a guardian owns a child’s PKU profile, which tracks phenylalanine', async ({
  user,
  openPhone,
}) => {
  const { page } = await openPhone({ user });

  await fillNewProfile(page, { condition: 'PKU', ageYears: 8 });
  await page.getByRole('button', { name: 'Save profile' }).click();

  await expect(page.getByRole('heading', { name: 'Phenylalanine' })).toBeVisible();
  await openProfileRow(page, 'Switch profile');
  await expect(page.getByRole('button', { name: /Maya PKU · 8\syears.*Owner/ })).toBeVisible();
  await expect
    .poll(() => listProfiles(user))
    .toMatchObject([{ role: 'owner', trackedNutrients: ['phe_mg'] }]);
});

test('a profile for oneself takes the account’s identity', async ({ createUser, openPhone }) => {
  const identity = { name: 'Priya', birthDate: '1995-07-21' };
  const user = await createUser(identity);
  const { page } = await openPhone({ user });
  await page.getByRole('button', { name: 'Add profile' }).click();

  await page.getByRole('button', { name: 'This profile is for me' }).click();
  await page.getByRole('radio', { name: 'MSUD' }).click();
  await page.getByRole('button', { name: 'Save profile' }).click();

  await expect.poll(() => listProfiles(user)).toMatchObject([identity]);
});

test('a profile created offline reaches the server with its limit', async ({ user, openPhone }) => {
  const { page, goOffline, goOnline } = await openPhone({ user });
  await expect(page.getByText('Who are you counting for?')).toBeVisible();
  await goOffline();
  await fillNewProfile(page);
  await page.getByRole('textbox', { name: 'Phenylalanine maximum' }).fill('312,5');
  await page.getByRole('button', { name: 'Save profile' }).click();
  await expect(page.getByText('Nothing logged today')).toBeVisible();

  await goOnline();

  await expect.poll(() => listProfiles(user)).toHaveLength(1);
  const [profile] = await listProfiles(user);
  await expect
    .poll(() => listLimitSets(user, profile))
    .toMatchObject([{ limits: { phe_mg: { max: 312.5 } } }]);
});

test('a changed limit is stored as a new limit set from today', async ({
  user,
  profile,
  openPhone,
}) => {
  await putRecord(user, profile.id, 'limit-sets', EARLIER_LIMIT_SET);
  const { page } = await openPhone({ user, profile });
  await openProfileRow(page, 'Limits and units');

  await page.getByRole('textbox', { name: 'Phenylalanine maximum' }).fill('350');
  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await expect
    .poll(() => listLimitSets(user, profile))
    .toEqual([
      EARLIER_LIMIT_SET,
      {
        effectiveFrom: toLocalDate(new Date()),
        limits: { phe_mg: { min: null, max: 350 } },
        proteinBasis: null,
      },
    ]);
});

test('switching to exchanges changes no stored limit', async ({ user, profile, openPhone }) => {
  await putRecord(user, profile.id, 'limit-sets', EARLIER_LIMIT_SET);
  const { page } = await openPhone({ user, profile });
  await openProfileRow(page, 'Limits and units');

  await page.getByRole('radio', { name: 'Exchanges' }).click();
  await page.getByRole('textbox', { name: 'One exchange is' }).fill('50');
  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await expect(page.getByText('0 / 6 exch. of 50 mg')).toBeVisible();
  await expect
    .poll(() => listProfiles(user))
    .toMatchObject([{ units: { exchangeSizesMg: { phe_mg: 50 } } }]);
  expect(await listLimitSets(user, profile)).toEqual([EARLIER_LIMIT_SET]);
});

test('a limit in exchanges can be typed only once their size is known', async ({
  user,
  profile,
  openPhone,
}) => {
  const { page } = await openPhone({ user, profile });
  const maximumField = page.getByRole('textbox', { name: 'Phenylalanine maximum' });
  await openProfileRow(page, 'Limits and units');

  await page.getByRole('radio', { name: 'Exchanges' }).click();
  await expect(maximumField).toBeHidden();
  await page.getByRole('textbox', { name: 'One exchange is' }).fill('50');
  await maximumField.fill('6');

  await expect(page.getByText('= 300 mg')).toBeVisible();
});

test('an added nutrient can become the primary one', async ({ user, profile, openPhone }) => {
  const { page } = await openPhone({ user, profile });
  await openProfileRow(page, 'Limits and units');

  await page.getByRole('button', { name: 'Track formula or another nutrient' }).click();
  await page.getByRole('button', { name: 'Tyrosine' }).click();
  await page.getByRole('button', { name: 'Tyrosine options' }).click();
  await page.getByRole('button', { name: 'Make this the main nutrient' }).click();
  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await expect
    .poll(() => listProfiles(user))
    .toMatchObject([{ trackedNutrients: ['tyr_mg', 'phe_mg'] }]);
});

test('changing the condition keeps the earlier limits', async ({ user, profile, openPhone }) => {
  await putRecord(user, profile.id, 'limit-sets', EARLIER_LIMIT_SET);
  const { page } = await openPhone({ user, profile });
  await openProfileRow(page, 'Edit profile');

  await page.getByRole('radio', { name: 'MSUD' }).click();
  await page.getByRole('button', { name: 'Save profile' }).click();

  await expect.poll(() => listProfiles(user)).toMatchObject([{ condition: 'MSUD' }]);
  expect(await listLimitSets(user, profile)).toContainEqual(EARLIER_LIMIT_SET);
});

test('leaving an edited form asks first', async ({ user, openPhone }) => {
  const { page } = await openPhone({ user });
  await fillNewProfile(page);

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();

  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Maya');
});
