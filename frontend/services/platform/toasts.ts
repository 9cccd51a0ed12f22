import { AccessibilityInfo } from 'react-native';
import Toast, { type ToastPosition } from 'react-native-toast-message';

type ToastType = 'success' | 'error';

export function showToast(
  type: ToastType,
  message: string,
  position: ToastPosition = 'bottom',
): void {
  Toast.show({ type, text1: message, position });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Call when an action starts, so that the error of its last attempt does not outlast a success. */
export function hideToast(): void {
  Toast.hide();
}

/** At the bottom of Sign-in, a toast would cover the button that the user taps next. */
export function showSignInToast(type: ToastType, message: string): void {
  showToast(type, message, 'top');
}
