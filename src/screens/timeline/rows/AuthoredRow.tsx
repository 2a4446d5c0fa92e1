import type { ComponentProps, ReactElement } from 'react';
import { ListRow } from '../../../components/ListRow';
import { SyncBadge } from '../../../components/SyncBadge';
import { joinDetails } from '../../../i18n/joinDetails';
import { translate } from '../../../i18n/translate';
import { useMemberName } from '../../../services/medications/useMemberName';
import type { SyncState } from '../../../storage/recordTypes';

type AuthoredRowProps = Omit<ComponentProps<typeof ListRow>, 'subtitle'> & {
  record: { authorUserId: string | null; syncState: SyncState };
  details: Parameters<typeof joinDetails>;
};

/** A row that ends its details with the record's author and sync state. */
export function AuthoredRow({
  record,
  details,
  badges,
  ...rowProps
}: AuthoredRowProps): ReactElement {
  const getMemberName = useMemberName();
  const author = getMemberName(record.authorUserId);

  return (
    <ListRow
      {...rowProps}
      subtitle={joinDetails(...details, translate('medications.byAuthor', { author }))}
      badges={
        <>
          {badges}
          <SyncBadge syncState={record.syncState} />
        </>
      }
      hasChevron={false}
    />
  );
}
