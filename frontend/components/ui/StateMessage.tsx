import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { IconComponent } from '@/theme/icons';
import { radii, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/theme';

import { type Tone, TONES } from './Badge';
import { Button } from './Button';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

// Below a header on a shorter screen, the full-size circle would push the text out of view.
const MIN_FULL_SIZE_WINDOW_HEIGHT = 600;

export type StateMessageProps = {
  icon: IconComponent;
  title: string;
  description: string;
  tone?: Tone;
  action?: { title: string; onPress: () => void; icon?: IconComponent; busy?: boolean };
};

/** An empty, error or offline state. */
export function StateMessage({
  icon,
  title,
  description,
  tone = 'accent',
  action,
}: StateMessageProps) {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  const isCompact = useWindowDimensions().height < MIN_FULL_SIZE_WINDOW_HEIGHT;
  return (
    <Column align="center" gap="lg" style={[styles.container, isCompact && styles.compact]}>
      <View
        style={[
          styles.circle,
          isCompact && styles.compactCircle,
          { backgroundColor: colors[background] },
        ]}
      >
        <Icon icon={icon} size={isCompact ? 'lg' : 'xl'} color={foreground} />
      </View>
      <Column gap="sm" style={styles.text}>
        <Text role="heading" variant="heading" centered>
          {title}
        </Text>
        <Text color="textSecondary" centered>
          {description}
        </Text>
      </Column>
      {action && <Button size="medium" {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xxl,
  },
  compact: { paddingVertical: spacing.sm },
  circle: {
    width: 96,
    height: 96,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  compactCircle: { width: 48, height: 48 },
  text: { width: '100%', maxWidth: 320 },
});
