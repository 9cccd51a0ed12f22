import { type QueryClient, queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { getFeedEntry, listFeed, type LogEntry, type LogEvent } from '@/services/api/generated';
import { flattenPages, type Page, type PagedData, updatePageItems } from '@/services/api/pages';
import { isRefetchable } from '@/services/api/queryClient';
import { extendPage, findNewEntries, reconcileEntries } from '@/services/live/feedEntries';
import { useConnectivityStore } from '@/stores/connectivityStore';

import { getEpisodeKey } from './episodes';
import { getUserKey } from './profiles';
import { createPagedQuery, usePagedQuery } from './queryHelpers';

const POLL_INTERVAL_MS = 60_000;

/** The rows on screen. They are never refetched in the background, so they do not move. */
const SHOWN_FEED_QUERY = {
  ...createPagedQuery(['feed', 'shown'], 'pinned', (cursor, signal) =>
    listFeed({ query: { cursor }, signal }),
  ),
  staleTime: ({ state }: { state: { data: unknown } }) => (state.data ? ('static' as const) : 0),
};

/** The server's current first page. Its entries that are not on screen are the "New posts". */
const LATEST_PAGE_QUERY = queryOptions({
  queryKey: ['feed', 'latest'],
  meta: { retention: 'pinned' },
  staleTime: 0,
  async queryFn({ client, signal }) {
    const latestPage = (await listFeed({ signal })).data;
    updateShownEntries(client, (entries) => reconcileEntries(entries, latestPage));
    if (hasOnlyUnloadedEntries(client)) showPage(client, latestPage);
    return latestPage;
  },
});

/**
 * Applies missed edits, deletions and blocks to the rows beyond the server's first page. That takes
 * a request per page, so it runs only when all queries are invalidated: on reconnect and on resync.
 */
const OLDER_ROWS_SYNC_QUERY = queryOptions({
  queryKey: ['feed', 'older-rows-sync'],
  meta: { retention: 'none' },
  initialData: null,
  staleTime: Infinity,
  async queryFn({ client, signal }) {
    const latestPage = await client.fetchQuery(LATEST_PAGE_QUERY);
    const shownPages = getShownPages(client);
    const shownEntries = flattenPages(shownPages);
    const serverPage = await extendPage(
      latestPage,
      shownEntries,
      shownPages.length,
      async (cursor) => (await listFeed({ query: { cursor }, signal })).data,
    );
    // A refresh during these requests shows entries that are newer than serverPage.
    const checkedIds = new Set(shownEntries.map((entry) => entry.id));
    updateShownEntries(client, (entries) =>
      entries.flatMap((entry) =>
        checkedIds.has(entry.id) ? reconcileEntries([entry], serverPage) : entry,
      ),
    );
    return null;
  },
});

function getShownPages(queryClient: QueryClient): Page<LogEntry>[] {
  return queryClient.getQueryData(SHOWN_FEED_QUERY.queryKey)?.pages ?? [];
}

/** An unfollow or a block can remove every loaded row of a feed that has further pages. */
function hasOnlyUnloadedEntries(queryClient: QueryClient): boolean {
  const pages = getShownPages(queryClient);
  return pages.length > 0 && pages.every((page) => page.items.length === 0 && page.next_cursor);
}

function updateShownEntries(
  queryClient: QueryClient,
  updateEntries: (entries: LogEntry[]) => LogEntry[],
): void {
  const { queryKey } = SHOWN_FEED_QUERY;
  if (!queryClient.getQueryData(queryKey)) return;
  // A running request for the next page would restore the pages as they were when it started.
  void queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData<PagedData<LogEntry>>(
    queryKey,
    (data) => data && updatePageItems(data, updateEntries),
  );
}

function showPage(queryClient: QueryClient, page: Page<LogEntry>): void {
  const { queryKey } = SHOWN_FEED_QUERY;
  void queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, { pages: [page], pageParams: [null] });
}

/** Replaces the rows on screen with the server's first page. A failure leaves them as they are. */
async function showLatestEntries(queryClient: QueryClient): Promise<void> {
  const { queryKey } = LATEST_PAGE_QUERY;
  await queryClient.cancelQueries({ queryKey });
  await queryClient.prefetchQuery(LATEST_PAGE_QUERY);
  const state = queryClient.getQueryState(queryKey);
  if (state?.data && !state.error) showPage(queryClient, state.data);
}

