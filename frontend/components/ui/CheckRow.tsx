import { View } from 'react-native';

import { CheckIcon } from '@/theme/icons';
import { radii, spacing } from '@/theme/metrics';
import { createThemedStyles, useStyles } from '@/theme/theme';
import { joinLabels } from '@/utils/format';

import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  role: 'checkbox' | 'radio';
  title: string;
  description?: string;
  checked: boolean;
  onPress: () => void;
};

export function CheckRow({ role, title, description, checked, onPress }: Props) {
  const styles = useStyles(themedStyles);
  return (
    <Touchable
      role={role}
      label={joinLabels(title, description)}
      aria-checked={checked}
      onPress={onPress}
    >
      <Row gap="md" style={styles.row}>
        <Column fill>
          <Text variant="bodyStrong" numberOfLines={2}>
            {title}
          </Text>
          {description !== undefined && (
            <Text variant="caption" color="textTertiary">
              {description}
            </Text>
          )}
        </Column>
        <View style={[styles.indicator, styles[role], checked && styles.checked]}>
          {checked && <Icon icon={CheckIcon} size="sm" color="onAccent" />}
        </View>
      </Row>
    </Touchable>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  row: { paddingVertical: spacing.md },
  indicator: {
    width: spacing.xl,
    height: spacing.xl,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.inputBorder,
  },
  checkbox: { borderRadius: radii.sm },
  radio: { borderRadius: radii.full },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
