import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/theme';
import {
  COMPACT_FONT_SCALE,
  MAX_FONT_SCALE,
  type TextVariant,
  textVariants,
} from '@/theme/typography';

// Keeps a single word from standing alone on the last line of centered text.
const BALANCED_LINE_PROPS = {
  textBreakStrategy: 'balanced',
  lineBreakStrategyIOS: 'push-out',
} satisfies NativeTextProps;

type Props = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  centered?: boolean;
  /** Leaves the alignment of a full-width paragraph to the platform, which may follow its script. */
  paragraph?: boolean;
  /** Gives all digits one width, so that a changing number does not move its neighbours. */
  tabular?: boolean;
  /** Limits font scaling, for text in a container that cannot grow. */
  compact?: boolean;
};

export function Text({
  variant = 'body',
  color = 'text',
  centered,
  paragraph,
  tabular,
  compact,
  style,
  ...props
}: Props) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={compact ? COMPACT_FONT_SCALE : MAX_FONT_SCALE}
      style={[
        textVariants[variant],
        { color: colors[color] },
        !paragraph && styles.startAligned,
        centered && styles.centered,
        tabular && styles.tabular,
        style,
      ]}
      {...(centered && BALANCED_LINE_PROPS)}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // Keeps a right-to-left name beside its avatar. Android does so by default, while iOS defaults to
  // natural alignment. Both mirror 'left' in a right-to-left layout.
  startAligned: { textAlign: 'left' },
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
