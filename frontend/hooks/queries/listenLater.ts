import { useQueryClient } from '@tanstack/react-query';

import { useNewlyLoggedEpisodeIds } from '@/hooks/account/useOutbox';
import { useOptimisticToggle } from '@/hooks/useOptimisticToggle';
import {
  addToListenLater,
  type EpisodeListItem,
  listListenLater,
  removeFromListenLater,
} from '@/services/api/generated';
import { useToggleStore } from '@/stores/toggleStore';

import { updateCachedEpisode } from './episodes';
import { createPagedQuery, type PagedResult, usePagedQuery } from './queryHelpers';

export const LISTEN_LATER_KEY = ['listen-later'];

export const LISTEN_LATER_QUERY = createPagedQuery(LISTEN_LATER_KEY, 'pinned', (cursor, signal) =>
  listListenLater({ query: { cursor }, signal }),
);

function getToggleKey(episodeId: number): string {
  return `listen-later:${episodeId}`;
}

export function useListenLater(): PagedResult<EpisodeListItem> {
  const result = usePagedQuery(LISTEN_LATER_QUERY);
  const newlyLoggedIds = useNewlyLoggedEpisodeIds();
  const requestedValues = useToggleStore();
  const items = result.items?.filter(
    (episode) =>
      (requestedValues[getToggleKey(episode.id)] ?? episode.is_in_listen_later) &&
      !newlyLoggedIds.has(episode.id),
  );
  return { ...result, items };
}

export function useListenLaterToggle(episode: EpisodeListItem) {
  const queryClient = useQueryClient();
  return useOptimisticToggle({
    key: getToggleKey(episode.id),
    confirmedValue: episode.is_in_listen_later,
    sendValue: (value) =>
      (value ? addToListenLater : removeFromListenLater)({ path: { episode_id: episode.id } }),
    getFailureSummary: () => 'Couldn’t update Listen later',
    onConfirmed(value) {
      updateCachedEpisode(queryClient, episode.id, { is_in_listen_later: value });
      void queryClient.invalidateQueries({ queryKey: LISTEN_LATER_KEY, refetchType: 'all' });
    },
  });
}
