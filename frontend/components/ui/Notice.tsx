import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { IconComponent } from '@/theme/icons';
import { radii, spacing, TOUCH_TARGET } from '@/theme/metrics';
import { useTheme } from '@/theme/theme';

import { type Tone, TONES } from './Badge';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

type Props = {
  icon: IconComponent;
  message: string;
  tone: Tone;
  trailing?: ReactNode;
  /** Limits font scaling, for a notice outside scrolling content. */
  compact?: boolean;
};

/** A message beside content that stays usable. */
export function Notice({ icon, message, tone, trailing, compact }: Props) {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  return (
    <Row gap="md" style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Icon icon={icon} size="md" color={foreground} />
      <Text aria-live="polite" compact={compact} style={styles.message}>
        {message}
      </Text>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { minHeight: TOUCH_TARGET, paddingHorizontal: spacing.md, borderRadius: radii.lg },
  message: { flex: 1, paddingVertical: spacing.md },
});
