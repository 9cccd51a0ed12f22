import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column } from '@/components/ui/Layout';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { spacing } from '@/theme/metrics';

/** Scrolling fields above a submit button. Both stay clear of the keyboard. */
export function FormLayout({
  submitButton,
  children,
}: {
  submitButton: ReactNode;
  children: ReactNode;
}) {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + spacing.xxl}
        keyboardShouldPersistTaps="handled"
      >
        <Column gap="lg" gutter style={styles.fields}>
          {children}
        </Column>
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        style={{ paddingBottom: insets.bottom }}
      >
        <ScreenFooter onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
          {submitButton}
        </ScreenFooter>
      </KeyboardStickyView>
    </>
  );
}

const styles = StyleSheet.create({ fields: { paddingBottom: spacing.lg } });
