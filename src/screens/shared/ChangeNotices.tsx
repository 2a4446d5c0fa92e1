import type { ReactElement } from 'react';
import { isAnnouncedTo, type MemberChange } from '../../../domain/profiles/memberChanges.ts';
import { Banner } from '../../components/Banner';
import type { IconName } from '../../components/Icon';
import { translate } from '../../i18n/translate';
import { useAuthorName } from '../../services/data/useAuthorName';
import { useCurrentProfile } from '../../services/data/useCurrentProfile';
import { useLocalSetting } from '../../services/data/useLocalSetting';
import { useMembers } from '../../services/data/useMembers';
import { useCurrentUser } from '../../services/session/useCurrentUser';

export type ChangeNotice = MemberChange & {
  /** The changed record's id. A later `changedAt` of the same record is announced again. */
  id: string;
  formatTitle: (memberName: string) => string;
  message: string;
};

type ChangeNoticesProps = { notices: readonly ChangeNotice[]; icon: IconName };

function getNoticeKey({ id, changedAt }: ChangeNotice): string {
  return `${id}/${changedAt}`;
}

/** Announces other members' changes until each is dismissed on this phone. */
export function ChangeNotices({ notices, icon }: ChangeNoticesProps): ReactElement[] {
  const profile = useCurrentProfile();
  const user = useCurrentUser();
  const viewer = useMembers().find((member) => member.userId === user.id);
  const getAuthorName = useAuthorName();
  const [dismissedKeys, setDismissedKeys] = useLocalSetting<string[]>(
    `dismissedChangeNotices/${profile.id}`,
    [],
  );

  return notices
    .filter((notice) => viewer && isAnnouncedTo(notice, viewer))
    .filter((notice) => !dismissedKeys.includes(getNoticeKey(notice)))
    .map((notice) => (
      <Banner
        key={getNoticeKey(notice)}
        tone="violet"
        icon={icon}
        title={notice.formatTitle(
          getAuthorName(notice.changedByUserId) ?? translate('today.unknownMember'),
        )}
        message={notice.message}
        onDismiss={() => setDismissedKeys([...dismissedKeys, getNoticeKey(notice)])}
      />
    ));
}
