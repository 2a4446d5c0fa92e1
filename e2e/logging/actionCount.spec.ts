import type { Locator, Page } from '@playwright/test';
import { logFood } from '../../dev/node/api/foodEntries.ts';
import { FIXTURE_FOODS } from '../support/fixtureFoods.ts';
import { expect, test } from '../support/test.ts';
import { getDateDaysAgo } from '../today/todayPage.ts';
import {
  expectServerEntries,
  getAddButton,
  getButton,
  getField,
  getFoodRow,
  getOption,
  getSearchField,
  simulateBarcodeScan,
} from './loggingActions.ts';

const MAX_ACTION_COUNT = 22;

/** Counts a tap, a digit or a search phrase as one action. Typing needs the field to have focus. */
function createActionCounter(page: Page) {
  let actionCount = 0;
  return {
    getCount: () => actionCount,
    async tap(control: Locator) {
      actionCount += 1;
      await control.click();
    },
    async typePhrase(phrase: string) {
      actionCount += 1;
      await expect(getSearchField(page)).toBeFocused();
      await page.keyboard.insertText(phrase);
    },
    async typeDigits(field: Locator, digits: string) {
      actionCount += digits.length;
      await expect(field).toBeFocused();
      // The field selects its proposed amount just after it gains focus.
      await expect(field).toHaveJSProperty('selectionStart', 0);
      await expect(field).toHaveJSProperty('selectionEnd', (await field.inputValue()).length);
      await page.keyboard.type(digits);
    },
  };
}

test('four logging tasks, each from Today, take 22 actions or fewer', async ({
  user,
  profile,
  openPhone,
}) => {
  for (const query of ['grapes', 'carrots']) {
    await logFood(user, profile.id, { query, grams: 80, localDate: getDateDaysAgo(1) });
  }
  const phone = await openPhone({ user, profile });
  const { page } = phone;
  await simulateBarcodeScan(phone, FIXTURE_FOODS.fusilli.barcode);
  const { tap, typePhrase, typeDigits, getCount } = createActionCounter(page);

  await test.step('search for two foods, by a serving and by grams', async () => {
    await tap(getButton(page, 'Food'));
    await typePhrase('banana');
    await tap(getFoodRow(page, 'Bananas'));
    await tap(getOption(page, 'cup, sliced'));
    await tap(getButton(page, 'Add & next'));
    await typePhrase('potatoes');
    await tap(getFoodRow(page, 'Potatoes'));
    await typeDigits(getField(page, 'Amount'), '135');
    await tap(getAddButton(page));
    await expect(getButton(page, 'Food')).toBeVisible();
  });
  await test.step('log two foods eaten before', async () => {
    await tap(getButton(page, 'Add Grapes, raw, 80 g'));
    await tap(getButton(page, 'Add Carrots, raw, 80 g'));
  });
  await test.step('scan a barcode', async () => {
    await tap(getButton(page, 'Scan barcode'));
    await typeDigits(getField(page, 'Amount'), '125');
    await tap(getAddButton(page));
  });
  await test.step('quick add', async () => {
    await tap(getButton(page, 'Quick add'));
    await typeDigits(getField(page, 'Phenylalanine'), '7');
    await tap(getAddButton(page));
  });

  expect(getCount()).toBeLessThanOrEqual(MAX_ACTION_COUNT);
  await expectServerEntries(user, profile.id).toEqual(
    expect.arrayContaining(
      [
        { foodName: 'Bananas, raw', servingLabel: 'cup, sliced', grams: 150 },
        { foodName: 'Potatoes, boiled', grams: 135 },
        { foodName: 'Grapes, raw', localDate: getDateDaysAgo(0) },
        { foodName: 'Carrots, raw', localDate: getDateDaysAgo(0) },
        { foodName: FIXTURE_FOODS.fusilli.name, grams: 125 },
        { kind: 'quickAdd', nutrients: expect.objectContaining({ phe_mg: 7, protein_g: null }) },
      ].map((entry) => expect.objectContaining(entry)),
    ),
  );
});