/** Updates the count of the "New posts" pill. */
export function checkForNewEntries(queryClient: QueryClient): void {
  const filters = { queryKey: LATEST_PAGE_QUERY.queryKey };
  const refetchLatestPage = () => queryClient.invalidateQueries(filters, { cancelRefetch: false });
  // A running request may predate the change. Restarting it on each event of a burst would let none finish.
  if (queryClient.isFetching(filters)) void refetchLatestPage().then(refetchLatestPage);
  else void refetchLatestPage();
}

/** A reader who is past the first page keeps their position and gets the pill instead. */
export function showFolloweeEntries(queryClient: QueryClient): void {
  if (getShownPages(queryClient).length > 1) checkForNewEntries(queryClient);
  else void showLatestEntries(queryClient);
}

export function removeFeedEntries(
  queryClient: QueryClient,
  shouldRemove: (entry: LogEntry) => boolean,
): void {
  const filterEntries = (entries: LogEntry[]) => entries.filter((entry) => !shouldRemove(entry));
  updateShownEntries(queryClient, filterEntries);
  void queryClient.cancelQueries({ queryKey: LATEST_PAGE_QUERY.queryKey });
  queryClient.setQueryData(
    LATEST_PAGE_QUERY.queryKey,
    (page) => page && { ...page, items: filterEntries(page.items) },
  );
}

async function reloadShownEntry(queryClient: QueryClient, logId: string): Promise<void> {
  if (!flattenPages(getShownPages(queryClient)).some((entry) => entry.id === logId)) return;
  const { data } = await getFeedEntry({ path: { log_id: logId }, throwOnError: false });
  if (!data) return;
  updateShownEntries(queryClient, (entries) =>
    entries.map((entry) => (entry.id === logId ? data : entry)),
  );
}

export function applyFeedEvent(queryClient: QueryClient, event: LogEvent): void {
  if (event.type === 'log.deleted')
    removeFeedEntries(queryClient, (entry) => entry.id === event.log_id);
  if (event.type === 'log.updated') void reloadShownEntry(queryClient, event.log_id);
  checkForNewEntries(queryClient);
  for (const queryKey of [getEpisodeKey(event.episode_id), getUserKey(event.user_id)]) {
    void queryClient.invalidateQueries({ queryKey, predicate: isRefetchable });
  }
}

/** Someone who returns to an empty feed has no position to keep, so waiting entries show at once. */
function fillEmptyFeed(queryClient: QueryClient): void {
  const latestPage = queryClient.getQueryData(LATEST_PAGE_QUERY.queryKey);
  const isEmpty = flattenPages(getShownPages(queryClient)).length === 0;
  if (isEmpty && latestPage?.items.length) showPage(queryClient, latestPage);
}

export function useFeed() {
  const queryClient = useQueryClient();
  const isLiveConnected = useConnectivityStore((state) => state.isLiveConnected);
  const shownFeed = usePagedQuery(SHOWN_FEED_QUERY);
  const { data: latestPage, error: latestPageError } = useQuery({
    ...LATEST_PAGE_QUERY,
    refetchInterval: isLiveConnected ? false : POLL_INTERVAL_MS,
  });
  useQuery(OLDER_ROWS_SYNC_QUERY);
  useFocusEffect(useCallback(() => fillEmptyFeed(queryClient), [queryClient]));

  const newEntries =
    latestPage && shownFeed.items
      ? findNewEntries(shownFeed.items, shownFeed.hasNextPage, latestPage)
      : [];

  return {
    list: {
      ...shownFeed,
      error: shownFeed.error ?? (shownFeed.items ? latestPageError : null),
      refetch: () => showLatestEntries(queryClient),
      refreshList: () => showLatestEntries(queryClient),
    },
    newEntryCount: newEntries.length,
    /** The whole first page is new, so later pages may hold more new entries. */
    hasMoreNewEntries:
      latestPage?.next_cursor != null && newEntries.length === latestPage.items.length,
    showNewEntries: () => latestPage && showPage(queryClient, latestPage),
  };
}

/** The newest feed entry of each episode. */
export function useRecentlyLogged() {
  const { data, error, isFetching, refetch } = useQuery(LATEST_PAGE_QUERY);
  const items = data?.items.filter(
    (entry) => entry === data.items.find((other) => other.episode_id === entry.episode_id),
  );
  return { items, error, isFetching, refetch };
}
