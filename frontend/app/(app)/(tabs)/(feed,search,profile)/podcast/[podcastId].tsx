import { useLocalSearchParams } from 'expo-router';

import { PodcastScreen } from '@/components/catalog/PodcastScreen';

export default function PodcastRoute() {
  const { podcastId } = useLocalSearchParams<{ podcastId: string }>();
  return <PodcastScreen key={podcastId} podcastId={Number(podcastId)} />;
}
