import { copyFoodEntries, type CopyTarget } from '../../../domain/diary/copyFoodEntries.ts';
import type { FoodEntry } from '../../../domain/diary/foodEntry.ts';
import { showToast } from '../../components/overlays/toastStore';
import { playSaveHaptic } from '../../components/playSaveHaptic';
import { translate } from '../../i18n/translate';
import { useRecordWriter } from '../../services/data/useRecordWriter';

type CopyEntries = (entries: readonly FoodEntry[], target: CopyTarget) => Promise<void>;

/** Returns a function that copies `entries` to `target` in one transaction and offers Undo. */
export function useCopyEntries(): CopyEntries {
  const { deleteRecords, saveRecords } = useRecordWriter();

  return async function copyEntries(entries, target) {
    const copies = copyFoodEntries(entries, target, new Date());
    const ids = await saveRecords(copies.map((fields) => ({ collection: 'food-entries', fields })));
    playSaveHaptic();
    showToast({
      message: translate('today.copy.done', { count: ids.length }),
      action: {
        label: translate('common.undo'),
        onPress: () => deleteRecords('food-entries', ids),
      },
    });
  };
}
