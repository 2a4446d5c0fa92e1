import { toLocalTime } from '../../../domain/dates/localDate.ts';
import type { Meal } from '../../../domain/diary/foodEntry.ts';
import { getMealAtTime } from '../../../domain/diary/meals.ts';

export function getCurrentMeal(): Meal {
  return getMealAtTime(toLocalTime(new Date()));
}
