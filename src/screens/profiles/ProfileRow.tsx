import type { ReactElement, ReactNode } from 'react';
import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import { SyncBadge } from '../../components/SyncBadge';
import { useIsLargeTextLayout } from '../../components/useIsLargeTextLayout';
import { useIsNarrowLayout } from '../../components/useIsNarrowLayout';
import type { PressHandler } from '../../components/usePressHandler';
import { formatAge, formatConditionName } from '../../i18n/formatProfile';
import { joinDetails } from '../../i18n/joinDetails';
import { useToday } from '../../services/diary/useToday';
import type { LocalProfile } from '../../storage/recordTypes';
import { RoleBadge } from '../shared/RoleBadge';

type ProfileRowProps = {
  profile: LocalProfile;
  onPress?: PressHandler;
  isSelected?: boolean;
  /** Replaces the role badge. */
  trailing?: ReactNode;
};

export function ProfileRow({
  profile,
  onPress,
  isSelected,
  trailing,
}: ProfileRowProps): ReactElement {
  const today = useToday();
  const isNarrow = useIsNarrowLayout();
  const isLargeText = useIsLargeTextLayout();
  const accessory = trailing ?? <RoleBadge memberRole={profile.role} />;

  return (
    <ListRow
      leading={!isLargeText && <Avatar name={profile.name} size={52} />}
      title={profile.name}
      subtitle={joinDetails(
        formatConditionName(profile.condition),
        formatAge(profile.birthDate, today),
      )}
      badges={
        <>
          {isNarrow && accessory}
          <SyncBadge syncState={profile.syncState} />
        </>
      }
      trailing={!isNarrow && accessory}
      isSelected={isSelected}
      hasChevron={onPress !== undefined && !isSelected && !isLargeText}
      onPress={onPress}
    />
  );
}
