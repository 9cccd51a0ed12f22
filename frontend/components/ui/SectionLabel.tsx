import { StyleSheet } from 'react-native';

import { spacing } from '@/theme/metrics';
import { textVariants } from '@/theme/typography';

import { Row } from './Layout';
import { PlaceholderBlock } from './Placeholder';
import { Text } from './Text';

/** `note` shares the title's line, so the rows below do not move when it appears. */
export function SectionLabel({ title, note }: { title: string; note?: string }) {
  return (
    <Row gap="sm" gutter style={styles.label}>
      <Text role="heading" variant="label" color="textSecondary" style={styles.title}>
        {title}
      </Text>
      {note !== undefined && (
        <Text aria-live="polite" variant="small" color="textTertiary">
          {note}
        </Text>
      )}
    </Row>
  );
}

export function SectionLabelPlaceholder() {
  return (
    <Row gutter style={styles.label}>
      <PlaceholderBlock width="30%" height={textVariants.label.lineHeight} />
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { paddingTop: spacing.lg, paddingBottom: spacing.xs },
  title: { flex: 1 },
});
