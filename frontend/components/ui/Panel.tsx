import { Children, Fragment } from 'react';
import { View, type ViewProps } from 'react-native';

import { radii, spacing } from '@/theme/metrics';
import { createThemedStyles, useStyles, useTheme } from '@/theme/theme';

import { type Tone, TONES } from './Badge';

export function Panel({ tone, style, ...props }: ViewProps & { tone?: Tone }) {
  const { colors } = useTheme();
  const styles = useStyles(themedStyles);
  const tint = tone && { backgroundColor: colors[TONES[tone].background], borderWidth: 0 };
  return <View style={[styles.panel, tint, style]} {...props} />;
}

/** A panel of rows with dividers between them. */
export function RowGroup({ children, style, ...props }: ViewProps) {
  const styles = useStyles(themedStyles);
  return (
    <Panel style={[styles.group, style]} {...props}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Panel>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  panel: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.panel,
  },
  group: { gap: 0, paddingVertical: 0 },
  divider: { height: 1, backgroundColor: colors.divider },
}));
