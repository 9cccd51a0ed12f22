import { useLocalSearchParams } from 'expo-router';

import { FollowListScreen } from '@/components/people/FollowListScreen';

export default function FollowersRoute() {
  const { userId } = useLocalSearchParams<{ userId: string }>();
  return <FollowListScreen key={userId} userId={userId} initialDirection="followers" />;
}
