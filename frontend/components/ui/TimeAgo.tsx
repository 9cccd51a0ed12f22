import { useClockStore } from '@/stores/clockStore';
import { formatTimeAgo } from '@/utils/dates';

import { Text } from './Text';

export function TimeAgo({ timestamp }: { timestamp: string }) {
  const text = useClockStore((state) => formatTimeAgo(timestamp, state.now));
  return (
    <Text variant="caption" color="textTertiary" compact>
      {text}
    </Text>
  );
}
