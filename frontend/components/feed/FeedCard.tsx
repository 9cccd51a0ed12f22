import { StyleSheet } from 'react-native';

import { ListenLaterButton } from '@/components/catalog/ListenLaterButton';
import { LogActions } from '@/components/logs/LogActions';
import { LogByline } from '@/components/logs/LogByline';
import { SpoilerCover, useSpoilerCover } from '@/components/logs/SpoilerCover';
import { Artwork, ARTWORK_SIZES } from '@/components/ui/Artwork';
import { Column, Row } from '@/components/ui/Layout';
import { ListItem } from '@/components/ui/ListRow';
import { Placeholder, PlaceholderBlock } from '@/components/ui/Placeholder';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { LogEntry } from '@/services/api/generated';
import { radii, spacing } from '@/theme/metrics';
import { joinLabels } from '@/utils/format';

const REVIEW_LINE_COUNT = 3;

export function FeedCard({ entry }: { entry: LogEntry }) {
  const { episode } = entry;
  const { openEpisode } = useAppNavigation();
  const { isCovered, visibleReview, revealReview } = useSpoilerCover(entry, episode);
  return (
    <ListItem>
      <LogByline log={entry} />
      <Column gap="sm">
        <Touchable
          label={joinLabels(episode.title, episode.podcast_title, visibleReview)}
          onPress={() => openEpisode(episode)}
        >
          <Row gap="md" align="flex-start">
            <Column fill>
              <Text variant="label" color="textTertiary" numberOfLines={1}>
                {episode.podcast_title}
              </Text>
              <Text variant="rowTitle" numberOfLines={3}>
                {episode.title}
              </Text>
              {visibleReview !== null && (
                <Text
                  color="textSecondary"
                  paragraph
                  numberOfLines={REVIEW_LINE_COUNT}
                  style={styles.review}
                >
                  {visibleReview}
                </Text>
              )}
            </Column>
            <Artwork subject={episode} size="feed" />
          </Row>
        </Touchable>
        {isCovered && <SpoilerCover onReveal={revealReview} />}
      </Column>
      <LogActions log={entry}>
        <ListenLaterButton episode={episode} size="md" color="textTertiary" />
      </LogActions>
    </ListItem>
  );
}

export function FeedPlaceholder() {
  const { size, radius } = ARTWORK_SIZES.feed;
  return (
    <Placeholder count={5}>
      <ListItem style={styles.placeholder}>
        <Row gap="sm">
          <PlaceholderBlock width={spacing.xl} height={spacing.xl} radius={radii.full} />
          <PlaceholderBlock width="35%" />
        </Row>
        <Row gap="md">
          <Column fill gap="sm">
            <PlaceholderBlock width="40%" />
            <PlaceholderBlock width="90%" height={spacing.lg} />
            <PlaceholderBlock />
            <PlaceholderBlock width="65%" />
          </Column>
          <PlaceholderBlock width={size} height={size} radius={radius} />
        </Row>
      </ListItem>
    </Placeholder>
  );
}

const styles = StyleSheet.create({
  review: { marginTop: spacing.xs },
  placeholder: { gap: spacing.md, paddingVertical: spacing.lg },
});
