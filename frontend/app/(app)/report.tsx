import { useLocalSearchParams } from 'expo-router';

import { ReportScreen } from '@/components/community/ReportScreen';

export default function ReportRoute() {
  const { userId, logId } = useLocalSearchParams<{ userId: string; logId?: string }>();
  return <ReportScreen userId={userId} logId={logId} />;
}
