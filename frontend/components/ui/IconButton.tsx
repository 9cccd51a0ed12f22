import { View } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { radii, spacing } from '@/theme/metrics';
import { createThemedStyles, useStyles, useTheme } from '@/theme/theme';

import { Icon, type IconProps } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

type Props = IconProps &
  Pick<TouchableProps, 'label' | 'onPress' | 'disabled'> & {
    /** Draws a circle of this colour behind the icon. */
    background?: ColorName;
    hasBadge?: boolean;
    /** Aligns the circle, instead of its larger touch target, with the end of a row. */
    isAtEnd?: boolean;
  };

export function IconButton({
  label,
  onPress,
  disabled,
  background,
  hasBadge,
  isAtEnd,
  ...iconProps
}: Props) {
  const { colors } = useTheme();
  const styles = useStyles(themedStyles);
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={disabled}
      style={[disabled && styles.disabled, isAtEnd && styles.atEnd]}
    >
      <View style={[styles.circle, background && { backgroundColor: colors[background] }]}>
        <Icon size={background ? 'md' : 'lg'} {...iconProps} />
        {hasBadge && <View style={styles.badge} />}
      </View>
    </Touchable>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  circle: {
    width: 36,
    height: 36,
    borderRadius: radii.full,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  atEnd: { marginRight: -spacing.xs },
  disabled: { opacity: 0.4 },
  badge: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    width: spacing.md,
    height: spacing.md,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.page,
    backgroundColor: colors.chart,
  },
}));
