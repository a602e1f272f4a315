import { AccessibilityInfo, Keyboard } from 'react-native';
import Toast from 'react-native-toast-message';

interface ToastAction {
  label: string;
  onPress: () => void;
}

export interface ToastOptions {
  isError?: boolean;
  actions?: ToastAction[];
}

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 7000;

export function showToast(message: string, options: ToastOptions = {}): void {
  const visibilityTime = options.isError || options.actions ? LONG_DURATION_MS : SHORT_DURATION_MS;
  // On Android the keyboard would cover the toast, and VoiceOver has no live regions.
  Keyboard.dismiss();
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({ type: 'message', text1: message, props: options, visibilityTime });
}
