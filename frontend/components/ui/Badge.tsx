import { StyleSheet } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { type IconComponent, StarIcon } from '@/theme/icons';
import { radii, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/theme';
import { formatRating } from '@/utils/format';

import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export const TONES = {
  accent: { background: 'accentTint', foreground: 'accentText' },
  neutral: { background: 'raised', foreground: 'textSecondary' },
  warning: { background: 'warningTint', foreground: 'warning' },
  error: { background: 'errorTint', foreground: 'error' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export type Tone = keyof typeof TONES;

export function Badge({ title, tone, icon }: { title: string; tone: Tone; icon?: IconComponent }) {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon icon={icon} size="xs" color={foreground} />}
      <Text variant="captionStrong" color={foreground} compact>
        {title}
      </Text>
    </Row>
  );
}

export function RatingBadge({ rating }: { rating: number }) {
  const { colors } = useTheme();
  return (
    <Row
      accessible
      role="img"
      aria-label={`Rated ${formatRating(rating)}`}
      gap="xs"
      style={[styles.badge, { backgroundColor: colors.accentTint }]}
    >
      <Icon icon={StarIcon} size="xs" color="accentText" filled />
      <Text variant="bodyStrong" color="accentText" tabular compact>
        {formatRating(rating)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { minHeight: 26, paddingHorizontal: spacing.sm, borderRadius: radii.full },
});
