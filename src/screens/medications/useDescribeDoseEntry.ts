import { formatTimestamp } from '../../i18n/formatDate';
import { translate } from '../../i18n/translate';
import type { StoredDoseEntry } from '../../services/medications/useDayDoses';
import { useDoseVerbs } from '../../services/medications/useDoseVerbs';
import { useCurrentUser } from '../../services/session/useCurrentUser';
import { useDescribeAuthor } from '../records/useDescribeAuthor';

/** Returns a formatter for "given 8:05 by Sam", or "taken 8:05" for a patient's own entry. */
export function useDescribeDoseEntry(): (entry: StoredDoseEntry) => string {
  const user = useCurrentUser();
  const verbs = useDoseVerbs();
  const describeAuthor = useDescribeAuthor();

  return (entry) => {
    const verb = entry.authorUserId === user.id ? verbs[entry.status] : entry.status;
    const time = formatTimestamp(entry.at, entry.localDate);
    const record = translate(`medications.verbs.${verb}.record`, { time });
    const author = describeAuthor(entry.authorUserId);
    return author ? `${record} ${author}` : record;
  };
}
