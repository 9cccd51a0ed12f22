import { View } from 'react-native';

import { Badge, RatingBadge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { useOutboxEntry } from '@/hooks/account/useOutbox';
import type { LogValues } from '@/services/logs/logWrites';
import { CircleAlertIcon, ClockIcon, HeartIcon } from '@/theme/icons';
import { formatRating, joinLabels } from '@/utils/format';

const PENDING_BADGE = { title: 'Pending', tone: 'warning', icon: ClockIcon } as const;
const REFUSED_BADGE = { title: 'Not saved', tone: 'error', icon: CircleAlertIcon } as const;

/** The badge of the viewer's unsent write for `episodeId`, if it needs one. */
export function useUnsentBadge(episodeId: number) {
  const status = useOutboxEntry(episodeId)?.status;
  if (status === undefined || status === 'sending') return null;
  return status === 'pending' ? PENDING_BADGE : REFUSED_BADGE;
}

export function UnsentBadge({ episodeId }: { episodeId: number }) {
  const badge = useUnsentBadge(episodeId);
  return badge && <Badge {...badge} />;
}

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
