import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { EpisodeListItem, PodcastListItem } from '@/services/api/generated';
import { getEpisodePodcast } from '@/services/catalog/episodes';
import { subscribeToReconnect } from '@/stores/connectivityStore';
import { getIdentityColor } from '@/theme/colors';
import { durations, radii } from '@/theme/metrics';
import { createThemedStyles, useStyles, useTheme } from '@/theme/theme';
import type { TextVariant } from '@/theme/typography';
import { getInitials } from '@/utils/text';

import { Text } from './Text';

export const ARTWORK_SIZES = {
  compact: { size: 44, radius: radii.md, textVariant: 'rowTitle' },
  row: { size: 52, radius: radii.md, textVariant: 'heading' },
  feed: { size: 82, radius: radii.lg, textVariant: 'title' },
  card: { size: 108, radius: radii.lg, textVariant: 'display' },
  hero: { size: 128, radius: radii.xl, textVariant: 'display' },
} satisfies Record<string, { size: number; radius: number; textVariant: TextVariant }>;

/** An episode or a podcast. */
export type ArtworkSubject = EpisodeListItem | Pick<PodcastListItem, 'id' | 'title' | 'image_url'>;

/** Selects the first image that loads: the episode's, then the podcast's. A reconnect retries. */
export function useArtworkSource(subject: ArtworkSubject) {
  const [failedUrls, setFailedUrls] = useState<(string | null | undefined)[]>([]);
  useEffect(() => {
    if (failedUrls.length > 0) return subscribeToReconnect(() => setFailedUrls([]));
  }, [failedUrls]);

  const podcast = 'podcast_id' in subject ? getEpisodePodcast(subject) : subject;
  const uri = [subject.image_url, podcast.image_url].find(
    (candidate) => candidate && !failedUrls.includes(candidate),
  );
  return {
    uri,
    skipImage: () => setFailedUrls([...failedUrls, uri]),
    fallbackColor: getIdentityColor(podcast.id),
    initials: getInitials(podcast.title, 2),
  };
}

export function Artwork({
  subject,
  size,
}: {
  subject: ArtworkSubject;
  size: keyof typeof ARTWORK_SIZES;
}) {
  const { colors } = useTheme();
  const styles = useStyles(themedStyles);
  const { uri, skipImage, fallbackColor, initials } = useArtworkSource(subject);
  const { size: side, radius, textVariant } = ARTWORK_SIZES[size];
  const backgroundColor = uri ? colors.raised : fallbackColor;
  return (
    <View
      aria-hidden
      style={[styles.frame, { width: side, height: side, borderRadius: radius, backgroundColor }]}
    >
      {uri ? (
        <Image
          source={uri}
          recyclingKey={uri}
          accessibilityLabel=""
          transition={durations.fast}
          onError={skipImage}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Text variant={textVariant} color="onAccent" allowFontScaling={false}>
          {initials}
        </Text>
      )}
    </View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  frame: {
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    // Outlines a black or white cover, which would otherwise merge with the page.
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
  },
}));
