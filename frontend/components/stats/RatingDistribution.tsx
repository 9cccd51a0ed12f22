import { useDeferredValue, useState } from 'react';

import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { MAX_RATING, MIN_RATING } from '@/services/api/limits';
import { getBucketIndex, getBucketRating } from '@/services/logs/ratings';
import { formatQuantity, formatRating, joinLabels } from '@/utils/format';

import { BarChart } from './BarChart';

const AXIS_LABELS = [MIN_RATING, (MIN_RATING + MAX_RATING) / 2, MAX_RATING];

type Props = { buckets: number[]; height: number; ownRating?: number | null };

/** One bar for each rating from 1.0 to 10.0. A tapped bar's count replaces the axis. */
export function RatingDistribution({ buckets, height, ownRating = null }: Props) {
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);

  function describeBucket(index: number): string {
    return `${formatQuantity(buckets[index] ?? 0, 'rating')} of ${formatRating(getBucketRating(index))}`;
  }

  // Deferred, so that a saved log shows before its chart is redrawn.
  const markedRating = useDeferredValue(ownRating);
  const counts = joinLabels(...buckets.map((count, index) => count > 0 && describeBucket(index)));
  return (
    <Column gap="xs">
      <BarChart
        values={buckets}
        height={height}
        summary={`Rating distribution: ${counts || 'empty'}`}
        markedIndex={markedRating === null ? null : getBucketIndex(markedRating)}
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
      />
      {selectedIndex === null ? (
        <Row aria-hidden spaceBetween>
          {AXIS_LABELS.map((label) => (
            <Text key={label} variant="small" color="textTertiary" compact>
              {label}
            </Text>
          ))}
        </Row>
      ) : (
        <Text variant="small" centered compact>
          {describeBucket(selectedIndex)}
        </Text>
      )}
    </Column>
  );
}
