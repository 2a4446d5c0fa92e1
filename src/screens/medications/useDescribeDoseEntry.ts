import { toLocalDate } from '../../../domain/dates/localDate.ts';
import { formatDate, formatTime } from '../../i18n/formatDate';
import { translate } from '../../i18n/translate';
import type { StoredDoseEntry } from '../../services/medications/useDayDoses';
import { useMemberName } from '../shared/useMemberName';

/** Returns a formatter for "given 8:05 by Sam", with the date if it is not the day it was due. */
export function useDescribeDoseEntry(): (entry: StoredDoseEntry) => string {
  const getMemberName = useMemberName();

  return ({ status, at, localDate, authorUserId }) => {
    const date = toLocalDate(new Date(at));
    return translate(`medications.doses.record.${status}`, {
      time: date === localDate ? formatTime(at) : `${formatDate(date)}, ${formatTime(at)}`,
      author: getMemberName(authorUserId),
    });
  };
}
