import type { ReactNode } from 'react';

import { Artwork } from '@/components/ui/Artwork';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { EpisodeListItem } from '@/services/api/generated';

/** The podcast's title above the episode's, as every mixed list shows them. */
export function EpisodeTitles({
  episode,
  caption = '',
  children,
}: {
  episode: EpisodeListItem;
  caption?: string;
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
      {caption !== '' && (
        <Text variant="caption" color="textTertiary" numberOfLines={1}>
          {caption}
        </Text>
      )}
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
