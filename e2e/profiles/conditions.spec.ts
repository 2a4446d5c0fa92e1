import { logPortion } from '../logging/loggingActions.ts';
import { expect, test } from '../support/test.ts';
import { getSummaryCard } from '../today/todayPage.ts';
import { fillNewProfile } from './profileActions.ts';

const CONDITION_CASES = [
  { condition: 'PKU', primary: 'Phenylalanine', maximum: '100', others: [] },
  { condition: 'MSUD', primary: 'Leucine', maximum: '100', others: ['Isoleucine', 'Valine'] },
  { condition: 'Classical HCU', primary: 'Methionine', maximum: '20', others: [] },
  { condition: 'Tyrosinemia', primary: 'Phenylalanine', maximum: '100', others: [] },
  {
    condition: 'Organic acidemia',
    primary: 'Protein',
    maximum: '2',
    others: ['Isoleucine', 'Valine', 'Methionine'],
  },
  { condition: 'Urea cycle disorder', primary: 'Protein', maximum: '2', others: [] },
];

for (const { condition, primary, maximum, others } of CONDITION_CASES) {
  test(`a new ${condition} profile goes over its ${primary} limit`, async ({ user, openPhone }) => {
    const { page } = await openPhone({ user });
    await fillNewProfile(page, { condition });
    await page.getByRole('textbox', { name: `${primary} maximum`, exact: true }).fill(maximum);
    if (primary === 'Protein') await page.getByRole('radio', { name: 'Food only' }).click();
    await page.getByRole('button', { name: 'Save profile' }).click();

    await logPortion(page, { query: 'rice crackers', name: 'Rice crackers' }, '100');

    const summaryCard = getSummaryCard(page);
    await expect(summaryCard.getByText('over limit').first()).toBeVisible();
    for (const nutrient of [primary, ...others]) await expect(summaryCard).toContainText(nutrient);
  });
}
