import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 7000;

export type ToastType = 'success' | 'error' | 'info';

export interface ToastOptions {
  message: string;
  type?: ToastType;
  action?: { label: string; onPress: () => void };
}

/** Displays a message in the `ToastHost`. */
export function showToast(options: ToastOptions): void {
  const needsAttention = options.type === 'error' || options.action !== undefined;
  Toast.show({
    type: 'card',
    props: options,
    visibilityTime: needsAttention ? LONG_DURATION_MS : SHORT_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(options.message);
}
