import { translate } from '../../i18n/translate';
import { useMemberName } from '../shared/useMemberName';

export type RecordAuthors = { authorUserId: string | null; updatedByUserId: string | null };

/** Returns a formatter for "edited by Sam", which gives null when the author saved the record last. */
export function useDescribeEditor(): (record: RecordAuthors) => string | null {
  const getMemberName = useMemberName();

  return ({ authorUserId, updatedByUserId }) =>
    updatedByUserId === authorUserId
      ? null
      : translate('records.editedBy', { name: getMemberName(updatedByUserId) });
}
