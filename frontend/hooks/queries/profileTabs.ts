import { useQueryClient } from '@tanstack/react-query';

import type { HistoryEntry } from '@/services/logs/history';

import { FAVORITES_FILTER, RECENT_FILTER, useHistory } from './history';
import { createProfileQuery } from './profiles';
import type { PagedResult } from './queryHelpers';
import { createStatsQuery } from './stats';

const RECENT_LOG_COUNT = 10;

export type ProfileTab = 'recent' | 'favorites' | 'stats';

/** The rows of a profile tab. Stats has none. A refresh also reloads the profile and its stats. */
export function useProfileTab(userId: string, tab: ProfileTab): PagedResult<HistoryEntry> {
  const queryClient = useQueryClient();
  const history = useHistory(userId, tab === 'favorites' ? FAVORITES_FILTER : RECENT_FILTER);

  function refreshList() {
    return Promise.all([
      history.refreshList(),
      queryClient.invalidateQueries({ queryKey: createProfileQuery(userId).queryKey }),
      queryClient.invalidateQueries({ queryKey: createStatsQuery(userId).queryKey }),
    ]);
  }

  if (tab === 'favorites') return { ...history, refreshList };
  const items = tab === 'stats' ? [] : history.items?.slice(0, RECENT_LOG_COUNT);
  return { ...history, items, hasNextPage: false, refreshList };
}
