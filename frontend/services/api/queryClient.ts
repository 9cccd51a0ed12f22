import {
  onlineManager,
  type Query,
  QueryCache,
  QueryClient,
  type QueryKey,
} from '@tanstack/react-query';

import { mapObjects } from '@/utils/mapObjects';

import { getErrorBody, getErrorKind, getRetryAfterMs } from './errors';
import { exceedsRetainedPages, truncatePages } from './pages';

/** Whether a query is persisted: never, until newer ones evict it, or always. */
export type Retention = 'none' | 'recent' | 'pinned';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { retention?: Retention; skipsFocusRefetch?: boolean };
  }
}

const STALE_TIME_MS = 30_000;
const GC_TIME_MS = 7 * 24 * 60 * 60 * 1000;
const RETRY_DELAY_MS = 500;

/** A refetch requests every loaded page in turn, so a long list refreshes only on request. */
export function isRefetchable(query: { state: { data: unknown } }): boolean {
  return !exceedsRetainedPages(query.state.data);
}

function shouldRetry(failureCount: number, error: Error): boolean {
  const kind = getErrorKind(error);
  return failureCount < 1 && (kind === 'unexpected' || kind === 'rateLimited');
}

export function createQueryClient(): QueryClient {
  const queryClient = new QueryClient({
    queryCache: new QueryCache({
      // The data of a deleted or hidden user must not stay readable from the cache.
      onError(error, query) {
        const isUnknownUser =
          getErrorKind(error) === 'notFound' && getErrorBody(error)?.field === 'user_id';
        if (isUnknownUser) query.setState({ data: undefined });
      },
    }),
    defaultOptions: {
      queries: {
        // A request that fails offline shows an error state. A paused one would load forever.
        networkMode: 'always',
        staleTime: STALE_TIME_MS,
        gcTime: GC_TIME_MS,
        refetchOnMount: isRefetchable,
        refetchOnReconnect: isRefetchable,
        refetchOnWindowFocus: isRefetchable,
        retry: shouldRetry,
        retryDelay: (_, error) => getRetryAfterMs(error) ?? RETRY_DELAY_MS,
      },
      mutations: { networkMode: 'always' },
    },
  });
  queryClient.getQueryCache().subscribe(({ type, query }) => {
    if (type === 'observerRemoved' && query.getObserversCount() === 0 && !isRefetchable(query)) {
      query.setState({ data: truncatePages(query.state.data) });
    }
  });
  return queryClient;
}

/** Skips searches and imports, whose retention is 'none', and queries with staleTime 'static'. */
export function refetchStaleQuery(queryClient: QueryClient, queryKey: QueryKey): void {
  if (!onlineManager.isOnline()) return;
  const predicate = (query: Query) =>
    query.meta?.retention !== 'none' &&
    !query.meta?.skipsFocusRefetch &&
    query.isStaleByTime(STALE_TIME_MS) &&
    isRefetchable(query);
  void queryClient.refetchQueries({ queryKey, exact: true, predicate }, { cancelRefetch: false });
}

/** Replaces every cached object that `matches`, in whichever query and at whichever depth. */
export function updateCachedObjects<T extends object>(
  queryClient: QueryClient,
  matches: (object: object) => object is T,
  update: (object: T) => T,
): void {
  for (const query of queryClient.getQueryCache().getAll()) {
    const data = mapObjects(query.state.data, (object) =>
      matches(object) ? update(object) : object,
    );
    if (data === query.state.data) continue;
    // A stale query stays stale. Cancelling a running fetch would undo query.setState.
    const updatedAt = query.state.isInvalidated ? 0 : query.state.dataUpdatedAt;
    queryClient.setQueryData(query.queryKey, data, { updatedAt });
  }
}

/** Call after a write. A response that the server read before the write would otherwise undo it. */
export function restartRunningFetches(queryClient: QueryClient): void {
  const runningQueries = queryClient
    .getQueryCache()
    .findAll({ fetchStatus: 'fetching', predicate: isRefetchable });
  const filters = { predicate: (query: Query) => runningQueries.includes(query) };
  void queryClient.cancelQueries({ fetchStatus: 'fetching' });
  void queryClient.refetchQueries(filters);
}
