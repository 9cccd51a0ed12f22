import { ActivityIndicator } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/theme';

export function Spinner({ color = 'accentText' }: { color?: ColorName }) {
  const { colors } = useTheme();
  return <ActivityIndicator aria-label="Loading" color={colors[color]} />;
}
