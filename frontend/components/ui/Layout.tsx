import { type FlexAlignType, StyleSheet, View, type ViewProps } from 'react-native';

import { GUTTER, spacing } from '@/theme/metrics';

type Props = ViewProps & {
  gap?: keyof typeof spacing;
  align?: FlexAlignType;
  /** Takes the remaining space of the parent. */
  fill?: boolean;
  /** Adds the screen gutter on both sides. */
  gutter?: boolean;
};

export function Column({ gap, align, fill, gutter, style, ...props }: Props) {
  return (
    <View
      style={[
        { gap: gap && spacing[gap], alignItems: align },
        fill && styles.fill,
        gutter && styles.gutter,
        style,
      ]}
      {...props}
    />
  );
}

type RowProps = Props & {
  wrap?: boolean;
  /** Moves the first and last child to opposite ends. */
  spaceBetween?: boolean;
};

export function Row({ align = 'center', wrap, spaceBetween, style, ...props }: RowProps) {
  return (
    <Column
      align={align}
      style={[styles.row, wrap && styles.wrap, spaceBetween && styles.spaceBetween, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  gutter: { paddingHorizontal: GUTTER },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  spaceBetween: { justifyContent: 'space-between' },
});
