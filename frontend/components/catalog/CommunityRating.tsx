import { StyleSheet } from 'react-native';

import { RatingDistribution } from '@/components/stats/RatingDistribution';
import { RatingBadge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { RowGroup } from '@/components/ui/Panel';
import { Placeholder, PlaceholderBlock } from '@/components/ui/Placeholder';
import { Text } from '@/components/ui/Text';
import { useViewerLog } from '@/hooks/account/useOutbox';
import type { EpisodeListItem, EpisodeSummary } from '@/services/api/generated';
import { StarIcon } from '@/theme/icons';
import { radii, spacing } from '@/theme/metrics';
import { formatQuantity, formatRating, joinDetails } from '@/utils/format';

const CHART_HEIGHT = 52;
const EMPTY_CHART_HEIGHT = 24;
const PANEL_HEIGHT = 104;

type Props = { summary: EpisodeSummary; episode: EpisodeListItem };

export function CommunityRating({ summary, episode }: Props) {
  const ownRating = useViewerLog(episode)?.rating;
  const { avg_rating, rating_count, buckets, followed_avg_rating, followed_rating_count } = summary;
  return (
    <RowGroup role="region" aria-label="Community rating">
      <Row gap={rating_count > 0 ? 'md' : 'xl'} style={styles.community}>
        <Column style={styles.average}>
          {avg_rating === null ? (
            <Column style={styles.star}>
              <Icon icon={StarIcon} color="textTertiary" />
            </Column>
          ) : (
            <Text variant="display" compact>
              {formatRating(avg_rating)}
            </Text>
          )}
          <Text variant="caption" color="textTertiary" compact>
            {rating_count === 0 ? 'No ratings yet' : formatQuantity(rating_count, 'rating')}
          </Text>
        </Column>
        <Column fill>
          <RatingDistribution
            buckets={buckets}
            height={rating_count > 0 ? CHART_HEIGHT : EMPTY_CHART_HEIGHT}
            ownRating={ownRating}
          />
        </Column>
      </Row>
      {followed_avg_rating !== null && (
        <Row gap="md" style={styles.followed}>
          <Column fill>
            <Text variant="caption" color="textSecondary">
              {joinDetails('People you follow', formatQuantity(followed_rating_count, 'rating'))}
            </Text>
          </Column>
          <RatingBadge rating={followed_avg_rating} />
        </Row>
      )}
    </RowGroup>
  );
}

export function CommunityRatingPlaceholder() {
  return (
    <Placeholder>
      <PlaceholderBlock height={PANEL_HEIGHT} radius={radii.lg} />
    </Placeholder>
  );
}

const styles = StyleSheet.create({
  community: { paddingVertical: spacing.lg },
  star: { marginBottom: spacing.xs },
  average: { minWidth: 76 },
  followed: { paddingVertical: spacing.sm },
});
