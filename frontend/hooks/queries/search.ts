import { useEffect, useState } from 'react';

import { searchEpisodes, searchPodcasts, searchUsers } from '@/services/api/generated';
import type { Page } from '@/services/api/pages';

import {
  createPagedQuery,
  createQuery,
  type ListResult,
  useListQuery,
  usePagedQuery,
} from './queryHelpers';

// Rows that the catalog's results replace a moment later would move under the user's finger.
const CACHED_MATCHES_DELAY_MS = 1000;

type SendSearch<TItem> = (options: {
  query: { q: string; cached_only?: boolean };
  signal: AbortSignal;
}) => Promise<{ data: Page<TItem> }>;

// Each search text has its own query key, so a late response cannot replace newer results.

/** Shows the server's cached matches while the catalog is slow to answer. */
function useCatalogSearch<TItem>(
  resource: string,
  q: string,
  sendSearch: SendSearch<TItem>,
): ListResult<TItem> {
  const [isSlow, setIsSlow] = useState(false);
  const result = useListQuery(
    createQuery(['search', resource, q], 'none', (signal) => sendSearch({ query: { q }, signal })),
  );
  const isWaiting = !result.items && !result.error;
  const cached = useListQuery({
    ...createQuery(['search', resource, q, 'cached'], 'none', (signal) =>
      sendSearch({ query: { q, cached_only: true }, signal }),
    ),
    enabled: isWaiting && isSlow,
  });

  useEffect(() => {
    if (!isWaiting) return;
    const timer = setTimeout(() => setIsSlow(true), CACHED_MATCHES_DELAY_MS);
    return () => {
      clearTimeout(timer);
      setIsSlow(false);
    };
  }, [isWaiting, q]);

  if (result.items || !cached.items?.length) return result;
  return { ...result, items: cached.items, isCatalogPending: isWaiting };
}

export function usePodcastSearch(q: string) {
  return useCatalogSearch('podcasts', q, (options) => searchPodcasts(options));
}

export function useEpisodeSearch(q: string) {
  return useCatalogSearch('episodes', q, (options) => searchEpisodes(options));
}

export function useUserSearch(q: string) {
  return usePagedQuery(
    createPagedQuery(['search', 'users', q], 'none', (_, signal) =>
      searchUsers({ query: { q }, signal }),
    ),
  );
}
