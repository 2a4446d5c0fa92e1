import { toInstant, toLocalDate } from '../../../domain/dates/localDate.ts';
import type { FoodEntry } from '../../../domain/diary/foodEntry.ts';
import { createPortionContent, type EntryTiming } from '../../../domain/foods/createEntry.ts';
import type { CatalogFood } from '../../../domain/foods/food.ts';
import { createCatalogSnapshot } from '../../../domain/foods/snapshots.ts';
import type { SyncedRecord } from '../../../domain/records/collections.ts';
import { findFood } from './foods.ts';
import { putRecord } from './records.ts';
import type { ApiCaller } from './sendRequest.ts';

/** Builds today's breakfast entry, unless `timing` says otherwise. */
export function buildFoodEntry(
  food: CatalogFood,
  grams: number,
  timing: Partial<EntryTiming> = {},
): FoodEntry {
  const now = new Date();
  const { localDate } = timing;
  const isEarlierDay = localDate !== undefined && localDate < toLocalDate(now);
  return {
    ...createPortionContent(createCatalogSnapshot(food), {
      amount: grams,
      unit: 'g',
      servingLabel: null,
    }),
    meal: 'breakfast',
    localDate: toLocalDate(now),
    loggedAt: isEarlierDay ? toInstant(localDate, '08:00') : now.toISOString(),
    ...timing,
  };
}

/** Logs `grams` of the best catalog match for `query`. */
export async function logFood(
  member: ApiCaller,
  profileId: string,
  { query, grams, ...timing }: { query: string; grams: number } & Partial<EntryTiming>,
): Promise<SyncedRecord<'food-entries'>> {
  const entry = buildFoodEntry(await findFood(member, query), grams, timing);
  return putRecord(member, profileId, 'food-entries', entry);
}
