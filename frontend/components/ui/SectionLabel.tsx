import { StyleSheet } from 'react-native';

import { GUTTER, spacing } from '@/theme/metrics';

import { Text } from './Text';

export function SectionLabel({ title }: { title: string }) {
  return (
    <Text role="heading" variant="label" color="textSecondary" style={styles.label}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: GUTTER, paddingTop: spacing.xl, paddingBottom: spacing.xs },
});
