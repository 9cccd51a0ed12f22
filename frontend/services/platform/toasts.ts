import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export function showToast(type: 'success' | 'error', message: string): void {
  Toast.show({ type, text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}
