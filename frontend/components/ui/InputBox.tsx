import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { radii, spacing, TOUCH_TARGET } from '@/theme/metrics';
import { createThemedStyles, useStyles, useTheme } from '@/theme/theme';
import { MAX_FONT_SCALE, textVariants } from '@/theme/typography';

import { Row } from './Layout';

export type InputBoxProps = Omit<TextInputProps, 'style'> & {
  label: string;
  ref?: Ref<TextInput>;
  invalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  footer?: ReactNode;
};

/** The bordered text input that TextField and SearchField share. */
export function InputBox({
  label,
  invalid,
  leading,
  trailing,
  footer,
  onBlur,
  ...props
}: InputBoxProps) {
  const { colors, scheme } = useTheme();
  const styles = useStyles(themedStyles);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.box, isFocused && styles.focused, invalid && styles.invalid]}>
      <Row>
        {leading && <View style={styles.leading}>{leading}</View>}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textTertiary}
          cursorColor={colors.chart}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            Boolean(leading) && styles.afterLeading,
            props.multiline && styles.multiline,
          ]}
          {...props}
        />
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </Row>
      {footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  box: {
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.panel,
  },
  focused: { borderColor: colors.chart, backgroundColor: colors.page },
  invalid: { borderColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    color: colors.text,
    fontFamily: textVariants.large.fontFamily,
    fontSize: textVariants.large.fontSize,
    // The border of the box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  afterLeading: { paddingLeft: spacing.sm },
  multiline: {
    minHeight: 104,
    maxHeight: 180,
    paddingTop: spacing.md,
    lineHeight: textVariants.large.lineHeight,
    textAlignVertical: 'top',
  },
  leading: { paddingLeft: spacing.md },
  trailing: { minWidth: TOUCH_TARGET, alignItems: 'center' },
  footer: { alignItems: 'flex-end', paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
}));
