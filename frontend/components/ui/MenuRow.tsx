import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChevronRightIcon, type IconComponent } from '@/theme/icons';
import { iconSizes, radii, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/theme';
import { joinLabels } from '@/utils/format';

import { TONES } from './Badge';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type MenuItem = {
  icon: IconComponent;
  title: string;
  onPress: () => void;
  description?: string;
  destructive?: boolean;
};

type Props = MenuItem & {
  /** Replaces the chevron. */
  trailing?: ReactNode;
  busy?: boolean;
};

export const ICON_TILE_SHAPE = { size: iconSizes.md + 2 * spacing.sm, radius: radii.md };

const CHEVRON = <Icon icon={ChevronRightIcon} size="md" color="textTertiary" />;

export function MenuRow({
  icon,
  title,
  onPress,
  description,
  destructive,
  trailing = CHEVRON,
  busy,
}: Props) {
  return (
    <Touchable
      label={joinLabels(title, description)}
      onPress={onPress}
      disabled={busy}
      aria-busy={busy}
    >
      <Row gap="md" style={styles.row}>
        <IconTile icon={icon} destructive={destructive} />
        <Column fill>
          <Text variant="bodyStrong" color={destructive ? 'error' : 'text'}>
            {title}
          </Text>
          {description !== undefined && (
            <Text variant="caption" color="textTertiary">
              {description}
            </Text>
          )}
        </Column>
        {busy ? <Spinner /> : trailing}
      </Row>
    </Touchable>
  );
}

export function IconTile({ icon, destructive }: Pick<MenuItem, 'icon' | 'destructive'>) {
  const { colors } = useTheme();
  const { background, foreground } = TONES[destructive ? 'error' : 'accent'];
  return (
    <View style={[styles.tile, { backgroundColor: colors[background] }]}>
      <Icon icon={icon} size="md" color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  tile: { padding: spacing.sm, borderRadius: ICON_TILE_SHAPE.radius },
});
