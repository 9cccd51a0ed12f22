import { type QueryClient, type QueryKey, useQuery } from '@tanstack/react-query';

import { useAccount } from '@/hooks/account/useAccount';
import { useUnsentChanges } from '@/hooks/account/useOutbox';
import {
  getPodcast,
  getPodcastSummary,
  listPodcastEpisodes,
  type ListPodcastEpisodesData,
  type PodcastDetail,
} from '@/services/api/generated';
import { getLogCountDelta } from '@/services/logs/logWrites';

import {
  createPagedQuery,
  createQuery,
  getCatalogPollInterval,
  usePagedQuery,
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
  return useQuery({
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

/** The summary counts the server's cached episodes, so it is requested once those have loaded. */
export function usePodcastSummary(podcastId: number, areEpisodesLoaded: boolean) {
  const { data, refetch } = useQuery({
    ...createQuery([...getPodcastKey(podcastId), 'summary'], 'recent', (signal) =>
      getPodcastSummary({ path: { podcast_id: podcastId }, signal }),
    ),
    enabled: areEpisodesLoaded,
    staleTime: 0,
  });
  const unsentLogCount = useUnsentChanges(useAccount().userId)
    .filter((change) => change.episode.podcast_id === podcastId)
    .reduce((count, change) => count + getLogCountDelta(change), 0);
  return {
    data: data && { ...data, viewer_log_count: data.viewer_log_count + unsentLogCount },
    refetch,
  };
}
