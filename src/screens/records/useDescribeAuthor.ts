import { translate } from '../../i18n/translate';
import { useMembers } from '../../services/data/useMembers';
import { useCurrentUser } from '../../services/session/useCurrentUser';
import { useMemberName } from '../shared/useMemberName';

/** Returns a formatter for "by Sam", which gives null for the profile's only member. */
export function useDescribeAuthor(): (authorUserId: string | null) => string | null {
  const user = useCurrentUser();
  const isShared = useMembers().length > 1;
  const getMemberName = useMemberName();

  return (authorUserId) =>
    isShared || authorUserId !== user.id
      ? translate('common.byAuthor', { author: getMemberName(authorUserId) })
      : null;
}
