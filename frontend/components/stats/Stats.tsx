import { StyleSheet } from 'react-native';

import { FIND_EPISODE_ACTION } from '@/components/search/searchActions';
import { Column, Row } from '@/components/ui/Layout';
import { LoadFailure } from '@/components/ui/LoadFailure';
import { Placeholder, PlaceholderBlock } from '@/components/ui/Placeholder';
import { StateMessage } from '@/components/ui/StateMessage';
import { TotalTile } from '@/components/ui/TotalTile';
import { useStats } from '@/hooks/queries/stats';
import { ChartColumnIcon, ClockIcon, HeadphonesIcon, PodcastIcon } from '@/theme/icons';
import { radii, spacing } from '@/theme/metrics';
import { formatQuantity, pluralizeNoun } from '@/utils/format';

import { CHART_HEIGHT, ChartPanel } from './ChartPanel';
import { MonthlyLogsPanel } from './MonthlyLogsPanel';
import { RatingDistribution } from './RatingDistribution';
import { RatingTrendPanel } from './RatingTrendPanel';
import { TopPodcastsPanel } from './TopPodcastsPanel';

export function Stats({ userId, isOwn }: { userId: string; isOwn: boolean }) {
  const query = useStats(userId);
  const stats = query.data;
  if (!stats) return query.error ? <LoadFailure state={query} /> : <StatsPlaceholder />;
  if (stats.log_count === 0) {
    return isOwn ? (
      <StateMessage
        icon={ChartColumnIcon}
        title="Log an episode to see stats"
        description="Your hours, habits and ratings add up here."
        action={FIND_EPISODE_ACTION}
      />
    ) : (
      <StateMessage
        icon={ChartColumnIcon}
        title="No stats yet"
        description="They haven’t logged an episode."
      />
    );
  }

  const hours =
    stats.total_hours < 100 ? Number(stats.total_hours.toFixed(1)) : Math.floor(stats.total_hours);
  const ratingCount = stats.buckets.reduce((sum, count) => sum + count, 0);
  return (
    <Column gap="sm" gutter style={styles.stats}>
      <Row gap="sm" align="stretch">
        <TotalTile
          icon={HeadphonesIcon}
          value={stats.log_count}
          label={pluralizeNoun('Episode', stats.log_count)}
        />
        <TotalTile icon={ClockIcon} value={hours} label={pluralizeNoun('Hour', hours)} />
        <TotalTile
          icon={PodcastIcon}
          value={stats.podcast_count}
          label={pluralizeNoun('Podcast', stats.podcast_count)}
        />
      </Row>
      <MonthlyLogsPanel months={stats.months} />
      <RatingTrendPanel months={stats.months} overallAverage={stats.avg_rating} />
      <ChartPanel
        title={isOwn ? 'Your ratings' : 'Their ratings'}
        caption={formatQuantity(ratingCount, 'rating')}
      >
        <RatingDistribution buckets={stats.buckets} height={CHART_HEIGHT} />
      </ChartPanel>
      <TopPodcastsPanel podcasts={stats.top_podcasts} />
    </Column>
  );
}

function StatsPlaceholder() {
  return (
    <Placeholder>
      <Column gap="sm" gutter style={styles.stats}>
        <Row gap="sm">
          {[0, 1, 2].map((index) => (
            <Column key={index} fill>
              <PlaceholderBlock height={CHART_HEIGHT} radius={radii.lg} />
            </Column>
          ))}
        </Row>
        <PlaceholderBlock height={2 * CHART_HEIGHT} radius={radii.lg} />
        <PlaceholderBlock height={2 * CHART_HEIGHT} radius={radii.lg} />
      </Column>
    </Placeholder>
  );
}

const styles = StyleSheet.create({ stats: { paddingTop: spacing.sm } });
