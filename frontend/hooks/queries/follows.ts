import { type QueryClient, useQueryClient } from '@tanstack/react-query';

import { useAccount } from '@/hooks/account/useAccount';
import { useOptimisticToggle } from '@/hooks/useOptimisticToggle';
import {
  followUser,
  listFollowers,
  listFollowing,
  unfollowUser,
  type UserListItem,
} from '@/services/api/generated';
import { flattenPages } from '@/services/api/pages';
import { isRefetchable } from '@/services/api/queryClient';

import { ALL_EPISODES_KEY } from './episodes';
import { checkForNewEntries, removeFeedEntries, showFolloweeEntries } from './feed';
import { createProfileQuery, getUserKey, isFullProfile, updateCachedUser } from './profiles';
import { createPagedQuery, skipFocusRefetch, usePagedQuery } from './queryHelpers';

export type FollowDirection = 'followers' | 'following';

function createFollowListQuery(userId: string, direction: FollowDirection) {
  const listUsers = direction === 'followers' ? listFollowers : listFollowing;
  return createPagedQuery([...getUserKey(userId), direction], 'recent', (cursor, signal) =>
    listUsers({ path: { user_id: userId }, query: { cursor }, signal }),
  );
}

export function useFollowList(userId: string, direction: FollowDirection) {
  return usePagedQuery(skipFocusRefetch(createFollowListQuery(userId, direction)));
}

/** Adds a new follow to the lists that are open behind the current screen or in another tab. */
function refetchFollowLists(
  queryClient: QueryClient,
  followerId: string,
  followeeId: string,
): void {
  const lists = [
    { queryKey: createFollowListQuery(followerId, 'following').queryKey, addedId: followeeId },
    { queryKey: createFollowListQuery(followeeId, 'followers').queryKey, addedId: followerId },
  ];
  for (const { queryKey, addedId } of lists) {
    const users = flattenPages(queryClient.getQueryData(queryKey)?.pages ?? []);
    if (!users.some((user) => user.id === addedId))
      void queryClient.invalidateQueries({ queryKey, predicate: isRefetchable });
  }
}

function applyFollow<TUser extends UserListItem>(user: TUser, isFollowed: boolean): TUser {
  if (user.is_followed === isFollowed) return user;
  if (!isFullProfile(user)) return { ...user, is_followed: isFollowed };
  return {
    ...user,
    is_followed: isFollowed,
    follower_count: user.follower_count + (isFollowed ? 1 : -1),
  };
}

/**
 * Returns `user` with any unconfirmed follow or unfollow applied. With `isOnFeed`, their entries wait
 * behind the "New posts" pill, because they would replace the list that holds the button.
 */
export function useFollow<TUser extends UserListItem>(
  user: TUser,
  isOnFeed = false,
): [user: TUser, toggleFollow: () => void] {
  const queryClient = useQueryClient();
  const viewerId = useAccount().userId;
  const [isFollowed, toggleFollow] = useOptimisticToggle({
    key: `follow:${user.id}`,
    confirmedValue: user.is_followed,
    sendValue: (value) => (value ? followUser : unfollowUser)({ path: { user_id: user.id } }),
    getFailureSummary: (value) => `Couldn’t ${value ? 'follow' : 'unfollow'} ${user.handle}`,
    onConfirmed(value) {
      updateCachedUser(queryClient, user.id, (cachedUser) => applyFollow(cachedUser, value));
      if (!value) removeFeedEntries(queryClient, (entry) => entry.user_id === user.id);
      // Lists on screen keep their rows, so that a mistaken tap can be undone.
      void queryClient.invalidateQueries({ refetchType: 'none' });
      void queryClient.invalidateQueries({ queryKey: ALL_EPISODES_KEY, predicate: isRefetchable });
      void queryClient.prefetchQuery(createProfileQuery(viewerId));
      if (value) refetchFollowLists(queryClient, viewerId, user.id);
      if (value && !isOnFeed) showFolloweeEntries(queryClient);
      else checkForNewEntries(queryClient);
    },
  });
  return [applyFollow(user, isFollowed), toggleFollow];
}
