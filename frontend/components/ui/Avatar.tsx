import { StyleSheet, View } from 'react-native';

import type { UserSummary } from '@/services/api/generated';
import { getIdentityColor } from '@/theme/colors';
import { radii } from '@/theme/metrics';
import type { TextVariant } from '@/theme/typography';
import { getInitials } from '@/utils/text';

import { Text } from './Text';

export const AVATAR_SIZES = {
  small: { diameter: 24, textVariant: 'captionStrong' },
  medium: { diameter: 44, textVariant: 'rowTitle' },
  large: { diameter: 72, textVariant: 'title' },
} satisfies Record<string, { diameter: number; textVariant: TextVariant }>;

export function Avatar({ user, size }: { user: UserSummary; size: keyof typeof AVATAR_SIZES }) {
  const { diameter, textVariant } = AVATAR_SIZES[size];
  const backgroundColor = getIdentityColor(user.id);
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: diameter, height: diameter, backgroundColor }]}
    >
      <Text variant={textVariant} color="onAccent" allowFontScaling={false}>
        {getInitials(`${user.display_name} ${user.handle}`, 1)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: radii.full, alignItems: 'center', justifyContent: 'center' },
});
