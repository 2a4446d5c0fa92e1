import { logFood } from '../../dev/node/api/foodEntries.ts';
import { expect, test } from '../support/test.ts';
import { getSummaryCard } from '../today/todayPage.ts';
import { getButton, getField, getFoodRow, getOption, submitEntry } from './loggingActions.ts';

test('adds grams of protein with a labelled estimate', async ({ user, profile, openPhone }) => {
  const { page } = await openPhone({ user, profile });
  await getButton(page, 'Quick add').click();
  await getOption(page, 'Protein').click();
  await getField(page, 'Protein').fill('1,5');
  await getField(page, 'Name (optional)').fill('Party cake');
  await submitEntry(page);

  await expect(getFoodRow(page, 'Party cake')).toContainText('75 mg (est.)');
});

test('an unmeasured breastfeed makes the day incomplete', async ({ user, profile, openPhone }) => {
  await logFood(user, profile.id, { query: 'banana', grams: 100 });
  const { page } = await openPhone({ user, profile });

  await getButton(page, 'Quick add').click();
  await getOption(page, 'Not measured').click();
  await page.getByRole('checkbox', { name: 'Breastfeed' }).click();
  await submitEntry(page);

  await expect(getFoodRow(page, 'Breastfeed')).toContainText('Amount not measured');
  await expect(getSummaryCard(page)).toContainText('incomplete');
});
