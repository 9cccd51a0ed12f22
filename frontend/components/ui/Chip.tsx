import { ScrollView } from 'react-native';

import type { IconComponent } from '@/theme/icons';
import { GUTTER, radii, spacing } from '@/theme/metrics';
import { createThemedStyles, useStyles } from '@/theme/theme';

import { Icon } from './Icon';
import { Row } from './Layout';
import type { ChoiceProps } from './SegmentedControl';
import { Text } from './Text';
import { Touchable, type TitledControlProps } from './Touchable';

type Props = TitledControlProps & { icon?: IconComponent; selected?: boolean };

export function Chip({ title, label = title, icon, selected, ...props }: Props) {
  const styles = useStyles(themedStyles);
  const color = selected ? 'onAccent' : 'textSecondary';
  return (
    <Touchable label={label} aria-checked={selected} {...props}>
      <Row gap="xs" style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon icon={icon} size="sm" color={color} />}
        <Text variant="captionStrong" color={color} compact>
          {title}
        </Text>
      </Row>
    </Touchable>
  );
}

/** A scrolling row of chips with one selected. */
export function ChipGroup<T>({ label, options, value, onChange }: ChoiceProps<T>) {
  const styles = useStyles(themedStyles);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
    >
      <Row role="radiogroup" aria-label={label} gap="sm" style={styles.group}>
        {options.map((option) => (
          <Chip
            key={option.title}
            role="radio"
            title={option.title}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </ScrollView>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  chip: {
    minHeight: 34,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.panel,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
  group: { paddingHorizontal: GUTTER },
}));
