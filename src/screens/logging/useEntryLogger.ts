import { toLocalDate } from '../../../domain/dates/localDate.ts';
import type { FoodEntry } from '../../../domain/diary/foodEntry.ts';
import { splitFoodName } from '../../../domain/foods/foodName.ts';
import { showToast } from '../../components/overlays/toastStore';
import { playSaveHaptic } from '../../components/playSaveHaptic';
import { formatDate } from '../../i18n/formatDate';
import { translate } from '../../i18n/translate';
import { useRecordWriter } from '../../services/data/useRecordWriter';
import type { DiaryEntry } from '../../services/diary/useDiaryRecords';

type EntryLogger = {
  /** Returns the id of the new entry. */
  logEntry: (entry: FoodEntry) => Promise<string>;
  /** Also names the entry in a toast that offers Undo. */
  logEntryWithUndo: (entry: FoodEntry) => Promise<string>;
  /** An entry that leaves its day is named in a toast that offers Undo. */
  updateEntry: (savedEntry: DiaryEntry, entry: FoodEntry) => Promise<void>;
};

function formatAddedMessage({ foodName, localDate }: FoodEntry): string {
  const name = splitFoodName(foodName).title;
  return localDate === toLocalDate(new Date())
    ? translate('logging.added', { name })
    : translate('logging.addedOnDate', { name, date: formatDate(localDate) });
}

export function useEntryLogger(): EntryLogger {
  const { saveRecord, deleteRecord } = useRecordWriter();

  async function logEntry(entry: FoodEntry): Promise<string> {
    const entryId = await saveRecord('food-entries', entry);
    playSaveHaptic();
    return entryId;
  }

  async function logEntryWithUndo(entry: FoodEntry): Promise<string> {
    const entryId = await logEntry(entry);
    showToast({
      message: formatAddedMessage(entry),
      action: {
        label: translate('common.undo'),
        onPress: () => deleteRecord('food-entries', entryId),
      },
    });
    return entryId;
  }

  async function updateEntry(savedEntry: DiaryEntry, entry: FoodEntry): Promise<void> {
    await saveRecord('food-entries', entry, savedEntry.id);
    playSaveHaptic();
    if (entry.localDate === savedEntry.localDate) return;
    const name = splitFoodName(entry.foodName).title;
    showToast({
      message: translate('logging.moved', { name, date: formatDate(entry.localDate) }),
      action: {
        label: translate('common.undo'),
        onPress: () => saveRecord('food-entries', savedEntry, savedEntry.id),
      },
    });
  }

  return { logEntry, logEntryWithUndo, updateEntry };
}
