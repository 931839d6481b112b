import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export type ToastKind = 'success' | 'error' | 'info';

/** `onPress` makes the toast a way to the thing that it speaks of. */
function toastOf(type: ToastKind): (text: string, onPress?: () => void) => void {
  return (text, onPress) => {
    AccessibilityInfo.announceForAccessibility(text);
    Toast.show({ type, text1: text, visibilityTime: type === 'success' ? 2500 : 4500, props: { onPress } });
  };
}

export const toast = { success: toastOf('success'), error: toastOf('error'), info: toastOf('info') };
