import type { DiaryEntry } from '../../services/diary/useDiaryRecords';
import type { LogTarget } from './routes';

/** The entry that a form edits, or the target of the one that it creates. */
export type EntrySource = DiaryEntry | LogTarget;

export function getEditedEntry(source: EntrySource): DiaryEntry | null {
  return 'id' in source ? source : null;
}
