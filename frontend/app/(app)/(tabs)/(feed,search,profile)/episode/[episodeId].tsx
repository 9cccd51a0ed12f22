import { useLocalSearchParams } from 'expo-router';

import { EpisodeScreen } from '@/components/catalog/EpisodeScreen';

export default function EpisodeRoute() {
  const { episodeId } = useLocalSearchParams<{ episodeId: string }>();
  return <EpisodeScreen key={episodeId} episodeId={Number(episodeId)} />;
}
