import { useLocalSearchParams } from 'expo-router';

import { SearchScreen } from '@/components/search/SearchScreen';

export default function SearchRoute() {
  // Each openSearch call passes a new value, which discards the previous search text.
  const { openedAt } = useLocalSearchParams<{ openedAt?: string }>();
  return <SearchScreen key={openedAt} />;
}
