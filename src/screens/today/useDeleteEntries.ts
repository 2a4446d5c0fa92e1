import { showToast } from '../../components/overlays/toastStore';
import { splitFoodName } from '../../../domain/foods/foodName.ts';
import { translate } from '../../i18n/translate';
import { useRecordWriter } from '../../services/data/useRecordWriter';
import type { DiaryEntry } from '../../services/diary/useDiaryRecords';

/** Returns a function that deletes `entries` and offers Undo. */
export function useDeleteEntries(): (entries: readonly DiaryEntry[]) => Promise<void> {
  const { deleteRecords, saveRecords } = useRecordWriter();

  return async function deleteEntries(entries) {
    await deleteRecords(
      'food-entries',
      entries.map(({ id }) => id),
    );
    const name = splitFoodName(entries[0]?.foodName ?? '').title;
    showToast({
      message: translate('today.deleted', { count: entries.length, name }),
      action: {
        label: translate('common.undo'),
        onPress: () =>
          saveRecords(
            entries.map((entry) => ({ collection: 'food-entries', fields: entry, id: entry.id })),
          ),
      },
    });
  };
}
