import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { type ArtworkSubject, useArtworkSource } from '@/components/ui/Artwork';
import { applyOpacity } from '@/theme/colors';
import { durations } from '@/theme/metrics';
import { useTheme } from '@/theme/theme';

const BLUR_RADIUS = 50;

/** A blurred copy of the artwork behind a screen's header. */
export function ArtworkBackdrop({
  subject,
  isVisible,
}: {
  subject: ArtworkSubject;
  isVisible: boolean;
}) {
  const { page } = useTheme().colors;
  const { uri, skipImage, fallbackColor } = useArtworkSource(subject);
  const fade = useAnimatedStyle(() => ({
    opacity: withTiming(isVisible ? 1 : 0, { duration: durations.normal }),
  }));
  return (
    <Animated.View
      aria-hidden
      style={[styles.backdrop, { backgroundColor: uri ? page : fallbackColor }, fade]}
    >
      {uri && (
        <Image
          source={uri}
          accessibilityLabel=""
          blurRadius={BLUR_RADIUS}
          transition={durations.slow}
          onError={skipImage}
          style={styles.image}
        />
      )}
      <LinearGradient
        colors={[applyOpacity(page, 0.5), applyOpacity(page, 0.84), page]}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', top: 0, left: 0, right: 0, height: 240, overflow: 'hidden' },
  // Larger than its frame, because a blur fades at the edges.
  image: {
    position: 'absolute',
    top: -BLUR_RADIUS,
    bottom: 1,
    left: -BLUR_RADIUS,
    right: -BLUR_RADIUS,
  },
});
