import { type QueryClient, type QueryKey, useQuery } from '@tanstack/react-query';

import {
  type EpisodeDetail,
  type EpisodeListItem,
  getEpisode,
  getEpisodeSummary,
  listEpisodeReviews,
} from '@/services/api/generated';
import { updateCachedObjects } from '@/services/api/queryClient';

import {
  createPagedQuery,
  createQuery,
  getCatalogPollInterval,
  usePagedQuery,
} from './queryHelpers';

/** The detail fields are undefined while only the tapped row is known. */
export type EpisodeData = EpisodeListItem & Partial<EpisodeDetail>;

export function getEpisodeKey(episodeId: number): QueryKey {
  return ['episode', episodeId];
}

function createEpisodeQuery(episodeId: number) {
  return createQuery<EpisodeData>([...getEpisodeKey(episodeId), 'detail'], 'recent', (signal) =>
    getEpisode({ path: { episode_id: episodeId }, signal }),
  );
}

export function useEpisode(episodeId: number) {
  return useQuery({
    ...createEpisodeQuery(episodeId),
    refetchInterval: ({ state }) => getCatalogPollInterval(state.data, state.error),
  });
}

export function useEpisodeSummary(episodeId: number) {
  return useQuery(
    createQuery([...getEpisodeKey(episodeId), 'summary'], 'recent', (signal) =>
      getEpisodeSummary({ path: { episode_id: episodeId }, signal }),
    ),
  );
}

export function useEpisodeReviews(episodeId: number) {
  return usePagedQuery(
    createPagedQuery([...getEpisodeKey(episodeId), 'reviews'], 'recent', (cursor, signal) =>
      listEpisodeReviews({ path: { episode_id: episodeId }, query: { cursor }, signal }),
    ),
  );
}

export function seedEpisode(queryClient: QueryClient, row: EpisodeListItem): void {
  const { queryKey } = createEpisodeQuery(row.id);
  const cached = queryClient.getQueryData(queryKey);
  // Either copy may predate a write from another device, so the more recently updated log is kept.
  const isCachedLogNewer =
    (cached?.viewer_log?.updated_at ?? '') > (row.viewer_log?.updated_at ?? '');
  const episode = isCachedLogNewer ? { ...row, ...cached } : { ...cached, ...row };
  queryClient.setQueryData(queryKey, episode, { updatedAt: 0 });
}

export function updateCachedEpisode(
  queryClient: QueryClient,
  episodeId: number,
  changes: Partial<EpisodeListItem>,
): void {
  updateCachedObjects(
    queryClient,
    (object): object is EpisodeListItem =>
      'viewer_log' in object && 'id' in object && object.id === episodeId,
    (episode) => ({ ...episode, ...changes }),
  );
}
