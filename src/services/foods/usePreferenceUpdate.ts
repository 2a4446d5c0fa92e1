import type { FoodSnapshot } from '../../../domain/foods/food.ts';
import type { FoodPreference } from '../../../domain/foods/foodPreference.ts';
import { useProfileId } from '../data/useProfileId';
import { useAccount } from '../session/useAccount';

type PreferenceChange = Partial<Pick<FoodPreference, 'isFavorite' | 'isCounted'>>;

/** Returns a function that changes one flag of the food's preference and keeps the other. */
export function usePreferenceUpdate(
  food: FoodSnapshot,
): (change: PreferenceChange) => Promise<void> {
  const { records } = useAccount();
  const profileId = useProfileId();

  return async function updatePreference(change) {
    const preferences = await records.listRecords(profileId, 'food-preferences', {});
    const { isFavorite = false, isCounted = true } =
      preferences.find(({ foodId }) => foodId === food.foodId) ?? {};
    const preference = { ...food, isFavorite, isCounted, ...change };
    await records.saveRecord(profileId, 'food-preferences', preference);
  };
}
