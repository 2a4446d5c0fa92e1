import type { ReactElement } from 'react';
import type { MemberRole } from '../../../domain/profiles/profile.ts';
import { Badge } from '../../components/Badge';
import { formatRoleName } from '../../i18n/formatProfile';

export function RoleBadge({ memberRole }: { memberRole: MemberRole }): ReactElement {
  return (
    <Badge
      label={formatRoleName(memberRole)}
      tone={memberRole === 'owner' ? 'accent' : 'neutral'}
    />
  );
}
