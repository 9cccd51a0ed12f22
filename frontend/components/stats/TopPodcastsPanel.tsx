import { StyleSheet } from 'react-native';

import { Artwork } from '@/components/ui/Artwork';
import { RatingBadge } from '@/components/ui/Badge';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { TopPodcast } from '@/services/api/generated';
import { spacing } from '@/theme/metrics';
import { formatQuantity, joinLabels } from '@/utils/format';

import { ChartPanel } from './ChartPanel';

const TOP_PODCAST_COUNT = 5;

export function TopPodcastsPanel({ podcasts }: { podcasts: TopPodcast[] }) {
  const { openPodcast } = useAppNavigation();
  return (
    <ChartPanel title="Top podcasts">
      {podcasts.slice(0, TOP_PODCAST_COUNT).map((podcast, index) => {
        const logCount = formatQuantity(podcast.log_count, 'log');
        return (
          <Touchable
            key={podcast.id}
            label={joinLabels(`${index + 1}`, podcast.title, logCount)}
            onPress={() => openPodcast(podcast)}
          >
            <Row gap="md" style={styles.row}>
              <Text variant="bodyStrong" color="textTertiary" tabular>
                {index + 1}
              </Text>
              <Artwork subject={podcast} size="compact" />
              <Column fill>
                <Text variant="bodyStrong" numberOfLines={2}>
                  {podcast.title}
                </Text>
                <Text variant="caption" color="textTertiary">
                  {logCount}
                </Text>
              </Column>
              {podcast.avg_rating !== null && <RatingBadge rating={podcast.avg_rating} />}
            </Row>
          </Touchable>
        );
      })}
    </ChartPanel>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.xs } });
