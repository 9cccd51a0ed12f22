import { searchEpisodes, searchPodcasts, searchUsers } from '@/services/api/generated';

import { createPagedQuery, createQuery, usePagedQuery, useListQuery } from './queryHelpers';

// Each search text has its own query key, so a late response cannot replace newer results.

export function usePodcastSearch(q: string) {
  return useListQuery(
    createQuery(['search', 'podcasts', q], 'none', (signal) =>
      searchPodcasts({ query: { q }, signal }),
    ),
  );
}

export function useEpisodeSearch(q: string) {
  return useListQuery(
    createQuery(['search', 'episodes', q], 'none', (signal) =>
      searchEpisodes({ query: { q }, signal }),
    ),
  );
}

export function useUserSearch(q: string) {
  return usePagedQuery(
    createPagedQuery(['search', 'users', q], 'none', (_, signal) =>
      searchUsers({ query: { q }, signal }),
    ),
  );
}
