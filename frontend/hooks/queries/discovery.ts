import { queryOptions, useQuery } from '@tanstack/react-query';

import { useNewlyLoggedEpisodeIds } from '@/hooks/account/useOutbox';
import {
  listNewEpisodes,
  listSuggestedUsers,
  listTopRatedEpisodes,
  listTrendingPodcasts,
} from '@/services/api/generated';

import {
  createQuery,
  getCatalogPollInterval,
  skipFocusRefetch,
  useListQuery,
} from './queryHelpers';

/** The prefix of the discovery lists that a log changes. */
export const DISCOVERY_KEY = ['discovery'];

const NEW_EPISODES_QUERY = queryOptions({
  ...createQuery([...DISCOVERY_KEY, 'new-episodes'], 'pinned', (signal) =>
    listNewEpisodes({ signal }),
  ),
  refetchInterval: ({ state }) => getCatalogPollInterval(state.data, state.error),
});

/** Keeps the list current without a screen, so that today's episode can be logged offline. */
export function useNewEpisodesSync(enabled: boolean): void {
  useQuery({ ...NEW_EPISODES_QUERY, enabled, notifyOnChangeProps: [] });
}

export function useNewEpisodes() {
  const newlyLoggedIds = useNewlyLoggedEpisodeIds();
  const result = useListQuery(NEW_EPISODES_QUERY);
  const items = result.items?.filter(
    (episode) => !episode.viewer_log && !newlyLoggedIds.has(episode.id),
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
    skipFocusRefetch(
      createQuery(['suggested-users'], 'recent', (signal) => listSuggestedUsers({ signal })),
    ),
  );
}
