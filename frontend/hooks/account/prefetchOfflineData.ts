import type { QueryClient } from '@tanstack/react-query';

import {
  createHistoryQuery,
  createLogYearsQuery,
  FAVORITES_FILTER,
  RECENT_FILTER,
} from '@/hooks/queries/history';
import { LISTEN_LATER_QUERY } from '@/hooks/queries/listenLater';
import { createProfileQuery } from '@/hooks/queries/profiles';
import { prefetchShortList } from '@/hooks/queries/queryHelpers';
import { createStatsQuery } from '@/hooks/queries/stats';

/** Refreshes what must be available offline even if its screen was never opened. */
export function prefetchOfflineData(queryClient: QueryClient, userId: string): void {
  void queryClient.prefetchQuery(createProfileQuery(userId));
  void queryClient.prefetchQuery(createStatsQuery(userId));
  void queryClient.prefetchQuery(createLogYearsQuery(userId));
  prefetchShortList(queryClient, createHistoryQuery(userId, RECENT_FILTER));
  prefetchShortList(queryClient, createHistoryQuery(userId, FAVORITES_FILTER));
  prefetchShortList(queryClient, LISTEN_LATER_QUERY);
}
