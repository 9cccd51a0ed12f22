import { useUnsentSaveIds } from '@/hooks/account/useOutbox';
import {
  listNewEpisodes,
  listSuggestedUsers,
  listTopRatedEpisodes,
  listTrendingPodcasts,
} from '@/services/api/generated';

import { createQuery, getCatalogPollInterval, useListQuery } from './queryHelpers';

/** The prefix of the discovery lists that a log changes. */
export const DISCOVERY_KEY = ['discovery'];

export const NEW_EPISODES_QUERY = createQuery(
  [...DISCOVERY_KEY, 'new-episodes'],
  'pinned',
  (signal) => listNewEpisodes({ signal }),
);

export function useNewEpisodes() {
  const unsentSaveIds = useUnsentSaveIds();
  const result = useListQuery({
    ...NEW_EPISODES_QUERY,
    refetchInterval: ({ state }) => getCatalogPollInterval(state.data, state.error),
  });
  const items = result.items?.filter(
    (episode) => !episode.viewer_log && !unsentSaveIds.has(episode.id),
  );
  return { ...result, items };
}

export function useTopRatedEpisodes() {
  return useListQuery(
    createQuery([...DISCOVERY_KEY, 'top-rated'], 'recent', (signal) =>
      listTopRatedEpisodes({ signal }),
    ),
  );
}

export function useTrendingPodcasts() {
  return useListQuery(
    createQuery(['trending'], 'recent', (signal) => listTrendingPodcasts({ signal })),
  );
}

export function useSuggestedUsers() {
  return useListQuery(
    createQuery(['suggested-users'], 'recent', (signal) => listSuggestedUsers({ signal })),
  );
}
