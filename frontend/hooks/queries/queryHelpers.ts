import {
  infiniteQueryOptions,
  type QueryClient,
  type QueryKey,
  queryOptions,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type UseQueryOptions,
} from '@tanstack/react-query';
import { NavigationContext } from 'expo-router/react-navigation';
import { useContext, useEffect, useEffectEvent } from 'react';

import { exceedsRetainedPages, flattenPages, type Page } from '@/services/api/pages';
import { refetchStaleQuery, type Retention } from '@/services/api/queryClient';
import { isSignedInAs } from '@/stores/sessionStore';

const UNPERSISTED_GC_TIME_MS = 5 * 60_000;
const CATALOG_POLL_INTERVAL_MS = 1500;

type Identified = { id: string | number };

/** The part of a query result that loading and error states need. */
export type LoadState = { error: Error | null; isFetching: boolean; refetch: () => unknown };

export type ListResult<TItem> = LoadState & {
  items: TItem[] | undefined;
  isCatalogUnavailable?: boolean;
  /** `items` are cached matches, and the catalog has not answered yet. */
  isCatalogPending?: boolean;
};

export type PagedResult<TItem> = ListResult<TItem> & {
  hasNextPage: boolean;
  isNextPageError: boolean;
  fetchNextPage: () => void;
  /** Reloads the first page and drops the others. */
  refreshList: () => Promise<unknown>;
};

function getRetentionOptions(retention: Retention) {
  return { meta: { retention }, ...(retention === 'none' && { gcTime: UNPERSISTED_GC_TIME_MS }) };
}

/** The viewer's own data is always available offline. */
export function getUserRetention(userId: string): Retention {
  return isSignedInAs(userId) ? 'pinned' : 'recent';
}

/** The server answers from its cache while it refreshes it, so ask again until it ends. */
export function getCatalogPollInterval(
  page: { is_refreshing?: boolean } | undefined,
  error: Error | null,
): number | false {
  return page?.is_refreshing && !error ? CATALOG_POLL_INTERVAL_MS : false;
}

export function createQuery<TData>(
  queryKey: QueryKey,
  retention: Retention,
  sendRequest: (signal: AbortSignal) => Promise<{ data: TData }>,
) {
  return queryOptions({
    queryKey,
    queryFn: async ({ signal }) => (await sendRequest(signal)).data,
    ...getRetentionOptions(retention),
  });
}

export function createPagedQuery<TPage extends Page<Identified>>(
  queryKey: QueryKey,
  retention: Retention,
  sendRequest: (cursor: string | null, signal: AbortSignal) => Promise<{ data: TPage }>,
) {
  return infiniteQueryOptions({
    queryKey,
    queryFn: async ({ pageParam, signal }) => (await sendRequest(pageParam, signal)).data,
    initialPageParam: null as string | null,
    getNextPageParam: (page: TPage) => page.next_cursor,
    ...getRetentionOptions(retention),
  });
}

/** Skips a list that is scrolled past its retained pages, which would be refetched page by page. */
export function prefetchShortList<TPage extends Page<Identified>>(
  queryClient: QueryClient,
  options: ReturnType<typeof createPagedQuery<TPage>>,
): void {
  if (!exceedsRetainedPages(queryClient.getQueryData(options.queryKey)))
    void queryClient.prefetchInfiniteQuery(options);
}

/** A screen stays mounted behind other screens and tabs, so refetchOnMount misses a return to it. */
function useRefetchOnFocus(queryKey: QueryKey): void {
  const queryClient = useQueryClient();
  // Unlike useFocusEffect and useIsFocused, a listener needs no navigator and causes no render.
  const navigation = useContext(NavigationContext);
  const handleFocus = useEffectEvent(() => refetchStaleQuery(queryClient, queryKey));
  useEffect(() => navigation?.addListener('focus', () => handleFocus()), [navigation]);
}

/** For a list whose rows must survive a visit to another screen, so that a tap can be undone. */
export function skipFocusRefetch<TOptions extends { meta?: object }>(options: TOptions): TOptions {
  return { ...options, meta: { ...options.meta, skipsFocusRefetch: true } };
}

/** useQuery that also refetches stale data when its screen regains navigation focus. */
export function useScreenQuery<TData>(options: UseQueryOptions<TData>) {
  useRefetchOnFocus(options.queryKey);
  return useQuery(options);
}

/** For a bounded list, which has one page. */
export function useListQuery<TPage extends Page<unknown> & { catalog_unavailable?: boolean }>(
  options: ReturnType<typeof createQuery<TPage>>,
): ListResult<TPage['items'][number]> {
  const { data, error, isFetching, refetch } = useScreenQuery(options);
  return {
    items: data?.items,
    isCatalogUnavailable: data?.catalog_unavailable,
    error,
    isFetching,
    refetch,
  };
}

export function usePagedQuery<TPage extends Page<Identified>>(
  options: ReturnType<typeof createPagedQuery<TPage>>,
): PagedResult<TPage['items'][number]> & { pages: TPage[] | undefined } {
  const queryClient = useQueryClient();
  const { data, error, isFetching, hasNextPage, isFetchNextPageError, fetchNextPage, refetch } =
    useInfiniteQuery(options);
  useRefetchOnFocus(options.queryKey);

  // The loaded pages are replaced only if the request succeeds.
  async function refreshList() {
    await queryClient.cancelQueries({ queryKey: options.queryKey, exact: true });
    await queryClient.prefetchInfiniteQuery({ ...options, pages: 1, staleTime: 0 });
  }

  return {
    pages: data?.pages,
    items: data && flattenPages(data.pages),
    error,
    isFetching,
    hasNextPage,
    isNextPageError: isFetchNextPageError,
    fetchNextPage: () => void fetchNextPage({ cancelRefetch: false }),
    refetch,
    refreshList,
  };
}

/** One state for content that comes from several queries. */
export function combineLoadStates(
  ...states: LoadState[]
): LoadState & { refetch: () => Promise<unknown> } {
  return {
    error: states.find((state) => state.error)?.error ?? null,
    isFetching: states.some((state) => state.isFetching),
    refetch: () => Promise.all(states.map((state) => state.refetch())),
  };
}
