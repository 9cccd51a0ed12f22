import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { ColorName } from '@/theme/colors';
import type { IconComponent } from '@/theme/icons';
import { radii, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/theme';

import { Icon } from './Icon';
import { Row } from './Layout';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'raised', foreground: 'text' },
  destructive: { background: 'errorTint', foreground: 'error' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

type Props = {
  title: string;
  onPress: () => void;
  /** Replaces `title` for screen readers, where the title alone is ambiguous. */
  label?: string;
  variant?: keyof typeof VARIANTS;
  size?: 'small' | 'medium' | 'large';
  icon?: IconComponent;
  disabled?: boolean;
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  title,
  onPress,
  label = title,
  variant = 'primary',
  size = 'large',
  icon,
  disabled,
  busy,
  style,
}: Props) {
  const { colors } = useTheme();
  const background = disabled ? 'raised' : VARIANTS[variant].background;
  const foreground = disabled ? 'textTertiary' : VARIANTS[variant].foreground;
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={disabled || busy}
      aria-busy={busy}
      style={style}
    >
      <Row gap="sm" style={[styles.base, styles[size], { backgroundColor: colors[background] }]}>
        {busy && <Spinner color={foreground} />}
        {icon && !busy && (
          <Icon icon={icon} size={size === 'small' ? 'sm' : 'md'} color={foreground} />
        )}
        <Text
          variant={size === 'small' ? 'bodyStrong' : 'largeStrong'}
          color={foreground}
          compact={size === 'small'}
          centered
          style={styles.title}
        >
          {title}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  base: { justifyContent: 'center', paddingVertical: spacing.sm, borderRadius: radii.full },
  small: { minHeight: 36, paddingHorizontal: spacing.lg },
  medium: { minHeight: 48, paddingHorizontal: spacing.xl },
  large: { minHeight: 54, paddingHorizontal: spacing.lg, borderRadius: radii.lg },
  title: { flexShrink: 1 },
});
