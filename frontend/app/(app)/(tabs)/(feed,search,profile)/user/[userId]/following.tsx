import { useLocalSearchParams } from 'expo-router';

import { FollowListScreen } from '@/components/people/FollowListScreen';

export default function FollowingRoute() {
  const { userId } = useLocalSearchParams<{ userId: string }>();
  return <FollowListScreen key={userId} userId={userId} initialDirection="following" />;
}
