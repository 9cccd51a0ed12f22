import { useLocalSearchParams } from 'expo-router';

import { ProfileScreen } from '@/components/profile/ProfileScreen';

export default function UserProfileRoute() {
  const { userId } = useLocalSearchParams<{ userId: string }>();
  return <ProfileScreen key={userId} userId={userId} />;
}
