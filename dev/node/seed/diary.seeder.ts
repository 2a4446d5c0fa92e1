import type { LocalDate } from '../../../domain/dates/dateTypes.ts';
import { addDays, countDaysBetween, listDates } from '../../../domain/dates/localDate.ts';
import type { CustomFood } from '../../../domain/foods/customFood.ts';
import { applyEstimates } from '../../../domain/foods/estimates.ts';
import type { FoodSnapshot } from '../../../domain/foods/food.ts';
import {
  createCatalogSnapshot,
  createCustomFoodSnapshot,
} from '../../../domain/foods/snapshots.ts';
import { DEFAULT_TRACKED_NUTRIENTS } from '../../../domain/profiles/conditions.ts';
import { findLimitSetOnDate } from '../../../domain/profiles/limitSet.ts';
import { findFood } from '../api/foods.ts';
import type { ApiProfile } from '../api/profiles.ts';
import { createDemoLimitSets } from './demoLimits.ts';
import { DEMO_CUSTOM_FOODS, DEMO_FORMULA, DEMO_MENU, FORMULA_KEY } from './demoMenu.ts';
import { planFormula, planMeals } from './planDemoDay.ts';
import {
  getDemoRecordId,
  getSeededFraction,
  HISTORY_DAY_COUNT,
  SICK_DAYS_AGO,
  type SeedContext,
} from './seedContext.ts';

const SHORT_HISTORY_DAY_COUNT = 10;
const OVER_LIMIT_DAYS_AGO = [3, 17, 26, 58, 95, 96, 141];

function getLimitFraction(date: LocalDate, today: LocalDate): number {
  const daysAgo = countDaysBetween(date, today);
  if (daysAgo === SICK_DAYS_AGO) return 0.45;
  return (OVER_LIMIT_DAYS_AGO.includes(daysAgo) ? 1.1 : 0.78) + 0.17 * getSeededFraction(date);
}

async function saveCustomFood(
  context: SeedContext,
  profile: ApiProfile,
  key: string,
  fields: CustomFood,
): Promise<FoodSnapshot> {
  await context.putRecords(profile, 'custom-foods', [{ key, fields }]);
  return createCustomFoodSnapshot(getDemoRecordId(profile, 'custom-foods', key), fields);
}

async function prepareMenuFoods(
  context: SeedContext,
  profile: ApiProfile,
): Promise<Record<string, FoodSnapshot>> {
  const foodsByChoice: Record<string, FoodSnapshot> = {};
  for (const choice of new Set(DEMO_MENU.flatMap((slot) => Object.keys(slot.choices)))) {
    const customFood = DEMO_CUSTOM_FOODS[choice];
    foodsByChoice[choice] = customFood
      ? await saveCustomFood(context, profile, choice, customFood)
      : applyEstimates(createCatalogSnapshot(await findFood(context.owner, choice)));
  }
  return foodsByChoice;
}

async function seedDiary(context: SeedContext, profile: ApiProfile): Promise<void> {
  const { today, now, caregiver } = context;
  const isShared = profile === context.profiles.PKU;
  const foodsByChoice = await prepareMenuFoods(context, profile);
  const formula = isShared && (await saveCustomFood(context, profile, FORMULA_KEY, DEMO_FORMULA));
  const limitSets = createDemoLimitSets(profile.condition, today);
  const [nutrient] = DEFAULT_TRACKED_NUTRIENTS[profile.condition];
  const dayCount = isShared ? HISTORY_DAY_COUNT : SHORT_HISTORY_DAY_COUNT;

  const entries = listDates({ from: addDays(today, -dayCount), to: today }).flatMap((date) => {
    const maximum = findLimitSetOnDate(limitSets, date)?.limits[nutrient]?.max;
    if (!maximum) throw new Error(`The demo limits have no maximum for ${nutrient} on ${date}`);
    const target = { nutrient, amount: maximum * getLimitFraction(date, today) };
    return [
      ...planMeals({ date, foodsByChoice, target }),
      ...(formula ? planFormula(date, formula) : []),
    ];
  });
  const records = entries
    .filter((entry) => entry.loggedAt <= now)
    .map((fields) => ({
      key: fields.loggedAt,
      fields,
      author: isShared && fields.meal === 'lunch' ? caregiver : undefined,
    }));
  await context.putRecords(profile, 'food-entries', records);
}

export async function seedRecords(context: SeedContext): Promise<void> {
  await Promise.all(Object.values(context.profiles).map((profile) => seedDiary(context, profile)));
}
