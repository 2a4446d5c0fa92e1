import { useState, type ReactNode } from 'react';
import type { CollectionName } from '../../../domain/records/collections.ts';
import { EmptyState } from '../../components/EmptyState';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { StackHeader } from '../../components/layout/StackHeader';
import { translate } from '../../i18n/translate';
import { useRecord } from '../../services/data/useRecord';
import type { LocalRecord } from '../../storage/recordTypes';
import { QueryScreen } from './QueryScreen';

type RecordScreenProps<Name extends CollectionName> = {
  title: string;
  collection: Name;
  id: string;
  /** Keeps rendering the last copy after a deletion, so that a form does not lose its edits. */
  isEditor?: boolean;
  children: (record: LocalRecord<Name>) => ReactNode;
};

/** Loads one record for an editor or a detail page, and says so if it has been deleted. */
export function RecordScreen<Name extends CollectionName>({
  title,
  collection,
  id,
  isEditor = false,
  children,
}: RecordScreenProps<Name>): ReactNode {
  const query = useRecord(collection, id);
  const [lastRecord, setLastRecord] = useState<LocalRecord<Name> | null>(null);
  if (query.data && query.data !== lastRecord) setLastRecord(query.data);

  return (
    <QueryScreen title={title} query={query}>
      {(currentRecord) => {
        const record = currentRecord ?? (isEditor && lastRecord?.id === id ? lastRecord : null);
        if (record) return children(record);
        return (
          <ScreenLayout header={<StackHeader title={title} />}>
            <EmptyState
              icon="trash-outline"
              tone="neutral"
              title={translate('sync.deletedRecord.title')}
              message={translate('sync.deletedRecord.message')}
            />
          </ScreenLayout>
        );
      }}
    </QueryScreen>
  );
}
