import { type QueryClient, type QueryKey } from '@tanstack/react-query';

import { useAccount } from '@/hooks/account/useAccount';
import { useUnsentChanges } from '@/hooks/account/useOutbox';
import {
  getPodcast,
  getPodcastSummary,
  listPodcastEpisodes,
  type ListPodcastEpisodesData,
  type PodcastDetail,
  type PodcastSummary,
} from '@/services/api/generated';
import { getLogCountDelta, type LogChange } from '@/services/logs/logWrites';

import {
  createPagedQuery,
  createQuery,
  getCatalogPollInterval,
  usePagedQuery,
  useScreenQuery,
} from './queryHelpers';

const EPISODE_PAGE_SIZE = 50;

/** The other fields are undefined while only the tapped row is known. */
export type PodcastData = Pick<PodcastDetail, 'id' | 'title' | 'image_url'> &
  Partial<PodcastDetail>;
export type EpisodeSort = NonNullable<NonNullable<ListPodcastEpisodesData['query']>['sort']>;

export function getPodcastKey(podcastId: number): QueryKey {
  return ['podcast', podcastId];
}

function createPodcastQuery(podcastId: number) {
  return createQuery<PodcastData>([...getPodcastKey(podcastId), 'detail'], 'recent', (signal) =>
    getPodcast({ path: { podcast_id: podcastId }, signal }),
  );
}

export function usePodcast(podcastId: number) {
  return useScreenQuery({
    ...createPodcastQuery(podcastId),
    refetchInterval: ({ state }) => getCatalogPollInterval(state.data, state.error),
  });
}

export function seedPodcast(queryClient: QueryClient, row: PodcastData): void {
  const { queryKey } = createPodcastQuery(row.id);
  queryClient.setQueryData(queryKey, (cached) => cached ?? row, { updatedAt: 0 });
}

export function usePodcastEpisodes(podcastId: number, sort: EpisodeSort, searchQuery: string) {
  const query = { sort, q: searchQuery || undefined, max: EPISODE_PAGE_SIZE };
  return usePagedQuery({
    ...createPagedQuery(
      [...getPodcastKey(podcastId), 'episodes', query],
      searchQuery ? 'none' : 'recent',
      (cursor, signal) =>
        listPodcastEpisodes({
          path: { podcast_id: podcastId },
          query: { ...query, cursor },
          signal,
        }),
    ),
    refetchInterval: ({ state }) => getCatalogPollInterval(state.data?.pages[0], state.error),
  });
}

function createSummaryQuery(podcastId: number) {
  return createQuery([...getPodcastKey(podcastId), 'summary'], 'recent', (signal) =>
    getPodcastSummary({ path: { podcast_id: podcastId }, signal }),
  );
}

function applyChangeToSummary(summary: PodcastSummary, change: LogChange): PodcastSummary {
  return { ...summary, viewer_log_count: summary.viewer_log_count + getLogCountDelta(change) };
}

/** The summary counts the server's cached episodes, so it is requested once those have loaded. */
export function usePodcastSummary(podcastId: number, areEpisodesLoaded: boolean) {
  const { data, error, isFetching, refetch } = useScreenQuery({
    ...createSummaryQuery(podcastId),
    enabled: areEpisodesLoaded,
    staleTime: 0,
  });
  const unsentChanges = useUnsentChanges(useAccount().userId).filter(
    (change) => change.episode.podcast_id === podcastId,
  );
  return {
    data: data && unsentChanges.reduce(applyChangeToSummary, data),
    error,
    isFetching,
    refetch,
  };
}

export function updateCachedPodcastSummary(queryClient: QueryClient, change: LogChange): void {
  const { queryKey } = createSummaryQuery(change.episode.podcast_id);
  queryClient.setQueryData(queryKey, (summary) => summary && applyChangeToSummary(summary, change));
}
