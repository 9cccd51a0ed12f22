import { type QueryClient, type QueryKey } from '@tanstack/react-query';

import { useUnsentChanges } from '@/hooks/account/useOutbox';
import {
  getUserProfile,
  type UserListItem,
  type UserProfile,
  type UserSummary,
} from '@/services/api/generated';
import { updateCachedObjects } from '@/services/api/queryClient';
import { getLogCountDelta, type LogChange } from '@/services/logs/logWrites';

import { createQuery, getUserRetention, useScreenQuery } from './queryHelpers';

/** A summary while only the tapped row is known. */
export type ProfileData = UserSummary | UserProfile;

export function isFullProfile(profile: ProfileData | undefined): profile is UserProfile {
  return profile !== undefined && 'log_count' in profile;
}

export function getUserKey(userId: string): QueryKey {
  return ['user', userId];
}

export function createProfileQuery(userId: string) {
  return createQuery<ProfileData>(
    [...getUserKey(userId), 'profile'],
    getUserRetention(userId),
    (signal) => getUserProfile({ path: { user_id: userId }, signal }),
  );
}

function applyChangeToProfile(
  profile: ProfileData | undefined,
  change: LogChange,
): ProfileData | undefined {
  if (!isFullProfile(profile)) return profile;
  return { ...profile, log_count: profile.log_count + getLogCountDelta(change) };
}

export function useProfile(userId: string) {
  const { data, error, isFetching, refetch } = useScreenQuery(createProfileQuery(userId));
  const unsentChanges = useUnsentChanges(userId);
  return { data: unsentChanges.reduce(applyChangeToProfile, data), error, isFetching, refetch };
}

export function seedProfile(queryClient: QueryClient, user: UserSummary): void {
  queryClient.setQueryData(createProfileQuery(user.id).queryKey, (cached) => cached ?? user, {
    updatedAt: 0,
  });
}

export function updateCachedLogCount(
  queryClient: QueryClient,
  userId: string,
  change: LogChange,
): void {
  queryClient.setQueryData(createProfileQuery(userId).queryKey, (profile) =>
    applyChangeToProfile(profile, change),
  );
}

export function updateCachedUser(
  queryClient: QueryClient,
  userId: string,
  update: (user: UserListItem) => UserListItem,
): void {
  updateCachedObjects(
    queryClient,
    (object): object is UserListItem =>
      'is_followed' in object && 'id' in object && object.id === userId,
    update,
  );
}
