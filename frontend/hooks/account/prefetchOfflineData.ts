import type { QueryClient } from '@tanstack/react-query';

import { NEW_EPISODES_QUERY } from '@/hooks/queries/discovery';
import { createHistoryQuery, FAVORITES_FILTER, RECENT_FILTER } from '@/hooks/queries/history';
import { LISTEN_LATER_QUERY } from '@/hooks/queries/listenLater';
import { createProfileQuery } from '@/hooks/queries/profiles';
import { createStatsQuery } from '@/hooks/queries/stats';

/** Refreshes what must be available offline even if its screen was never opened. */
export function prefetchOfflineData(queryClient: QueryClient, userId: string): void {
  void queryClient.prefetchQuery(createProfileQuery(userId));
  void queryClient.prefetchQuery(createStatsQuery(userId));
  void queryClient.prefetchQuery(NEW_EPISODES_QUERY);
  void queryClient.prefetchInfiniteQuery(createHistoryQuery(userId, RECENT_FILTER));
  void queryClient.prefetchInfiniteQuery(createHistoryQuery(userId, FAVORITES_FILTER));
  void queryClient.prefetchInfiniteQuery(LISTEN_LATER_QUERY);
}
