import { StyleSheet } from 'react-native';

import { EpisodeTitles } from '@/components/catalog/EpisodeTitles';
import { Artwork, ARTWORK_SIZES } from '@/components/ui/Artwork';
import { Badge } from '@/components/ui/Badge';
import { Column, Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { PlaceholderBlock, RowsPlaceholder } from '@/components/ui/Placeholder';
import { Text } from '@/components/ui/Text';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { HistoryEntry } from '@/services/logs/history';
import { useToday } from '@/stores/clockStore';
import { spacing } from '@/theme/metrics';
import { formatDate, formatDay } from '@/utils/dates';
import { formatQuantity, joinDetails, joinLabels } from '@/utils/format';

import { LogButton } from './LogButton';
import { describeLogMarks, LogMarks } from './LogMarks';
import { ReviewBody } from './ReviewBody';
import { useUnsentBadge } from './UnsentBadge';

const DAY_COLUMN_WIDTH = 30;

type Props = {
  entry: HistoryEntry;
  isOwn: boolean;
  /** Leads the row with the day. Otherwise the date is in the caption. */
  hasDayColumn?: boolean;
};

export function HistoryRow({ entry, isOwn, hasDayColumn }: Props) {
  const { episode, listened_on } = entry;
  const { openEpisode } = useAppNavigation();
  const day = formatDay(listened_on, useToday());
  const unsentBadge = useUnsentBadge(episode.id);
  const badge = isOwn ? unsentBadge : null;
  const serverEntry = 'user' in entry ? entry : null;
  const likeCount = serverEntry?.like_count ?? 0;
  const likes = isOwn && likeCount > 0 && formatQuantity(likeCount, 'like');
  const excerpt = isOwn ? entry.review?.replace(/\s+/g, ' ') : undefined;

  return (
    <ListRow
      label={joinLabels(
        episode.title,
        episode.podcast_title,
        day,
        describeLogMarks(entry),
        badge?.title,
        likes,
        excerpt,
      )}
      onPress={() => openEpisode(episode)}
      action={!isOwn && <LogButton episode={episode} />}
      footer={
        !isOwn &&
        serverEntry?.review != null && <ReviewBody review={serverEntry} episode={episode} />
      }
    >
      {hasDayColumn && (
        <Column align="center" style={styles.day}>
          <Text variant="heading" compact>
            {formatDate(listened_on, 'd')}
          </Text>
          <Text variant="label" color="textTertiary" compact>
            {formatDate(listened_on, 'EEE')}
          </Text>
        </Column>
      )}
      <Artwork subject={episode} size={hasDayColumn ? 'compact' : 'row'} />
      <EpisodeTitles
        episode={episode}
        caption={joinDetails(!hasDayColumn && day, likes)}
        excerpt={excerpt}
      >
        {/* Beside the viewer's log button, another person's rating would read as the viewer's. */}
        {!isOwn && (
          <Row style={styles.marks}>
            <LogMarks log={entry} />
          </Row>
        )}
      </EpisodeTitles>
      {isOwn && (badge ? <Badge {...badge} /> : <LogMarks log={entry} isStacked />)}
    </ListRow>
  );
}

export function HistoryRowsPlaceholder({ hasDayColumn }: Pick<Props, 'hasDayColumn'>) {
  return (
    <RowsPlaceholder
      count={8}
      image={hasDayColumn ? ARTWORK_SIZES.compact : ARTWORK_SIZES.row}
      leading={hasDayColumn && <PlaceholderBlock width={DAY_COLUMN_WIDTH} height={spacing.xxl} />}
    />
  );
}

const styles = StyleSheet.create({
  marks: { marginTop: spacing.xs },
  day: { minWidth: DAY_COLUMN_WIDTH },
});
