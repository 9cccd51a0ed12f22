import { StyleSheet } from 'react-native';

import { Artwork } from '@/components/ui/Artwork';
import { RatingBadge } from '@/components/ui/Badge';
import { Column, Row } from '@/components/ui/Layout';
import { Meter } from '@/components/ui/Meter';
import { Text } from '@/components/ui/Text';
import type { PodcastData } from '@/hooks/queries/podcasts';
import type { PodcastSummary } from '@/services/api/generated';
import { spacing } from '@/theme/metrics';
import { formatQuantity, formatNumber, formatRating } from '@/utils/format';

import { Description } from './Description';

const LONG_TITLE_LENGTH = 24;

type Props = { podcast: PodcastData; summary: PodcastSummary | undefined; isLoading: boolean };

export function PodcastHeader({ podcast, summary, isLoading }: Props) {
  const hasLongTitle = podcast.title.length > LONG_TITLE_LENGTH;
  return (
    <Column gap="md" gutter>
      <Row gap="lg" align={hasLongTitle ? 'flex-start' : 'center'}>
        <Artwork subject={podcast} size="card" />
        <Column fill gap="xs">
          <Text role="heading" variant={hasLongTitle ? 'heading' : 'title'} numberOfLines={4}>
            {podcast.title}
          </Text>
          {Boolean(podcast.author) && (
            <Text color="textSecondary" numberOfLines={2}>
              {podcast.author}
            </Text>
          )}
          {summary && (
            <Row gap="sm" wrap style={styles.rating}>
              {summary.avg_rating !== null && <RatingBadge rating={summary.avg_rating} />}
              <Text variant="caption" color="textSecondary">
                {summary.rating_count > 0
                  ? formatQuantity(summary.rating_count, 'rating')
                  : 'No ratings yet'}
              </Text>
            </Row>
          )}
        </Column>
      </Row>
      <Description text={podcast.description} isLoading={isLoading} />
      {summary && summary.episode_count > 0 && <ViewerProgress summary={summary} />}
    </Column>
  );
}

function ViewerProgress({ summary }: { summary: PodcastSummary }) {
  const { viewer_log_count, viewer_avg_rating, episode_count } = summary;
  return (
    <Column gap="sm">
      <Row spaceBetween wrap>
        <Text
          variant="caption"
          color="textSecondary"
        >{`You logged ${formatNumber(viewer_log_count)} of ${formatNumber(episode_count)}`}</Text>
        {viewer_avg_rating !== null && (
          <Text
            variant="caption"
            color="textSecondary"
          >{`Your average ${formatRating(viewer_avg_rating)}`}</Text>
        )}
      </Row>
      <Meter label="Episodes logged" value={viewer_log_count} max={episode_count} />
    </Column>
  );
}

const styles = StyleSheet.create({ rating: { marginTop: spacing.xs } });
