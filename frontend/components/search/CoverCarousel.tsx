import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Artwork, ARTWORK_SIZES, type ArtworkSubject } from '@/components/ui/Artwork';
import { Column, Row } from '@/components/ui/Layout';
import { Placeholder, PlaceholderBlock } from '@/components/ui/Placeholder';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/theme/metrics';
import { joinLabels } from '@/utils/format';

const { size: CARD_WIDTH, radius: CARD_RADIUS } = ARTWORK_SIZES.card;
const PLACEHOLDER_CARD_COUNT = 4;

export function CoverCarousel({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
    >
      <Row gap="md" align="flex-start" gutter style={styles.row}>
        {children}
      </Row>
    </ScrollView>
  );
}

export function CoverCard({
  subject,
  caption,
  onPress,
}: {
  subject: ArtworkSubject;
  caption: string;
  onPress: () => void;
}) {
  return (
    <Touchable label={joinLabels(subject.title, caption)} onPress={onPress} style={styles.card}>
      <Artwork subject={subject} size="card" />
      <Text variant="captionStrong" numberOfLines={2} style={styles.title}>
        {subject.title}
      </Text>
      <Text variant="caption" color="textTertiary" numberOfLines={1}>
        {caption}
      </Text>
    </Touchable>
  );
}

export function CoverCarouselPlaceholder() {
  return (
    <Placeholder>
      <Row gap="md" gutter style={styles.row}>
        {Array.from({ length: PLACEHOLDER_CARD_COUNT }, (_, index) => (
          <Column key={index} gap="sm" style={styles.card}>
            <PlaceholderBlock height={CARD_WIDTH} radius={CARD_RADIUS} />
            <PlaceholderBlock />
            <PlaceholderBlock width="60%" />
          </Column>
        ))}
      </Row>
    </Placeholder>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: spacing.sm, overflow: 'hidden' },
  card: { width: CARD_WIDTH },
  title: { marginTop: spacing.sm },
});
