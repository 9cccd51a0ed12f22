import type { IconComponent } from '@/theme/icons';
import { radii, spacing } from '@/theme/metrics';
import { createThemedStyles, useStyles } from '@/theme/theme';

import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type Choice<T> = { value: T; title: string; icon?: IconComponent };

export type ChoiceProps<T> = {
  label: string;
  options: readonly Choice<T>[];
  value: T;
  onChange: (value: NoInfer<T>) => void;
};

export function SegmentedControl<T>({ label, options, value, onChange }: ChoiceProps<T>) {
  const styles = useStyles(themedStyles);
  return (
    <Row role="tablist" aria-label={label} gap="xs">
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'onAccent' : 'textSecondary';
        return (
          <Touchable
            key={option.title}
            role="tab"
            label={option.title}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <Row gap="xs" style={[styles.segment, isSelected && styles.selected]}>
              {option.icon && <Icon icon={option.icon} size="sm" color={color} />}
              <Text variant="bodyStrong" color={color} numberOfLines={1} compact>
                {option.title}
              </Text>
            </Row>
          </Touchable>
        );
      })}
    </Row>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  target: { flex: 1 },
  segment: {
    minHeight: 36,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
    overflow: 'hidden',
  },
  selected: { backgroundColor: colors.accent },
}));
