import { View } from 'react-native';

import { RatingBadge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import type { LogValues } from '@/services/logs/logWrites';
import { HeartIcon } from '@/theme/icons';
import { formatRating, joinLabels } from '@/utils/format';

/** What LogMarks shows, for the label of a row that contains it. */
export function describeLogMarks({ rating, favorite }: LogValues): string {
  return joinLabels(rating !== null && `rated ${formatRating(rating)}`, favorite && 'favorite');
}

/** A log's favorite heart and rating. `isStacked` leaves a row's title more width. */
export function LogMarks({ log, isStacked }: { log: LogValues; isStacked?: boolean }) {
  if (!log.favorite && log.rating === null) return null;
  const Container = isStacked ? Column : Row;
  return (
    <Container gap={isStacked ? 'xs' : 'sm'} align="center">
      {log.favorite && (
        <View accessible role="img" aria-label="Favorite">
          <Icon icon={HeartIcon} size="sm" color="favorite" filled />
        </View>
      )}
      {log.rating !== null && <RatingBadge rating={log.rating} />}
    </Container>
  );
}
