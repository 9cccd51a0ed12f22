import { type QueryClient } from '@tanstack/react-query';

import { useUnsentChanges } from '@/hooks/account/useOutbox';
import { getUserStats } from '@/services/api/generated';
import type { LogChange } from '@/services/logs/logWrites';
import { applyChangeToStats } from '@/services/logs/stats';
import { formatIsoDate } from '@/utils/dates';

import { getUserKey } from './profiles';
import { createQuery, getUserRetention, useScreenQuery } from './queryHelpers';

// The date is not part of the key, so yesterday's stats still show offline.
export function createStatsQuery(userId: string) {
  return createQuery([...getUserKey(userId), 'stats'], getUserRetention(userId), (signal) =>
    getUserStats({
      path: { user_id: userId },
      query: { today: formatIsoDate(new Date()) },
      signal,
    }),
  );
}

export function useStats(userId: string) {
  const { data, error, isFetching, refetch } = useScreenQuery(createStatsQuery(userId));
  const unsentChanges = useUnsentChanges(userId);
  return {
    data: data && unsentChanges.reduce(applyChangeToStats, data),
    error,
    isFetching,
    refetch,
  };
}

export function updateCachedStats(
  queryClient: QueryClient,
  userId: string,
  change: LogChange,
): void {
  queryClient.setQueryData(
    createStatsQuery(userId).queryKey,
    (stats) => stats && applyChangeToStats(stats, change),
  );
}
