import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { getErrorMessage } from './getErrorMessage';

export type ToastType = 'info' | 'success' | 'error' | 'match';

interface ToastOptions {
  title: string;
  message?: string;
  type?: ToastType;
  onPress?: () => void;
}

export function showToast({ title, message, type = 'info', onPress }: ToastOptions): void {
  AccessibilityInfo.announceForAccessibility(message ? `${title}. ${message}` : title);
  Toast.show({
    type,
    text1: title,
    text2: message,
    onPress: () => {
      Toast.hide();
      onPress?.();
    },
  });
}

export function showErrorToast(error: unknown): void {
  showToast({ type: 'error', title: getErrorMessage(error) });
}
