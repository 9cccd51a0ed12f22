import { View } from 'react-native';

import type { ColorName } from '@/theme/colors';
import type { IconComponent } from '@/theme/icons';
import { iconSizes } from '@/theme/metrics';
import { useTheme } from '@/theme/theme';

export type IconProps = {
  icon: IconComponent;
  size?: keyof typeof iconSizes;
  color?: ColorName;
  filled?: boolean;
};

/** A decorative icon. The control or row around it carries the accessibility label. */
export function Icon({ icon: Glyph, size = 'lg', color = 'text', filled }: IconProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={iconSizes[size]} color={colors[color]} fill={filled ? colors[color] : 'none'} />
    </View>
  );
}
