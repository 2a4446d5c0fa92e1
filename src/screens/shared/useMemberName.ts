import { translate } from '../../i18n/translate';
import { useAuthorName } from '../../services/data/useAuthorName';
import { useCurrentUser } from '../../services/session/useCurrentUser';

/** Returns a lookup for use inside a sentence: a name, "you" or "a former member". */
export function useMemberName(): (userId: string | null) => string {
  const user = useCurrentUser();
  const getAuthorName = useAuthorName();
  return function getMemberName(userId) {
    if (userId === user.id) return translate('common.you');
    return getAuthorName(userId) ?? translate('common.formerMember');
  };
}
