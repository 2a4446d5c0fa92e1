import type { ComponentProps, ReactElement } from 'react';
import { ListRow } from '../../../components/ListRow';
import { SyncBadge } from '../../../components/SyncBadge';
import { useScaledWindowWidth } from '../../../components/useScaledWindowWidth';
import { joinDetails } from '../../../i18n/joinDetails';
import type { SyncState } from '../../../storage/recordTypes';
import { useDescribeAuthor } from '../../records/useDescribeAuthor';
import { useDescribeEditor, type RecordAuthors } from '../../records/useDescribeEditor';

type AuthoredRowProps = Omit<ComponentProps<typeof ListRow>, 'subtitle'> & {
  record: RecordAuthors & { syncState: SyncState };
  details: Parameters<typeof joinDetails>;
};

/** Below this width, in points at the default font size, a value moves under the details. */
const MIN_TRAILING_WIDTH = 340;

/** A row that ends its details with the record's author, last editor and sync state. */
export function AuthoredRow({
  record,
  details,
  badges,
  trailing,
  ...rowProps
}: AuthoredRowProps): ReactElement {
  const describeAuthor = useDescribeAuthor();
  const describeEditor = useDescribeEditor();
  const isNarrow = useScaledWindowWidth() < MIN_TRAILING_WIDTH;

  return (
    <ListRow
      {...rowProps}
      subtitle={joinDetails(
        ...details,
        describeAuthor(record.authorUserId),
        describeEditor(record),
      )}
      badges={
        <>
          {isNarrow && trailing}
          {badges}
          <SyncBadge syncState={record.syncState} />
        </>
      }
      trailing={!isNarrow && trailing}
      hasChevron={false}
    />
  );
}
