import { isRefusal } from '@sesafar/contract';
import { useQueryClient } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '@/hooks/use-online';
import { describeError } from '@/lib/describe-error';
import { EmptyState } from './EmptyState';
import { Page, type PageProps } from './Page';
import { LoadedQuery, type QueryState } from './query-state';
import { Pulse, SkeletonRows } from './Skeleton';

const SLOW_AFTER_MS = 6000;

function Waiting({ skeleton }: { skeleton: ReactNode }): ReactElement {
  const { t } = useTranslation('kit');
  const queryClient = useQueryClient();
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    const timer = slow ? undefined : setTimeout(() => setSlow(true), SLOW_AFTER_MS);
    return () => clearTimeout(timer);
  }, [slow]);

  if (!slow) return <Pulse>{skeleton}</Pulse>;
  const startAgain = (): void => {
    setSlow(false);
    // A refetch would only join the call that hangs. A reset drops it.
    void queryClient.resetQueries({ type: 'active', predicate: ({ state }) => state.data === undefined });
  };
  return (
    <EmptyState
      icon="hourglass-outline"
      title={t('slow.title')}
      body={t('slow.body')}
      action={{ label: t('retry'), onPress: startAgain }}
    />
  );
}

interface NotLoadedProps {
  query: QueryState;
  /** In the shape of what is coming. Rows by default. */
  skeleton?: ReactNode;
}

/** Why a query has no data yet, and what to do about it. */
export function NotLoaded({ query, skeleton = <SkeletonRows /> }: NotLoadedProps): ReactElement {
  const { t } = useTranslation('kit');
  const online = useOnline();
  if (!online) return <EmptyState icon="cloud-offline-outline" title={t('offline.title')} body={t('offline.body')} />;
  if (!query.error || query.fetchStatus === 'fetching') return <Waiting skeleton={skeleton} />;
  if (isRefusal(query.error, 'not_found') || isRefusal(query.error, 'invalid_request'))
    return <EmptyState icon="trail-sign-outline" title={t('missing.title')} body={t('missing.body')} />;
  return (
    <EmptyState
      icon="alert"
      title={t('failed')}
      body={describeError(query.error)}
      action={{ label: t('retry'), onPress: () => void query.refetch() }}
    />
  );
}

interface LoadedProps<Data> extends NotLoadedProps {
  query: QueryState<Data>;
  /** Where the children draw the whole page: the page to show until they can. */
  page?: PageProps;
  children: (data: Data) => ReactNode;
}

/** Shows a query's data, or else a skeleton, a retry when it is slow or fails, or that the device is offline. */
export function Loaded<Data>({ query, skeleton, page, children }: LoadedProps<Data>): ReactElement {
  if (query.data !== undefined) return <LoadedQuery value={query}>{children(query.data)}</LoadedQuery>;
  const state = <NotLoaded query={query} skeleton={skeleton} />;
  return page ? (
    <Page {...page} worksOffline>
      {state}
    </Page>
  ) : (
    state
  );
}
