import type { LocalDate, LocalTime } from '../../../domain/dates/dateTypes.ts';
import { toInstant } from '../../../domain/dates/localDate.ts';
import type { FoodEntry, Meal } from '../../../domain/diary/foodEntry.ts';
import { createPortionContent } from '../../../domain/foods/createEntry.ts';
import type { FoodSnapshot } from '../../../domain/foods/food.ts';
import { sumNutrient } from '../../../domain/nutrition/nutrientTotal.ts';
import type { TrackedNutrientKey } from '../../../domain/nutrition/nutrients.ts';
import { DEMO_MENU, FORMULA_TIMES } from './demoMenu.ts';
import { getSeededFraction } from './seedContext.ts';

const PORTION_STEP_GRAMS = 5;

type DayPlan = {
  date: LocalDate;
  foodsByChoice: Record<string, FoodSnapshot>;
  /** The portions are scaled so that the day holds about `amount` of `nutrient`. */
  target: { nutrient: TrackedNutrientKey; amount: number };
};

function createTiming(localDate: LocalDate, meal: Meal, time: LocalTime) {
  return { meal, localDate, loggedAt: toInstant(localDate, time) };
}

function createMeals({ date, foodsByChoice }: DayPlan, portionScale: number): FoodEntry[] {
  return DEMO_MENU.map(({ meal, time, choices }) => {
    const options = Object.entries(choices);
    const option = options[Math.floor(getSeededFraction(`${date}/${time}`) * options.length)];
    const food = option && foodsByChoice[option[0]];
    if (!food) throw new Error(`foodsByChoice has no food for the menu slot at ${time}`);
    const amount = Math.round((option[1] * portionScale) / PORTION_STEP_GRAMS) * PORTION_STEP_GRAMS;
    const portion = { amount, unit: 'g', servingLabel: null } as const;
    return { ...createPortionContent(food, portion), ...createTiming(date, meal, time) };
  });
}

export function planMeals(plan: DayPlan): FoodEntry[] {
  const usualTotal = sumNutrient(createMeals(plan, 1), plan.target.nutrient);
  return createMeals(plan, plan.target.amount / usualTotal.knownAmount);
}

export function planFormula(date: LocalDate, formula: FoodSnapshot): FoodEntry[] {
  const content = createPortionContent(formula, {
    amount: 1,
    unit: 'serving',
    servingLabel: 'pouch',
  });
  return FORMULA_TIMES.map((time) => ({ ...content, ...createTiming(date, 'formula', time) }));
}
