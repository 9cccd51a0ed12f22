import { Platform, StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { FullWindowOverlay } from 'react-native-screens';

import { ToastHost } from '@/components/ui/ToastHost';

/** Keeps toasts above modals and the keyboard, and on screen when a modal closes. */
export function ToastOverlay() {
  // An iOS modal covers the root view. A modal overlay would hide the whole app from VoiceOver.
  if (Platform.OS === 'ios')
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
        <ToastHost />
      </FullWindowOverlay>
    );

  // The toast library avoids the keyboard only on iOS, and an edge-to-edge window does not resize.
  return (
    <KeyboardStickyView pointerEvents="box-none" style={StyleSheet.absoluteFill}>
      <ToastHost />
    </KeyboardStickyView>
  );
}
