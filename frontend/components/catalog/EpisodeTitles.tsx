import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Artwork } from '@/components/ui/Artwork';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { EpisodeListItem } from '@/services/api/generated';

/** The podcast's title above the episode's, as every mixed list shows them. */
export function EpisodeTitles({
  episode,
  caption = '',
  excerpt = '',
  children,
}: {
  episode: EpisodeListItem;
  caption?: string;
  /** A user's text, shown after `caption` on the same line. */
  excerpt?: string;
  children?: ReactNode;
}) {
  return (
    <Column fill>
      <Text variant="label" color="textTertiary" numberOfLines={1}>
        {episode.podcast_title}
      </Text>
      <Text variant="bodyStrong" numberOfLines={2}>
        {episode.title}
      </Text>
      {/* As one text, a right-to-left excerpt would take the caption's direction and lose its start. */}
      <Row gap="xs">
        {caption !== '' && (
          <Text variant="caption" color="textTertiary" numberOfLines={1} style={styles.caption}>
            {excerpt === '' ? caption : `${caption} ·`}
          </Text>
        )}
        {excerpt !== '' && (
          <Text variant="caption" color="textTertiary" numberOfLines={1} style={styles.excerpt}>
            {excerpt}
          </Text>
        )}
      </Row>
      {children}
    </Column>
  );
}

export function EpisodeHeading({ episode }: { episode: EpisodeListItem }) {
  return (
    <Row gap="md">
      <Artwork subject={episode} size="row" />
      <EpisodeTitles episode={episode} />
    </Row>
  );
}

const styles = StyleSheet.create({ caption: { flexShrink: 1 }, excerpt: { flex: 1 } });
