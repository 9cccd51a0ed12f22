import { type Query, type QueryClient, type QueryKey, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useDeferredUnsentChanges } from '@/hooks/account/useOutbox';
import { listLogYears, listUserLogs } from '@/services/api/generated';
import { flattenPages, type Page, type PagedData, truncatePages } from '@/services/api/pages';
import { isRefetchable } from '@/services/api/queryClient';
import {
  applyChangeToHistory,
  filterHistory,
  getListenedYear,
  type HistoryEntry,
  type HistoryFilter,
} from '@/services/logs/history';
import type { LogChange } from '@/services/logs/logWrites';
import { useIsOffline } from '@/stores/connectivityStore';

import { getUserKey } from './profiles';
import {
  createPagedQuery,
  createQuery,
  getUserRetention,
  type PagedResult,
  usePagedQuery,
  useScreenQuery,
} from './queryHelpers';

export const RECENT_FILTER: HistoryFilter = { sort: 'date' };
export const FAVORITES_FILTER: HistoryFilter = { sort: 'date', favorite: true };

function getHistoryKey(userId: string): QueryKey {
  return [...getUserKey(userId), 'logs'];
}

export function createHistoryQuery(userId: string, filter: HistoryFilter) {
  const isProfileTab = filter.sort === 'date' && filter.year === undefined;
  const retention = isProfileTab ? getUserRetention(userId) : 'recent';
  return createPagedQuery<Page<HistoryEntry>>(
    [...getHistoryKey(userId), filter],
    filter.q ? 'none' : retention,
    (cursor, signal) =>
      listUserLogs({ path: { user_id: userId }, query: { ...filter, cursor }, signal }),
  );
}

export function useHistory(userId: string, filter: HistoryFilter): PagedResult<HistoryEntry> {
  const { pages, ...result } = usePagedQuery(createHistoryQuery(userId, filter));
  const unsentChanges = useDeferredUnsentChanges(userId);
  if (!pages || unsentChanges.length === 0) return result;
  const changedPages = unsentChanges.reduce(
    (current, change) => applyChangeToHistory(current, change, filter),
    pages,
  );
  return { ...result, items: flattenPages(changedPages) };
}

/** Offline, a filter that has no cached result is applied to the cached recent logs. */
export function useFilteredHistory(userId: string, filter: HistoryFilter) {
  const history = useHistory(userId, filter);
  const recent = useHistory(userId, RECENT_FILTER);
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();

  // The profile keeps observing this query, so its extra pages would otherwise stay loaded.
  useEffect(() => {
    const { queryKey } = createHistoryQuery(userId, RECENT_FILTER);
    const filters = { queryKey, exact: true, predicate: (query: Query) => !isRefetchable(query) };
    return () => void queryClient.setQueriesData(filters, truncatePages, { updatedAt: 0 });
  }, [queryClient, userId]);

  if (history.items || !recent.items || !isOffline) return { ...history, isPartial: false };
  return { ...history, items: filterHistory(recent.items, filter), isPartial: recent.hasNextPage };
}

export function createLogYearsQuery(userId: string) {
  return createQuery([...getUserKey(userId), 'years'], getUserRetention(userId), (signal) =>
    listLogYears({ path: { user_id: userId }, signal }),
  );
}

/** The years that have logs, newest first. */
export function useLogYears(userId: string): number[] {
  const { data } = useScreenQuery(createLogYearsQuery(userId));
  const unsentYears = useDeferredUnsentChanges(userId).flatMap(({ log }) =>
    log ? getListenedYear(log) : [],
  );
  return [...new Set([...(data?.years ?? []), ...unsentYears])].sort(
    (first, second) => second - first,
  );
}

export function updateCachedHistory(
  queryClient: QueryClient,
  userId: string,
  change: LogChange,
): void {
  const lists = queryClient.getQueriesData<PagedData<HistoryEntry>>({
    queryKey: getHistoryKey(userId),
  });
  for (const [queryKey, data] of lists) {
    if (!data) continue;
    const filter = queryKey[queryKey.length - 1] as HistoryFilter;
    queryClient.setQueryData(queryKey, {
      ...data,
      pages: applyChangeToHistory(data.pages, change, filter),
    });
  }
}
