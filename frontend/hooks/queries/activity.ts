import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { getActivityStatus, listActivity, markActivityRead } from '@/services/api/generated';

import { createPagedQuery, createQuery, usePagedQuery, useScreenQuery } from './queryHelpers';

export const ACTIVITY_KEY = ['activity'];

const STATUS_QUERY = createQuery([...ACTIVITY_KEY, 'status'], 'recent', (signal) =>
  getActivityStatus({ signal }),
);
const LIST_QUERY = createPagedQuery([...ACTIVITY_KEY, 'list'], 'recent', (cursor, signal) =>
  listActivity({ query: { cursor }, signal }),
);

export function useHasUnreadActivity(): boolean {
  return useScreenQuery(STATUS_QUERY).data?.has_unread ?? false;
}

/** Lists the activity, and marks what it shows as read while its screen is in front. */
export function useActivity() {
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const activity = usePagedQuery({ ...LIST_QUERY, staleTime: 0 });
  const { mutate: markRead } = useMutation({
    mutationFn: (until: string) => markActivityRead({ body: { until } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: STATUS_QUERY.queryKey }),
  });

  const newestUnreadAt = activity.items?.find((item) => item.is_unread)?.created_at;
  useEffect(() => {
    if (!isFocused) return;
    if (newestUnreadAt) markRead(newestUnreadAt);
    // An unread entry can vanish without an event, when its actor's account is deleted.
    else void queryClient.invalidateQueries({ queryKey: STATUS_QUERY.queryKey });
  }, [isFocused, markRead, newestUnreadAt, queryClient]);

  return activity;
}
