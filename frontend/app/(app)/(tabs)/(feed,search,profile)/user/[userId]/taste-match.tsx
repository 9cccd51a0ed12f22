import { useLocalSearchParams } from 'expo-router';

import { TasteMatchScreen } from '@/components/profile/TasteMatchScreen';

export default function TasteMatchRoute() {
  const { userId } = useLocalSearchParams<{ userId: string }>();
  return <TasteMatchScreen key={userId} userId={userId} />;
}
