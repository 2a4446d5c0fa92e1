import type { CollectionName } from '../../../domain/records/collections.ts';
import type { StorageChange } from '../../storage/localDatabase';
import type { RecordPage } from '../../storage/recordReader';
import type { AnyLocalRecord } from '../../storage/recordTypes';
import type { Account } from '../session/account';
import { createLiveQuery, isCollectionChange, type LiveQuery } from './liveQuery';

const PAGE_SIZE = 100;

export type LoadedPages<Name extends CollectionName> = {
  items: AnyLocalRecord<Name>[];
  hasMore: boolean;
};

type PagedQuery<Name extends CollectionName> = LiveQuery<LoadedPages<Name>> & {
  loadMore(): void;
};

/** `loadMore` reads only the next page; a change reads all loaded pages again. */
export function createPagedQuery<Name extends CollectionName>(
  { database, records }: Account,
  profileId: string,
  collections: readonly Name[],
): PagedQuery<Name> {
  let cachedPages: RecordPage<Name>[] = [];
  let pageCount = 1;

  function invalidateOnChange(change: StorageChange): boolean {
    const isAffected = isCollectionChange(change, profileId, collections);
    if (isAffected) cachedPages = [];
    return isAffected;
  }

  async function readPages(): Promise<LoadedPages<Name>> {
    // A change during the read replaces `cachedPages`, so that these pages are not reused.
    const pages = cachedPages;
    while (pages.length < pageCount && pages.at(-1)?.nextCursor !== null) {
      const cursor = pages.at(-1)?.nextCursor;
      pages.push(
        await records.listRecordPage(profileId, collections, { limit: PAGE_SIZE, cursor }),
      );
    }
    const hasMore = pages.at(-1)?.nextCursor !== null;
    return { items: pages.flatMap((page) => page.items), hasMore };
  }

  const liveQuery = createLiveQuery(database, invalidateOnChange, readPages);

  return {
    ...liveQuery,

    subscribe(listener) {
      cachedPages = [];
      return liveQuery.subscribe(listener);
    },

    loadMore() {
      const { data } = liveQuery.getResult();
      if (!data?.hasMore) return;
      pageCount = data.items.length / PAGE_SIZE + 1;
      void liveQuery.reload();
    },
  };
}
