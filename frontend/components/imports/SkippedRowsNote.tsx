import { Text } from '@/components/ui/Text';
import { formatQuantity } from '@/utils/format';

export function SkippedRowsNote({ count }: { count: number }) {
  if (count === 0) return null;
  return (
    <Text color="textSecondary">{`Left out: ${formatQuantity(count, 'row')} of music, private sessions or unplayed episodes.`}</Text>
  );
}
