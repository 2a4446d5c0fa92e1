import { addDays } from '../../../../domain/dates/localDate.ts';
import type { DaySummary } from '../../../../domain/diary/daySummary.ts';
import { getMealAtTime, type MealGroup } from '../../../../domain/diary/meals.ts';
import { listRepeatableMeals } from '../../../../domain/diary/repeatableMeals.ts';
import { useDailyDiary } from '../../../services/diary/useDailyDiary';
import { useLocalTime } from '../../../services/diary/useToday';

/** `currentGroup` is the element of `groups` for the meal at the current time. */
type RepeatableMeals = { groups: MealGroup[]; currentGroup: MealGroup | undefined };

export function useRepeatableMeals(day: DaySummary): RepeatableMeals {
  const currentMeal = getMealAtTime(useLocalTime());
  const previousDay = useDailyDiary(addDays(day.date, -1)).data;
  const groups = previousDay ? listRepeatableMeals(day, previousDay) : [];
  return { groups, currentGroup: groups.find(({ meal }) => meal === currentMeal) };
}
