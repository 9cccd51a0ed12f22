import { View } from 'react-native';
import Animated, { FadeInDown, FadeOutDown } from 'react-native-reanimated';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { ArrowUpIcon } from '@/theme/icons';
import { durations, radii, spacing } from '@/theme/metrics';
import { createThemedStyles, useStyles } from '@/theme/theme';

type Props = { count: number; hasMore: boolean; onPress: () => void };

/** The pill that floats over the feed. */
export function NewPostsButton({ count, hasMore, onPress }: Props) {
  const styles = useStyles(themedStyles);
  const countText = hasMore ? `${count}+` : `${count}`;
  return (
    <Animated.View
      aria-live="polite"
      entering={FadeInDown.duration(durations.normal)}
      exiting={FadeOutDown.duration(durations.fast)}
      style={styles.position}
    >
      <Touchable label={`New posts, ${countText}`} onPress={onPress} style={styles.pill}>
        <Row gap="sm">
          <Icon icon={ArrowUpIcon} size="md" color="onAccent" />
          <Text variant="bodyStrong" color="onAccent" compact>
            New posts
          </Text>
          <View style={styles.count}>
            <Text variant="bodyStrong" color="onAccent" centered tabular compact>
              {countText}
            </Text>
          </View>
        </Row>
      </Touchable>
    </Animated.View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  position: { position: 'absolute', bottom: spacing.lg, alignSelf: 'center' },
  pill: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.accent,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  },
  count: {
    minWidth: spacing.xl,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.accentHighlight,
  },
}));
