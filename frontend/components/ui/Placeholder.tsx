import { type ReactNode, useEffect } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radii, spacing, TOUCH_TARGET } from '@/theme/metrics';
import { useTheme } from '@/theme/theme';

import { Column, Row } from './Layout';
import { ListItem } from './ListRow';

const PULSE_DURATION_MS = 800;

/** Repeats `children` as a pulsing skeleton of content that is loading. */
export function Placeholder({ count = 1, children }: { count?: number; children: ReactNode }) {
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={pulse}>
      {Array.from({ length: count }, (_, index) => (
        <View key={index}>{children}</View>
      ))}
    </Animated.View>
  );
}

type BlockProps = { width?: DimensionValue; height?: number; radius?: number };

export function PlaceholderBlock({
  width = '100%',
  height = spacing.md,
  radius = radii.sm,
}: BlockProps) {
  const { colors } = useTheme();
  return <View style={{ width, height, borderRadius: radius, backgroundColor: colors.divider }} />;
}

type ImageShape = { size: number; radius: number };

type RowShape = { image?: ImageShape; leading?: ReactNode };

function TitlePlaceholder({ image, leading }: RowShape) {
  return (
    <Row gap="md">
      {leading}
      {image && <PlaceholderBlock width={image.size} height={image.size} radius={image.radius} />}
      <Column fill gap="sm">
        <PlaceholderBlock width="75%" height={spacing.lg} />
        <PlaceholderBlock width="40%" />
      </Column>
    </Row>
  );
}

export function RowsPlaceholder({ count = 6, ...shape }: RowShape & { count?: number }) {
  return (
    <Placeholder count={count}>
      <ListItem style={styles.row}>
        <TitlePlaceholder {...shape} />
      </ListItem>
    </Placeholder>
  );
}

/** The top of Podcast or of a profile: an image, a title, two lines and a control. */
export function HeaderPlaceholder({ image }: { image: ImageShape }) {
  return (
    <Placeholder>
      <Column gap="lg" gutter style={styles.header}>
        <TitlePlaceholder image={image} />
        <PlaceholderBlock />
        <PlaceholderBlock width="70%" />
        <PlaceholderBlock height={TOUCH_TARGET} radius={radii.lg} />
      </Column>
    </Placeholder>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  header: { paddingBottom: spacing.lg },
});
