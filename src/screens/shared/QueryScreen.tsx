import type { ReactNode } from 'react';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { StackHeader } from '../../components/layout/StackHeader';
import type { LocalQuery } from '../../services/data/localQuery';
import { useHasCompletedFirstPull } from '../../services/sync/useHasCompletedFirstPull';
import { FirstPullState } from './FirstPullState';
import { QueryView } from './QueryView';

type QueryScreenProps<Data> = {
  title: string;
  query: LocalQuery<Data>;
  /** Waits for the profile's first sync, where a save would overwrite a record not yet pulled. */
  needsCompleteProfile?: boolean;
  /** Renders the whole screen, with its own layout and header. */
  children: (data: Data) => ReactNode;
};

/** For a screen, such as a form, that cannot mount until its data has loaded. */
export function QueryScreen<Data>({
  title,
  query,
  needsCompleteProfile = false,
  children,
}: QueryScreenProps<Data>): ReactNode {
  const hasCompletedFirstPull = useHasCompletedFirstPull();
  const isWaitingForPull = needsCompleteProfile && !hasCompletedFirstPull;
  if (query.status === 'ready' && !isWaitingForPull) return children(query.data);
  return (
    <ScreenLayout header={<StackHeader title={title} />}>
      {isWaitingForPull ? <FirstPullState /> : <QueryView query={query}>{children}</QueryView>}
    </ScreenLayout>
  );
}
