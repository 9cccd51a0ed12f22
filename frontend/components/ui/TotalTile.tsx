import { StyleSheet } from 'react-native';

import type { IconComponent } from '@/theme/icons';
import { spacing } from '@/theme/metrics';
import { textVariants } from '@/theme/typography';
import { formatNumber } from '@/utils/format';

import { Icon } from './Icon';
import { Panel } from './Panel';
import { Text } from './Text';

export function TotalTile({
  icon,
  value,
  label,
}: {
  icon: IconComponent;
  value: number;
  label: string;
}) {
  const number = formatNumber(value);
  return (
    <Panel accessible role="group" aria-label={`${number} ${label}`} style={styles.tile}>
      <Icon icon={icon} size="md" color="accentText" />
      <Text
        variant={value < 1000 ? 'title' : 'heading'}
        numberOfLines={1}
        adjustsFontSizeToFit
        compact
        style={styles.number}
      >
        {number}
      </Text>
      <Text variant="caption" color="textTertiary" compact>
        {label}
      </Text>
    </Panel>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, gap: 0, padding: spacing.md, paddingRight: spacing.xs },
  number: { marginTop: spacing.xs, lineHeight: textVariants.title.lineHeight },
});
