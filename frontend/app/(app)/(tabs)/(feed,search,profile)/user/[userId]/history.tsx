import { useLocalSearchParams } from 'expo-router';

import { HistoryScreen } from '@/components/logs/HistoryScreen';

export default function HistoryRoute() {
  const { userId } = useLocalSearchParams<{ userId: string }>();
  return <HistoryScreen key={userId} userId={userId} />;
}
