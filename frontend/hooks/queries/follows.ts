import { useQueryClient } from '@tanstack/react-query';

import { useAccount } from '@/hooks/account/useAccount';
import { useOptimisticToggle } from '@/hooks/useOptimisticToggle';
import {
  followUser,
  listFollowers,
  listFollowing,
  unfollowUser,
  type UserListItem,
} from '@/services/api/generated';

import { refreshFeed, removeFeedEntries } from './feed';
import { createProfileQuery, getUserKey, isFullProfile, updateCachedUser } from './profiles';
import { createPagedQuery, usePagedQuery } from './queryHelpers';

export type FollowDirection = 'followers' | 'following';

export function useFollowList(userId: string, direction: FollowDirection) {
  const listUsers = direction === 'followers' ? listFollowers : listFollowing;
  return usePagedQuery(
    createPagedQuery([...getUserKey(userId), direction], 'recent', (cursor, signal) =>
      listUsers({ path: { user_id: userId }, query: { cursor }, signal }),
    ),
  );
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

/** Returns `user` with any unconfirmed follow or unfollow applied. */
export function useFollow<TUser extends UserListItem>(
  user: TUser,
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
      void queryClient.prefetchQuery(createProfileQuery(viewerId));
      void refreshFeed(queryClient);
    },
  });
  return [applyFollow(user, isFollowed), toggleFollow];
}
