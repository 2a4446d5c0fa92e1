import { translate } from '../../i18n/translate';
import { useAuthorName } from '../data/useAuthorName';
import { useCurrentUser } from '../session/useCurrentUser';

/** Returns a lookup that always gives text for "by …", for the signed-in user too. */
export function useMemberName(): (userId: string | null) => string {
  const user = useCurrentUser();
  const getAuthorName = useAuthorName();

  return (userId) =>
    userId === user.id
      ? translate('medications.you')
      : (getAuthorName(userId) ?? translate('medications.formerMember'));
}
