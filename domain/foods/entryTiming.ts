import type { LocalDate, LocalTime } from '../dates/dateTypes.ts';
import { toInstant, toLocalDate } from '../dates/localDate.ts';
import type { FoodEntry, Meal } from '../diary/foodEntry.ts';
import { getMealAtTime } from '../diary/meals.ts';
import { createPortionContent, type EntryTiming } from './createEntry.ts';
import type { ProfileFood } from './profileFood.ts';
import { containsMedicalFormula } from './nutrientAmounts.ts';
import type { Portion } from './portion.ts';

const TYPICAL_MEAL_TIMES: Record<Meal, LocalTime> = {
  breakfast: '08:00',
  lunch: '12:30',
  dinner: '18:00',
  snack: '15:30',
  formula: '12:00',
};

const LAST_MINUTE: LocalTime = '23:59';
const MIDNIGHT_GRACE_PERIOD_MS = 30 * 60_000;

/** A feed or a snack that is saved just after midnight is from the end of `date`. */
function getPastMealTime(date: LocalDate, meal: Meal, now: Date): LocalTime {
  const hasJustEnded = toLocalDate(new Date(now.getTime() - MIDNIGHT_GRACE_PERIOD_MS)) === date;
  const isLateMeal = meal === 'formula' || meal === getMealAtTime(LAST_MINUTE);
  return hasJustEnded && isLateMeal ? LAST_MINUTE : TYPICAL_MEAL_TIMES[meal];
}

/** An entry for today is logged at `now`, and one for an earlier day at the meal's typical time. */
export function createDefaultTiming(date: LocalDate, meal: Meal, now: Date): EntryTiming {
  const today = toLocalDate(now);
  return date < today
    ? { meal, localDate: date, loggedAt: toInstant(date, getPastMealTime(date, meal, now)) }
    : { meal, localDate: today, loggedAt: now.toISOString() };
}

/** Returns `formula` for a food last logged there or a new medical formula, and otherwise `meal`. */
export function selectMealForFood({ food, recentEntries }: ProfileFood, meal: Meal): Meal {
  const [lastEntry] = recentEntries;
  const isFormula = lastEntry ? lastEntry.meal === 'formula' : containsMedicalFormula(food.per100g);
  return isFormula ? 'formula' : meal;
}

/** Returns the entry that one tap logs for a food that was eaten before. */
export function createRepeatedEntry(
  profileFood: ProfileFood,
  portion: Portion,
  target: { date: LocalDate; meal: Meal },
  now: Date,
): FoodEntry {
  return {
    ...createPortionContent(profileFood.food, portion, profileFood.isCounted),
    ...createDefaultTiming(target.date, selectMealForFood(profileFood, target.meal), now),
  };
}
