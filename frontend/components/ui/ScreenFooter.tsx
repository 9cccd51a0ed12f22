import { View, type ViewProps } from 'react-native';

import { GUTTER, spacing } from '@/theme/metrics';
import { createThemedStyles, useStyles } from '@/theme/theme';

/** Holds a screen's main button below its scrolling content. */
export function ScreenFooter(props: ViewProps) {
  return <View style={useStyles(themedStyles).footer} {...props} />;
}

const themedStyles = createThemedStyles((colors) => ({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: GUTTER,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.page,
  },
}));
