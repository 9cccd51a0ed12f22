import { type QueryClient, type QueryKey } from '@tanstack/react-query';

import {
  type EpisodeDetail,
  type EpisodeListItem,
  getEpisode,
  getEpisodeSummary,
  listEpisodeReviews,
  type LogRecord,
} from '@/services/api/generated';
import { updateCachedObjects } from '@/services/api/queryClient';
import { mapObjects } from '@/utils/mapObjects';

import {
  createPagedQuery,
  createQuery,
  getCatalogPollInterval,
  usePagedQuery,
  useScreenQuery,
} from './queryHelpers';

/** The detail fields are undefined while only the tapped row is known. */
export type EpisodeData = EpisodeListItem & Partial<EpisodeDetail>;

export const ALL_EPISODES_KEY = ['episode'];

export function getEpisodeKey(episodeId: number): QueryKey {
  return [...ALL_EPISODES_KEY, episodeId];
}

function createEpisodeQuery(episodeId: number) {
  return createQuery<EpisodeData>([...getEpisodeKey(episodeId), 'detail'], 'recent', (signal) =>
    getEpisode({ path: { episode_id: episodeId }, signal }),
  );
}

export function useEpisode(episodeId: number) {
  return useScreenQuery({
    ...createEpisodeQuery(episodeId),
    refetchInterval: ({ state }) => getCatalogPollInterval(state.data, state.error),
  });
}

export function useEpisodeSummary(episodeId: number) {
  return useScreenQuery(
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

function isEpisode(object: object, episodeId: number): object is EpisodeListItem {
  return 'viewer_log' in object && 'id' in object && object.id === episodeId;
}

/** `row` may predate a log from another device that another cached list already holds. */
function findNewestViewerLog(queryClient: QueryClient, row: EpisodeListItem): LogRecord | null {
  let newestLog = row.viewer_log;
  for (const query of queryClient.getQueryCache().getAll()) {
    mapObjects(query.state.data, (object) => {
      const log = isEpisode(object, row.id) ? object.viewer_log : null;
      if (log && log.updated_at > (newestLog?.updated_at ?? '')) newestLog = log;
      return object;
    });
  }
  return newestLog;
}

export function seedEpisode(queryClient: QueryClient, row: EpisodeListItem): void {
  const episode = { ...row, viewer_log: findNewestViewerLog(queryClient, row) };
  queryClient.setQueryData(
    createEpisodeQuery(row.id).queryKey,
    (cached) => ({ ...cached, ...episode }),
    { updatedAt: 0 },
  );
}

export function updateCachedEpisode(
  queryClient: QueryClient,
  episodeId: number,
  changes: Partial<EpisodeListItem>,
): void {
  updateCachedObjects(
    queryClient,
    (object) => isEpisode(object, episodeId),
    (episode) => ({ ...episode, ...changes }),
  );
}
