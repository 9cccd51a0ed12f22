import { StyleSheet } from 'react-native';

import { Artwork, ARTWORK_SIZES } from '@/components/ui/Artwork';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Placeholder, PlaceholderBlock } from '@/components/ui/Placeholder';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { EpisodeListItem } from '@/services/api/generated';
import { formatEpisodeDetails, getEpisodePodcast } from '@/services/catalog/episodes';
import { useToday } from '@/stores/clockStore';
import { ChevronRightIcon } from '@/theme/icons';
import { radii, spacing } from '@/theme/metrics';

const LONG_TITLE_LENGTH = 80;

export function EpisodeHeader({ episode }: { episode: EpisodeListItem }) {
  const { openPodcast } = useAppNavigation();
  const today = useToday();
  return (
    <Column gutter style={styles.header}>
      <Column align="center">
        <Artwork subject={episode} size="hero" />
      </Column>
      <Touchable
        label={episode.podcast_title}
        accessibilityHint="Opens the podcast"
        onPress={() => openPodcast(getEpisodePodcast(episode))}
      >
        <Row style={styles.podcastLink}>
          <Text variant="label" color="accentText" numberOfLines={1} style={styles.podcastTitle}>
            {episode.podcast_title}
          </Text>
          <Icon icon={ChevronRightIcon} size="xs" color="accentText" />
        </Row>
      </Touchable>
      <Column gap="xs">
        <Text
          role="heading"
          variant={episode.title.length > LONG_TITLE_LENGTH ? 'rowTitle' : 'heading'}
          centered
        >
          {episode.title}
        </Text>
        <Text variant="caption" color="textTertiary" centered>
          {formatEpisodeDetails(episode, today)}
        </Text>
      </Column>
    </Column>
  );
}

export function EpisodeHeaderPlaceholder() {
  const { size, radius } = ARTWORK_SIZES.hero;
  return (
    <Placeholder>
      <Column align="center" gap="lg" gutter>
        <PlaceholderBlock width={size} height={size} radius={radius} />
        <PlaceholderBlock width="30%" />
        <PlaceholderBlock width="80%" height={spacing.xl} />
        <PlaceholderBlock width="40%" />
        <PlaceholderBlock height={size} radius={radii.lg} />
      </Column>
    </Placeholder>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.sm },
  podcastLink: { justifyContent: 'center', paddingTop: spacing.md },
  podcastTitle: { flexShrink: 1 },
});
